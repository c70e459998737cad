import {
  addChild,
  pairDevice,
  signInParent,
  startFamily,
} from '../../../dev/driver/family';
import { spacedCode } from '../../../domain/codes';
import { MINUTE } from '../../../domain/days';
import { refusalOf } from '../../support/server';
import {
  codeOf,
  familyWithTablet,
  hasAccess,
  otherThan,
  pass,
  repeat,
} from './support';

async function readyToPair() {
  const started = await familyWithTablet();
  const { driver, owner, maya } = started;
  return {
    ...started,
    newCode: async () =>
      (await driver.call(owner, 'createPairingCode', { childIds: [maya.id] }))
        .code,
    pair: (code, familyCode = started.familyCode) =>
      driver.call(null, 'pairDevice', { familyCode, code, deviceName: 'iPad' }),
  };
}

test('a pairing code works once, for 10 minutes, in its own family', async () => {
  const { driver, familyCode, maya, newCode, pair, tryPin } =
    await readyToPair();
  const code = await newCode();
  const neighbours = await startFamily(driver);
  expect(await codeOf(pair(code, neighbours.familyCode))).toBe(
    'wrongPairingCode',
  );

  const pairing = await pair(
    spacedCode(code),
    spacedCode(familyCode).toLowerCase(),
  );
  expect((await tryPin('1234', pairing)).session.childId).toBe(maya.id);
  expect(await codeOf(pair(code))).toBe('wrongPairingCode');

  const late = await newCode();
  await pass(driver, 10 * MINUTE);
  expect(await codeOf(pair(late))).toBe('wrongPairingCode');
});

test('five wrong pairing codes lock pairing', async () => {
  const { newCode, pair } = await readyToPair();
  const code = await newCode();
  await repeat(5, () => codeOf(pair(otherThan(code))));
  expect(await codeOf(pair(code))).toBe('lockedOut');
});

test('a pairing code ends with the device that showed it', async () => {
  const { driver, owner, newCode, pair } = await readyToPair();
  const code = await newCode();
  await driver.call(owner, 'revokeDevice', {
    deviceId: owner.session.deviceId,
  });
  expect(await codeOf(pair(code))).toBe('wrongPairingCode');
});

test("a device can be given only to the family's own children", async () => {
  const { driver, owner, maya, deviceId } = await familyWithTablet();
  const stranger = await addChild(driver, await startFamily(driver));
  for (const id of [stranger.id, owner.session.userId]) {
    const childIds = [id];
    expect(
      await codeOf(driver.call(owner, 'createPairingCode', { childIds })),
    ).toBe('notFound');
    expect(
      await codeOf(driver.call(owner, 'handOverDevice', { childIds })),
    ).toBe('notFound');
    expect(
      await codeOf(
        driver.call(owner, 'setDeviceChildren', { deviceId, childIds }),
      ),
    ).toBe('notFound');
  }
  const onParentsPhone = {
    deviceId: owner.session.deviceId,
    childIds: [maya.id],
  };
  expect(
    await codeOf(driver.call(owner, 'setDeviceChildren', onParentsPhone)),
  ).toBe('notAllowed');
});

test('handing a device over signs the parent out, and replaces its earlier pairing', async () => {
  const { driver, owner, phone, maya, deviceId, tryPin } =
    await familyWithTablet();
  const onTablet = await signInParent(driver, phone);
  const pairing = await driver.call(onTablet, 'handOverDevice', {
    childIds: [maya.id],
    replaces: deviceId,
  });
  expect(await hasAccess(driver, onTablet)).toBe(false);
  expect(await hasAccess(driver, owner)).toBe(true);
  expect(await codeOf(tryPin('1234'))).toBe('notPaired');
  expect(await hasAccess(driver, await tryPin('1234', pairing))).toBe(true);
});

test('a child who is taken off a device, and a revoked device, lose access at the next call', async () => {
  const { driver, family, owner, maya, deviceId, tryPin } =
    await familyWithTablet();
  const ben = await addChild(driver, family);
  await driver.call(owner, 'setDeviceChildren', {
    deviceId,
    childIds: [ben.id],
  });
  expect(await hasAccess(driver, maya.signIn)).toBe(false);

  const benOnTablet = await tryPin(ben.pin);
  await driver.call(owner, 'revokeDevice', { deviceId });
  expect(await hasAccess(driver, benOnTablet)).toBe(false);
  expect(await codeOf(tryPin(ben.pin))).toBe('notPaired');
  expect(await hasAccess(driver, ben.signIn)).toBe(true);
});

test('a family pairs 20 devices, and gets 30 pairing codes an hour', async () => {
  const { driver, family, owner, maya, deviceId, newCode, pair } =
    await readyToPair();
  await repeat(19, () => pairDevice(driver, family, [maya.id]));
  const code = await newCode();
  const refusals = await repeat(6, () => refusalOf(pair(code)));
  expect(refusals.pop()).toMatchObject({
    code: 'tooManyDevices',
    params: { max: 20 },
  });
  await driver.call(owner, 'revokeDevice', { deviceId });
  await pair(code);

  await repeat(9, newCode);
  expect(await codeOf(newCode())).toBe('tooOften');
});
