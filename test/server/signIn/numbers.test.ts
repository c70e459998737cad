import {
  addCoParent,
  newPhone,
  provePhone,
  requestCode,
  signInParent,
  verifyPhone,
} from '../../../dev/driver/family';
import { spacedCode } from '../../../domain/codes';
import { Parents } from '../../../domain/records/family';
import {
  codeOf,
  hasAccess,
  newFamily,
  otherThan,
  repeat,
  settledTexts,
} from './support';

const recover = (driver, proof, recoveryCode) =>
  driver.call(null, 'recoverAccount', {
    proof,
    recoveryCode,
    deviceName: 'New phone',
  });

const newRecoveryCode = async (driver, parent) =>
  (await driver.call(parent, 'createRecoveryCode', {})).recoveryCode;

test('a changed number keeps the account, and the old one is told and freed', async () => {
  const { driver, owner, phone: old } = await newFamily();
  const phone = newPhone();
  const code = await requestCode(driver, phone);
  expect(
    await codeOf(
      driver.call(owner, 'changePhone', { phone, code: otherThan(code) }),
    ),
  ).toBe('wrongCode');
  await repeat(2, () => driver.call(owner, 'changePhone', { phone, code }));

  expect((await settledTexts(driver, old)).slice(1)).toEqual([
    expect.stringContaining(`number ending ${phone.slice(-4)}`),
  ]);
  expect((await signInParent(driver, phone)).session.userId).toBe(
    owner.session.userId,
  );
  expect((await verifyPhone(driver, old)).kind).toBe('newcomer');
  expect(await hasAccess(driver, owner)).toBe(true);
});

test("a parent cannot take another parent's number", async () => {
  const { driver, family, owner } = await newFamily();
  const { id, phone } = await addCoParent(driver, family);
  const code = await requestCode(driver, phone);
  expect(await codeOf(driver.call(owner, 'changePhone', { phone, code }))).toBe(
    'phoneTaken',
  );
  expect((await signInParent(driver, phone)).session.userId).toBe(id);
});

test('a recovery code moves the account to a new number, once, and signs the old devices out', async () => {
  const { driver, owner, phone: old } = await newFamily();
  const code = await newRecoveryCode(driver, owner);
  const proof = await provePhone(driver, newPhone());
  const [back, retried] = await repeat(2, () =>
    recover(driver, proof, spacedCode(code).toLowerCase()),
  );

  expect(back.session.userId).toBe(owner.session.userId);
  expect(retried.session).toEqual(back.session);
  expect([
    await hasAccess(driver, owner),
    await hasAccess(driver, back),
  ]).toEqual([false, true]);
  const withOldNumber = await provePhone(driver, old);
  expect(await codeOf(recover(driver, withOldNumber, code))).toBe(
    'wrongRecoveryCode',
  );
});

test('a new recovery code cancels the old one and says so, and five wrong ones lock', async () => {
  const { driver, owner, phone } = await newFamily();
  const [old, latest] = await repeat(2, () => newRecoveryCode(driver, owner));
  expect((await settledTexts(driver, phone)).slice(1)).toEqual([
    expect.stringContaining('Dana made a new recovery code'),
  ]);
  const proof = await provePhone(driver, newPhone());
  const codes = await repeat(5, () => codeOf(recover(driver, proof, old)));
  expect(codes.slice(-2)).toEqual(['wrongRecoveryCode', 'lockedOut']);
  expect(await codeOf(recover(driver, proof, latest))).toBe('lockedOut');
});

test('a recovery code is offered until it is declined, and a late refusal keeps a saved one', async () => {
  const { driver, familyId, owner } = await newFamily();
  const standing = async () =>
    (await driver.read(familyId).need(Parents, owner.session.userId)).recovery;
  expect(await standing()).toBe('toOffer');
  await driver.call(owner, 'declineRecoveryCode', {});
  expect(await standing()).toBe('none');
  await newRecoveryCode(driver, owner);
  await driver.call(owner, 'declineRecoveryCode', {});
  expect(await standing()).toBe('saved');
});
