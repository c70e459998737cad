import { addChild, startFamily } from '../../../dev/driver/family';
import { textsTo } from '../../../dev/driver/payday';
import { Devices } from '../../../domain/records/devices';
import { newDriver, refusalOf } from '../../support/server';

export const codeOf = async call => (await refusalOf(call)).code;

export const pass = (driver, ms) => driver.setClock(driver.world.now() + ms);

/** Does something several times, one after the other. */
export async function repeat(count, act) {
  const results = [];
  for (let index = 0; index < count; index++) {
    results.push(await act(index));
  }
  return results;
}

export const verify = (driver, phone, code) =>
  driver.call(null, 'verifyCode', { phone, code, deviceName: 'Phone' });

export const otherThan = code => (code === '000000' ? '111111' : '000000');

export const settledTexts = (driver, phone) =>
  driver.settle().then(() => textsTo(driver, phone));

/** Whether the server still takes a call with this sign-in. */
export const hasAccess = (driver, signIn) =>
  driver
    .call(signIn, 'registerPush', { address: signIn.session.deviceId })
    .then(
      () => true,
      error =>
        error.reason?.code === 'signedOut' ? false : Promise.reject(error),
    );

export async function newFamily() {
  const driver = newDriver();
  const family = await startFamily(driver);
  return { driver, family, ...family };
}

/** Maya's PIN is 1234, and she is signed in on a tablet. */
export async function familyWithTablet() {
  const started = await newFamily();
  const { driver, family } = started;
  const maya = await addChild(driver, family, { pin: '1234' });
  const { deviceId } = maya.pairing;
  return {
    ...started,
    maya,
    deviceId,
    tryPin: (pin, pairing = maya.pairing) =>
      driver.call(null, 'signInChild', { ...pairing, pin }),
    tablet: () => driver.read(family.familyId).get(Devices, deviceId),
  };
}
