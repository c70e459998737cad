import { activeCard } from '../../../dev/driver/card';
import {
  addChild,
  addCoParent,
  signInParent,
  verifyPhone,
} from '../../../dev/driver/family';
import { buildPayday, paydayOn, replyByText } from '../../../dev/driver/payday';
import { DAY } from '../../../domain/days';
import { Cards } from '../../../domain/records/card';
import {
  codeOf,
  familyWithTablet,
  hasAccess,
  newFamily,
  pass,
} from './support';

/** `by` reports the phone on which `lost` is signed in. */
const report = (driver, by, { session: lost }, freezeCards = false) =>
  driver.call(by, 'reportLostPhone', {
    parentId: lost.userId,
    deviceId: lost.deviceId,
    freezeCards,
  });

const undo = (driver, by, { session: lost }) =>
  driver.call(by, 'undoLostPhone', {
    parentId: lost.userId,
    unfreezeCards: true,
  });

const outcomeFor = async (driver, phone) =>
  (await verifyPhone(driver, phone)).kind;

test('a lost phone is signed out and cannot sign in, until that is undone', async () => {
  const { driver, family, owner } = await newFamily();
  const sam = await addCoParent(driver, family);
  await report(driver, owner, sam.signIn);
  expect(await hasAccess(driver, sam.signIn)).toBe(false);
  await pass(driver, 30 * DAY);
  expect(await outcomeFor(driver, sam.phone)).toBe('phoneLost');

  await undo(driver, owner, sam.signIn);
  expect(await outcomeFor(driver, sam.phone)).toBe('signedIn');
});

test("a lost phone cannot answer Thursday's text, even once it is found", async () => {
  const { driver, family, owner, phone } = await familyWithTablet();
  const sam = await addCoParent(driver, family);
  const { id } = await buildPayday(driver, family);
  const status = async () => (await paydayOn(driver, family, id)).status;

  await report(driver, owner, sam.signIn);
  await replyByText(driver, sam.phone, 'YES');
  await undo(driver, owner, sam.signIn);
  await replyByText(driver, sam.phone, 'YES');
  expect(await status()).toBe('pending');
  await replyByText(driver, phone, 'NO');
  expect(await status()).toBe('held');
});

test('cards are frozen with the phone, and only those are unfrozen with it', async () => {
  const { driver, family, familyId, owner, phone, maya } =
    await familyWithTablet();
  const mayas = await activeCard(driver, family, maya.id);
  const bens = await activeCard(
    driver,
    family,
    (
      await addChild(driver, family)
    ).id,
  );
  await driver.call(owner, 'freezeCard', { cardId: bens, frozen: true });
  const statuses = () =>
    Promise.all(
      [mayas, bens].map(
        async id => (await driver.read(familyId).need(Cards, id)).status,
      ),
    );
  const lost = await signInParent(driver, phone);

  await report(driver, owner, lost);
  expect(await statuses()).toEqual(['active', 'frozen']);
  await report(driver, owner, lost, true);
  await report(driver, owner, lost, true);
  expect(await statuses()).toEqual(['frozen', 'frozen']);
  await undo(driver, owner, lost);
  expect(await statuses()).toEqual(['active', 'frozen']);
});

test("an owner's last way in stays open", async () => {
  const { driver, family, owner, phone } = await newFamily();
  const sam = await addCoParent(driver, family);
  await report(driver, sam.signIn, owner);
  expect(await hasAccess(driver, owner)).toBe(false);
  expect(await outcomeFor(driver, phone)).toBe('signedIn');
});

test('an owner whose other device may be gone gets in again after seven days', async () => {
  const { driver, owner, phone } = await newFamily();
  await report(driver, await signInParent(driver, phone), owner);
  await pass(driver, 7 * DAY - 1);
  expect(await outcomeFor(driver, phone)).toBe('phoneLost');
  await pass(driver, 1);
  expect(await outcomeFor(driver, phone)).toBe('signedIn');
});

test('with a recovery code the number stays shut out, and the code lets it in again', async () => {
  const { driver, family, owner, phone } = await newFamily();
  const { recoveryCode } = await driver.call(owner, 'createRecoveryCode', {});
  await report(driver, (await addCoParent(driver, family)).signIn, owner);
  await pass(driver, 30 * DAY);
  const { kind, proof } = await verifyPhone(driver, phone);
  expect(kind).toBe('phoneLost');

  await driver.call(null, 'recoverAccount', {
    proof,
    recoveryCode,
    deviceName: 'Phone',
  });
  expect(await outcomeFor(driver, phone)).toBe('signedIn');
});

test('the device in hand cannot be the lost one', async () => {
  const { driver, owner } = await newFamily();
  expect(await codeOf(report(driver, owner, owner))).toBe('notAllowed');
});
