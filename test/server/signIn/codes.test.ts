import {
  addCoParent,
  newPhone,
  requestCode,
  signInParent,
  textedCode,
} from '../../../dev/driver/family';
import { DAY, HOUR, MINUTE } from '../../../domain/days';
import { newDriver, refusalOf } from '../../support/server';
import {
  codeOf,
  hasAccess,
  newFamily,
  otherThan,
  pass,
  repeat,
  settledTexts,
  verify,
} from './support';

test('a code is six digits, is stored without itself or the number, and works once', async () => {
  const driver = newDriver();
  const phone = newPhone();
  const code = await requestCode(driver, phone);
  expect(code).toMatch(/^\d{6}$/);
  const { docs } = await driver.world.db.collection('signInCodes').get();
  const hash = expect.stringMatching(/^[0-9a-f]{64}$/);
  expect(docs.map(doc => doc.data())).toEqual([
    { id: hash, codeHash: hash, purgeAt: driver.world.now() + 10 * MINUTE },
  ]);

  expect((await verify(driver, phone, code)).kind).toBe('newcomer');
  expect(await codeOf(verify(driver, phone, code))).toBe('wrongCode');
});

test('a code is good for 10 minutes, and only for its own number', async () => {
  const driver = newDriver();
  const [early, late] = [newPhone(), newPhone()];
  const earlyCode = await requestCode(driver, early);
  const lateCode = await requestCode(driver, late);
  expect(await codeOf(verify(driver, newPhone(), earlyCode))).toBe('wrongCode');
  await pass(driver, 10 * MINUTE - 1);
  expect((await verify(driver, early, earlyCode)).kind).toBe('newcomer');
  await pass(driver, 1);
  expect(await codeOf(verify(driver, late, lateCode))).toBe('wrongCode');
});

test('five wrong codes lock a number for 15 minutes, and a new code resets nothing', async () => {
  const driver = newDriver();
  const phone = newPhone();
  const first = await requestCode(driver, phone);
  const refusals = await repeat(4, () =>
    refusalOf(verify(driver, phone, otherThan(first))),
  );
  expect(refusals.map(({ params }) => params.triesLeft)).toEqual([4, 3, 2, 1]);

  const second = await requestCode(driver, phone);
  expect(
    await refusalOf(verify(driver, phone, otherThan(second))),
  ).toMatchObject({ code: 'lockedOut', params: { minutes: 15 } });
  await pass(driver, 15 * MINUTE - 1);
  const third = await requestCode(driver, phone);
  expect(await codeOf(verify(driver, phone, third))).toBe('lockedOut');
  await pass(driver, 1);
  expect((await verify(driver, phone, third)).kind).toBe('newcomer');
});

test('a number gets 5 codes an hour and 15 a day', async () => {
  const driver = newDriver();
  const phone = newPhone();
  const ask = () => driver.call(null, 'requestCode', { phone });
  await repeat(5, ask);
  expect(await refusalOf(ask())).toMatchObject({
    code: 'tooOften',
    params: { minutes: 60 },
  });
  await repeat(2, async () => {
    await pass(driver, HOUR);
    await repeat(5, ask);
  });
  await pass(driver, HOUR);
  expect((await refusalOf(ask())).params).toEqual({ minutes: 21 * 60 });
  await pass(driver, DAY);
  await ask();
  expect(await settledTexts(driver, phone)).toHaveLength(16);
});

test('one caller gets 20 codes an hour, whatever the numbers', async () => {
  const driver = newDriver();
  const ask = () => driver.call(null, 'requestCode', { phone: newPhone() });
  driver.address = 'one caller';
  await repeat(20, ask);
  expect(await codeOf(ask())).toBe('tooOften');
  driver.address = 'another caller';
  await expect(ask()).resolves.toBeNull();
});

test.each(['+44 7400 123456', '+1 416 555 0123', '+1 876 210 1234'])(
  'no code goes to %s, outside the US',
  async phone => {
    const driver = newDriver();
    expect(await codeOf(driver.call(null, 'requestCode', { phone }))).toBe(
      'countryNotServed',
    );
    expect(await driver.controls.sms.conversation()).toEqual([]);
  },
);

test('no answer tells a parent, a stranger and a number that opted out apart', async () => {
  const { driver, phone: parent } = await newFamily();
  const optedOut = newPhone();
  await driver.controls.sms.reply(optedOut, 'STOP');
  const [first, ...others] = await repeat(3, async index => {
    const phone = [parent, newPhone(), optedOut][index];
    const asked = await driver.call(null, 'requestCode', { phone });
    const code = phone === optedOut ? '' : await textedCode(driver, phone);
    return [asked, await refusalOf(verify(driver, phone, otherThan(code)))];
  });
  expect(others).toEqual([first, first]);
  expect((await settledTexts(driver, optedOut)).join()).not.toMatch(/\d{6}/);

  await driver.controls.sms.reply(optedOut, 'START');
  expect(await requestCode(driver, optedOut)).toHaveLength(6);
});

test('a parent signs in however the number is typed, and both parents are told', async () => {
  const { driver, family, owner, phone } = await newFamily();
  const sam = await addCoParent(driver, family, {
    phone: '+12125550123',
    smsOptIn: false,
  });
  await driver.call(owner, 'registerPush', { address: 'dana' });

  const { session } = await signInParent(driver, '(212) 555-0123');
  expect(session).toMatchObject({ userId: sam.id, role: 'parent' });
  for (const number of [phone, sam.phone]) {
    expect((await settledTexts(driver, number)).pop()).toContain(
      'Sam signed in on a new device',
    );
  }
  expect(await driver.controls.push.inbox('dana')).toMatchObject([
    { message: { kind: 'parentSignedIn', name: 'Sam' } },
  ]);
});

test("a parent's sixth device signs the oldest out", async () => {
  const { driver, owner, phone } = await newFamily();
  const later = await repeat(5, async () => {
    await pass(driver, HOUR);
    return signInParent(driver, phone);
  });
  const access = await repeat(6, index =>
    hasAccess(driver, [owner, ...later][index]),
  );
  expect(access).toEqual([false, true, true, true, true, true]);
});
