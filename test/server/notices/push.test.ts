import { approve, assignChore, tick } from '../../../dev/driver/chores';
import { addChild, addCoParent, startFamily } from '../../../dev/driver/family';
import { runPayday, travelToMoment } from '../../../dev/driver/payday';
import { newDriver } from '../../support/server';

async function household() {
  const driver = newDriver();
  const family = await startFamily(driver);
  const maya = await addChild(driver, family);
  const choreId = await assignChore(driver, family, [maya.id]);
  return {
    driver,
    family,
    maya,
    choreId,
    register: (signIn, address) =>
      driver.call(signIn, 'registerPush', { address }),
    async kindsAt(address) {
      await driver.settle();
      const inbox = await driver.controls.push.inbox(address);
      return inbox.map(({ message }) => message.kind);
    },
  };
}

test('both parents hear of a tick, and only that child of the decision', async () => {
  const { driver, family, maya, choreId, register, kindsAt } =
    await household();
  const sam = await addCoParent(driver, family);
  const ben = await addChild(driver, family, { displayName: 'Ben' });
  await register(family.owner, 'dana');
  await register(sam.signIn, 'sam');
  await register(maya.signIn, 'maya');
  await register(ben.signIn, 'ben');

  await tick(driver, maya, choreId);
  await approve(driver, family);

  expect(await kindsAt('dana')).toEqual(['choreSubmitted']);
  expect(await kindsAt('sam')).toEqual(['choreSubmitted']);
  expect(await kindsAt('maya')).toEqual(['choresApproved']);
  expect(await kindsAt('ben')).toEqual([]);
});

test("a phone that is handed to a child stops getting the parent's notices", async () => {
  const { driver, family, maya, choreId, register, kindsAt } =
    await household();
  await register(family.owner, 'phone');
  await register(maya.signIn, 'phone');

  await tick(driver, maya, choreId);
  await approve(driver, family);

  expect(await kindsAt('phone')).toEqual(['choresApproved']);
});

test('a parent hears that funds are short, that payday is ready, and that it is held', async () => {
  const { driver, family, maya, register, kindsAt } = await household();
  await register(family.owner, 'dana');
  await register(maya.signIn, 'maya');

  await travelToMoment(driver, family, 'remindAt');
  await runPayday(driver, family);

  expect(await kindsAt('dana')).toEqual([
    'fundsShort',
    'paydayReady',
    'paydayHeld',
  ]);
  expect(await kindsAt('maya')).toEqual([]);
});
