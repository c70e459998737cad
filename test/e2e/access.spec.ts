import { activeCard } from '../../dev/driver/card';
import {
  addChild,
  addCoParent,
  signInParent,
  startFamily,
} from '../../dev/driver/family';
import { fund } from '../../dev/driver/money';
import { buildPayday, paydayOn, travelToMoment } from '../../dev/driver/payday';
import { Cards } from '../../domain/records/card';
import { expect, show, snap, test } from './support';
import {
  askForCode,
  fill,
  heading,
  proveNumber,
  shownCode,
  tap,
} from './support/entry';

const NEW_NUMBER = '(212) 555-0123';

async function parkers(driver) {
  const family = await startFamily(driver);
  return { family, maya: await addChild(driver, family) };
}

const expectShutOut = async page => {
  await expect(page.getByText('This device was signed out.')).toBeVisible();
  await expect(page.getByText('Maya')).toHaveCount(0);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Maya');
};

test('household: an invited co-parent approves payday, and can take the family over', async ({
  driver,
  openAs,
  openDevice,
}) => {
  const { family } = await parkers(driver);
  await fund(driver, family, 2000);
  const [dana, sam] = await Promise.all([
    openAs(family.owner),
    openDevice('sam'),
  ]);
  await show(dana, 'Parents');
  await fill(dana, { 'Their mobile number': '212 555 0199' });
  await snap(dana, 'parents-invite');
  await tap(dana, 'Send invite');
  await tap(dana, 'Withdraw invite');
  await fill(dana, { 'Their mobile number': '2125550123' });
  await tap(dana, 'Send invite');
  await expect(dana.getByText(NEW_NUMBER)).toBeVisible();
  await snap(dana, 'parents-invited');

  await proveNumber(sam, driver, NEW_NUMBER);
  await expect(sam.getByText('Dana invited you')).toBeVisible();
  await fill(sam, { 'Your name': 'Sam' });
  await tap(sam, 'Join family');
  await expect(sam.getByRole('alert')).toHaveText('Choose one.');
  await sam.getByRole('radio', { name: 'Only in the app' }).click();
  await snap(sam, 'invitation');
  await tap(sam, 'Join family');
  await expect(dana.getByRole('group', { name: 'Sam' })).toContainText(
    'Co-parent',
  );
  await snap(dana, 'parents');

  const { id } = await buildPayday(driver, family);
  await show(sam, 'PaydayPreview', { paydayId: id });
  await tap(sam, /^Approve payday/);
  await expect
    .poll(async () => (await paydayOn(driver, family, id)).status)
    .toBe('approved');
  await travelToMoment(driver, family, 'postAt', id);
  expect(await paydayOn(driver, family, id)).toMatchObject({
    status: 'paid',
    totalCents: 500,
  });

  await tap(dana, /^Make Sam the owner/);
  await tap(dana, 'Hand over');
  await expect(dana.getByRole('group', { name: 'Sam' })).toContainText('Owner');
  await tap(dana, 'Leave this family');
  await snap(dana, 'parents-leave');
  await tap(dana, 'Leave family');
  await expect(heading(dana, 'TidyPenny')).toBeVisible();
});

test('household: a removed co-parent and a revoked tablet lose access while their app is open', async ({
  driver,
  openAs,
}) => {
  const { family, maya } = await parkers(driver);
  const coParent = await addCoParent(driver, family);
  const [dana, sam, tablet] = await Promise.all(
    [family.owner, coParent.signIn, maya.signIn].map(person => openAs(person)),
  );
  await expect(sam.getByRole('button', { name: /^Maya/ })).toBeVisible();
  await expect(heading(tablet, 'Maya')).toBeVisible();

  await show(dana, 'Devices');
  await expect(dana.getByText('Phone · Sam')).toBeVisible();
  await snap(dana, 'devices');
  await tap(dana, /^Tablet · Maya/);
  await snap(dana, 'device');
  await tap(dana, 'Remove this device');
  await tap(dana, 'Remove device');
  await expectShutOut(tablet);
  await snap(tablet, 'welcome-revoked');
  await expect(heading(sam, 'The Parkers')).toBeVisible();

  await show(dana, 'Parents');
  await tap(dana, /^Remove Sam/);
  await snap(dana, 'parents-remove');
  await tap(dana, 'Remove co-parent');
  await expectShutOut(sam);
  await expect(heading(dana, 'Invite a co-parent')).toBeVisible();
});

test('household: a changed number signs in and the old one does not', async ({
  driver,
  openAs,
  openDevice,
}) => {
  const { family } = await parkers(driver);
  const [dana, other] = await Promise.all([
    openAs(family.owner),
    openDevice('other'),
  ]);
  await show(dana, 'ChangePhone');
  await fill(dana, { 'New mobile number': NEW_NUMBER });
  await snap(dana, 'change-number');
  await fill(dana, {
    '6-digit code': await askForCode(dana, driver, NEW_NUMBER),
  });
  await expect(
    dana.getByText(`You now sign in with ${NEW_NUMBER}.`),
  ).toBeVisible();

  await proveNumber(other, driver, family.phone);
  await expect(heading(other, 'Set up your family')).toBeVisible();
  await tap(other, 'Back');
  await tap(other, 'Back');
  await proveNumber(other, driver, NEW_NUMBER);
  await expect(heading(other, 'The Parkers')).toBeVisible();
});

test('household: a lost phone is shut out with the cards, and found again', async ({
  driver,
  openAs,
}) => {
  const { family, maya } = await parkers(driver);
  const cardId = await activeCard(driver, family, maya.id);
  const cardStatus = async () =>
    (await driver.read(family.familyId).need(Cards, cardId)).status;
  const [lost, spare] = await Promise.all([
    openAs(family.owner),
    openAs(await signInParent(driver, family.phone)),
  ]);
  await expect(heading(lost, 'The Parkers')).toBeVisible();
  await show(spare, 'LostPhone');
  await tap(spare, 'Report lost');
  await spare.getByRole('switch', { name: /freeze/ }).click();
  await snap(spare, 'lost-phone-report');
  await tap(spare, 'Shut this phone out');
  await expectShutOut(lost);
  expect(await cardStatus()).toBe('frozen');
  await proveNumber(lost, driver, family.phone);
  await expect(lost.getByText('This phone was reported lost')).toBeVisible();
  await snap(lost, 'recover-lost');
  await snap(spare, 'lost-phone');

  await tap(spare, "It's been found");
  await snap(spare, 'lost-phone-found');
  await tap(spare, 'Use this number again');
  await expect(
    spare.getByRole('button', { name: 'Report lost' }),
  ).toBeVisible();
  expect(await cardStatus()).toBe('active');
});

test('household: a recovery code gets a lone parent back in on a new number', async ({
  driver,
  openAs,
  openDevice,
}) => {
  const { family } = await parkers(driver);
  const [old, fresh] = await Promise.all([
    openAs(family.owner),
    openDevice('fresh'),
  ]);
  await tap(old, 'Get a recovery code');
  await tap(old, 'Show my code');
  const recoveryCode = await shownCode(old, 'Your recovery code');
  await snap(old, 'recovery-code');

  await tap(fresh, "I'm a parent");
  await tap(fresh, 'I no longer have my number');
  await fill(fresh, { 'New mobile number': NEW_NUMBER });
  await fill(fresh, {
    '6-digit code': await askForCode(fresh, driver, NEW_NUMBER),
  });
  await fill(fresh, { 'Recovery code': recoveryCode });
  await tap(fresh, 'Get back in');
  await expect(heading(fresh, 'The Parkers')).toBeVisible();
  await expect(
    fresh.getByRole('button', { name: 'Get a recovery code' }),
  ).toBeVisible();
  await expectShutOut(old);
});
