import { addChild, startFamily } from '../../dev/driver/family';
import { familyChildren } from '../../domain/queries/family';
import { expect, show, snap, test } from './support';
import {
  askForCode,
  enterPin,
  fill,
  heading,
  proveNumber,
  shownCode,
  tap,
} from './support/entry';

const MAYA = {
  'First name': 'Maya',
  'Birth date': '2017-06-01',
  PIN: '1234',
  'Weekly allowance': '5.00',
  'Save percent': '50',
  'Share percent': '20',
  'Spend percent': '30',
};

const consent = page =>
  page.getByRole('checkbox', { name: /parent or guardian/ }).click();

test('acceptance 1: a new parent adds a 9-year-old, who has three empty tiles and chores for 8–10', async ({
  driver,
  openDevice,
}) => {
  const page = await openDevice('phone');
  await expect(heading(page, 'TidyPenny')).toBeVisible();
  await snap(page, 'welcome');
  await proveNumber(page, driver, '(212) 555-0123');
  const taps = await page.evaluateHandle(() => {
    const counted = { taps: 0 };
    document.addEventListener('pointerdown', () => counted.taps++, true);
    return counted;
  });

  await fill(page, { 'Family name': 'The Parkers', 'Your name': 'Dana' });
  await page.getByRole('radio', { name: 'Yes, text me' }).click();
  await snap(page, 'family-setup');
  await tap(page, /^Time zone: Eastern/);
  await snap(page, 'time-zone');
  await page.getByRole('radio', { name: /Central/ }).click();
  await tap(page, 'Create family');

  await fill(page, MAYA);
  await snap(page, 'child-add');
  await consent(page);
  await tap(page, 'Save child');
  await expect(page.getByRole('heading', { name: /^For ages/ })).toHaveText([
    'For ages 8–10',
  ]);
  await expect(
    page.getByText(/Put toys away|Wash the dishes|Mow the lawn/),
  ).toHaveCount(0);
  await tap(page, 'Assign Clear the table');
  expect((await taps.jsonValue()).taps).toBeLessThanOrEqual(10);

  await tap(page, 'Back');
  await tap(page, /^Maya/);
  await tap(page, 'Pair a device');
  await expect(
    page.getByRole('checkbox', { name: 'Maya', exact: true }),
  ).toBeChecked();
  await snap(page, 'pair-device');
  await tap(page, 'Hand this device to a child');
  await tap(page, 'Sign out and hand over');
  await expect(heading(page, 'Enter your PIN')).toBeVisible();
  await expect(page.getByText('This device was signed out.')).toBeHidden();
  await snap(page, 'pin');
  await enterPin(page, '1234');
  for (const area of ['Save', 'Share', 'Spend']) {
    await expect(page.getByLabel(`${area} $0.00`)).toBeVisible();
  }

  await page.reload();
  await expect(
    page.getByRole('checkbox', { name: 'Clear the table' }),
  ).toBeVisible();
});

test('acceptance 2: a split of 50/20/20 is not saved, and what was typed stays', async ({
  driver,
  openAs,
}) => {
  const family = await startFamily(driver);
  const children = () => driver.read(family.familyId).list(familyChildren());
  const page = await openAs(family.owner, {
    viewport: { width: 320, height: 640 },
  });
  await fill(page, { ...MAYA, 'Spend percent': '20' });
  await consent(page);
  await tap(page, 'Save child');
  await expect(page.getByText('Not saved yet.')).toBeVisible();
  await expect(page.getByText('Split must total 100')).toBeInViewport();
  await snap(page, 'child-add-error');
  expect(await children()).toEqual([]);

  await fill(page, { 'Save percent': '60', 'Birth date': '2023-06-01' });
  await tap(page, 'Save child');
  await expect(
    page.getByText('A child must be 5 to 16 years old.'),
  ).toBeVisible();
  await fill(page, { 'Birth date': '2017-06-01' });
  await tap(page, 'Save child');
  await expect(heading(page, 'For ages 8–10')).toBeVisible();

  const [maya] = await children();
  expect(maya).toMatchObject({
    allowanceCents: 500,
    splitSave: 60,
    splitShare: 20,
    splitSpend: 20,
  });
  await show(page, 'ChildForm', { childId: maya.id });
  await fill(page, { 'First name': 'Štěpán' });
  await snap(page, 'child-edit');
  await tap(page, 'Save changes');
  await expect(page.getByText('give Štěpán a chore')).toBeVisible();
  expect(await children()).toEqual([{ ...maya, displayName: 'Štěpán' }]);
});

test('siblings share a tablet that is paired by code, and a parent unlocks it and removes it', async ({
  driver,
  openAs,
  openDevice,
}) => {
  const family = await startFamily(driver);
  await addChild(driver, family, { pin: '1234' });
  await addChild(driver, family, {
    displayName: 'Maximiliana-Wilhelmina Rosalie',
    pin: '2468',
  });
  const [parent, tablet] = await Promise.all([
    openAs(family.owner),
    openDevice('tablet', { viewport: { width: 320, height: 640 } }),
  ]);
  await show(parent, 'PairDevice');
  await tap(parent, 'Show pairing code');
  await tap(tablet, "I'm a kid");
  await fill(tablet, {
    'Family code': (await shownCode(parent, 'Family code')).toLowerCase(),
    'Pairing code': await shownCode(parent, 'Pairing code'),
  });
  await snap(parent, 'pair-codes');
  await snap(tablet, 'pair-enter');
  await tap(tablet, 'Pair');
  await expect(heading(parent, 'Browser is paired')).toBeVisible();
  await snap(parent, 'pair-done');
  await tap(parent, 'Done');

  await enterPin(tablet, '2468');
  await expect(heading(tablet, 'Maximiliana-Wilhelmina Rosalie')).toBeVisible();
  await tablet.context().setOffline(true);
  await expect(tablet.getByText("You're offline. Shown")).toBeVisible();
  await tap(tablet, 'Switch');
  await expect(
    tablet.getByText('You need to be online to switch.'),
  ).toBeVisible();
  await tablet.context().setOffline(false);
  await expect(async () => {
    await tap(tablet, 'Switch');
    await expect(heading(tablet, 'Enter your PIN')).toBeVisible({
      timeout: 1000,
    });
  }).toPass();

  for (const left of [4, 3, 2, 1]) {
    await enterPin(tablet, '0000');
    await expect(tablet.getByText(`Tries left: ${left}.`)).toBeVisible();
  }
  await snap(tablet, 'pin-wrong');
  await enterPin(tablet, '0000');
  await expect(tablet.getByRole('timer')).toHaveText(/^(15:00|14:\d\d)$/);
  await snap(tablet, 'pin-locked');
  await expect(parent.getByText('Browser is locked until')).toBeVisible();
  await snap(parent, 'parent-home-lock');
  await tap(parent, 'Unlock now');

  await show(parent, 'Devices');
  await tap(parent, "Reset Maya's PIN");
  await fill(parent, { 'New PIN': '2468' });
  await tap(parent, 'Save PIN');
  await expect(
    parent.getByText('Another of your children has that PIN.'),
  ).toBeVisible();
  await snap(parent, 'pin-reset');
  await fill(parent, { 'New PIN': '9753' });
  await tap(parent, 'Save PIN');
  await expect(parent.getByText('Maya has a new PIN.')).toBeVisible();
  await tap(tablet, 'A parent unlocked it');
  await tablet.route('**/signInChild', route => route.abort(), { times: 1 });
  await enterPin(tablet, '9753');
  await expect(tablet.getByText("Can't sign in now")).toBeVisible();
  await snap(tablet, 'pin-outage');
  await tap(tablet, 'Try again');
  await expect(heading(tablet, 'Maya')).toBeVisible();

  await tap(parent, /^Browser · /);
  await tap(parent, 'Remove this device');
  await tap(parent, 'Remove device');
  await enterPin(tablet, '9753');
  await expect(
    tablet.getByText("This device isn't paired anymore."),
  ).toBeVisible();
  await expect(tablet.getByRole('button', { name: "I'm a kid" })).toBeVisible();
});

test('a parent gets past a wrong code and an outage with one text, and stays signed in', async ({
  driver,
  openDevice,
}) => {
  const family = await startFamily(driver);
  await addChild(driver, family);
  const page = await openDevice('phone');
  await tap(page, "I'm a parent");
  await fill(page, { 'Mobile number': '555-0123' });
  await tap(page, 'Text me a code');
  await expect(page.getByRole('alert')).toContainText('with its area code');
  await snap(page, 'sign-in-phone');
  await fill(page, { 'Mobile number': family.phone });
  const code = await askForCode(page, driver, family.phone);
  await fill(page, { '6-digit code': code === '000000' ? '111111' : '000000' });
  await expect(page.getByRole('alert')).toContainText('Tries left: 4.');
  await snap(page, 'sign-in-code');

  await page.route(/signInWithCustomToken/, route => route.abort(), {
    times: 1,
  });
  await fill(page, { '6-digit code': code });
  await expect(page.getByText("Can't sign in now")).toBeVisible();
  await snap(page, 'sign-in-outage');
  await tap(page, 'Try again');
  await expect(heading(page, 'The Parkers')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'The Parkers')).toBeVisible();

  await show(page, 'Devices');
  await tap(page, /This device/);
  await tap(page, 'Sign out');
  await expect(heading(page, 'TidyPenny')).toBeVisible();
  await expect(page.getByText('This device was signed out.')).toBeHidden();
});
