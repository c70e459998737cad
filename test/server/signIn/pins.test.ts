import { countBy } from 'es-toolkit';
import { addChild } from '../../../dev/driver/family';
import { DAY, MINUTE } from '../../../domain/days';
import { Pins } from '../../../domain/records/signIn';
import { Reader } from '../../../functions/src/core/reader';
import { refusalOf } from '../../support/server';
import { codeOf, familyWithTablet, pass, repeat } from './support';

afterEach(() => jest.restoreAllMocks());

/** Gives a count of the PINs that are looked up from now on. */
function countPinChecks() {
  const { mock } = jest.spyOn(Reader.prototype, 'list');
  return () => mock.calls.filter(([query]) => query.collection === Pins).length;
}

test('a PIN names the child, and the token carries the family, the role and the child', async () => {
  const { driver, family, owner, familyId, maya, deviceId, tryPin } =
    await familyWithTablet();
  const ben = await addChild(driver, family, { pin: '0007' });
  expect(await codeOf(tryPin('0007'))).toBe('wrongPin');

  await driver.call(owner, 'setDeviceChildren', {
    deviceId,
    childIds: [maya.id, ben.id],
  });
  const { token } = await tryPin('0007');
  expect(
    JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()),
  ).toMatchObject({
    uid: ben.id,
    claims: { familyId, role: 'child', childId: ben.id, deviceId },
  });
  expect((await tryPin('1234')).session.childId).toBe(maya.id);
});

test("without the device's secret no PIN is checked, and no failure counts", async () => {
  const { owner, maya, tryPin } = await familyWithTablet();
  const checks = countPinChecks();
  for (const wrong of [
    { secret: 'guessed' },
    { familyCode: 'CCCCCCCC' },
    { deviceId: owner.session.deviceId },
  ]) {
    expect(await codeOf(tryPin('1234', { ...maya.pairing, ...wrong }))).toBe(
      'notPaired',
    );
  }
  expect(checks()).toBe(0);
  expect((await refusalOf(tryPin('0000'))).params).toEqual({ triesLeft: 4 });
});

test('20 simultaneous wrong PINs get five checks, and one lock', async () => {
  const { tryPin, tablet } = await familyWithTablet();
  const checks = countPinChecks();
  const codes = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      codeOf(tryPin(String(2000 + index))),
    ),
  );
  expect(countBy(codes, String)).toEqual({ wrongPin: 4, lockedOut: 16 });
  expect(await codeOf(tryPin('1234'))).toBe('lockedOut');
  expect(checks()).toBe(5);
  expect((await tablet()).recentLocks).toHaveLength(1);
});

test('a success does not clear the count, and the end of the lock does', async () => {
  const { driver, family, tryPin, tablet } = await familyWithTablet();
  await repeat(4, () => codeOf(tryPin('0000')));
  await tryPin('1234');
  expect(await codeOf(tryPin('0000'))).toBe('lockedOut');
  const now = driver.world.now();
  expect(await tablet()).toMatchObject({
    recentLocks: [now],
    lockedUntil: now + 15 * MINUTE,
  });
  const onAnotherDevice = await addChild(driver, family);
  expect(onAnotherDevice.signIn.session.role).toBe('child');

  await pass(driver, 15 * MINUTE - 1);
  expect(await codeOf(tryPin('1234'))).toBe('lockedOut');
  await pass(driver, 1);
  expect((await refusalOf(tryPin('0000'))).params).toEqual({ triesLeft: 4 });
});

test('a day clears the count', async () => {
  const { driver, tryPin } = await familyWithTablet();
  await repeat(3, () => codeOf(tryPin('0000')));
  await pass(driver, DAY - 1);
  expect((await refusalOf(tryPin('0000'))).params).toEqual({ triesLeft: 1 });
  await pass(driver, 1);
  expect((await refusalOf(tryPin('0000'))).params).toEqual({ triesLeft: 4 });
});

test('a fault on our side counts as no failure', async () => {
  const { tryPin } = await familyWithTablet();
  jest
    .spyOn(Reader.prototype, 'list')
    .mockRejectedValueOnce(new Error('unavailable'));
  await expect(tryPin('1234')).rejects.toThrow('unavailable');
  expect((await refusalOf(tryPin('0000'))).params).toEqual({ triesLeft: 4 });
});

test('a parent lifts a lock and resets the PIN', async () => {
  const { driver, owner, maya, deviceId, tryPin, tablet } =
    await familyWithTablet();
  await repeat(5, () => codeOf(tryPin('0000')));
  await driver.call(owner, 'liftLock', { deviceId });
  await driver.call(owner, 'resetPin', { childId: maya.id, pin: '4321' });
  expect(await tablet()).toMatchObject({ lockedUntil: null, recentLocks: [] });
  expect(await codeOf(tryPin('1234'))).toBe('wrongPin');
  expect((await tryPin('4321')).session.childId).toBe(maya.id);
});
