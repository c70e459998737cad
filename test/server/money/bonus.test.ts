import {
  fund,
  giveMoney,
  moveMoney,
  payBonus,
} from '../../../dev/driver/money';
import {
  buildPayday,
  replyByText,
  travelToMoment,
} from '../../../dev/driver/payday';
import { DAY } from '../../../domain/days';
import { newId } from '../../../domain/ids';
import { MAX_QUEUED_BONUSES } from '../../../domain/queries/money';
import { refusalOf } from '../../support/server';
import { newHousehold } from './household';

async function funded() {
  const household = await newHousehold();
  const { driver, family, child } = household;
  await fund(driver, family, 2000);
  return {
    ...household,
    give: (amount, details) =>
      payBonus(driver, family, child.id, amount, details),
    takeBack: ({ bonusId }) =>
      driver.call(family.owner, 'takeBackBonus', {
        operationId: newId(),
        bonusId,
      }),
  };
}

test('a bonus leaves the family balance for Spend, or is split', async () => {
  const { give, books, transactions } = await funded();

  await give(200, { message: '  Great\nreport! ' });
  expect(await books()).toEqual({
    save: 0,
    share: 0,
    spend: 200,
    family: 1800,
    owed: 0,
  });
  expect(await transactions('bonus')).toMatchObject([
    { toArea: 'spend', memo: 'Great report!', actor: { name: 'Dana' } },
  ]);

  await give(999, { mode: 'split' });
  expect(await books()).toEqual({
    save: 499,
    share: 199,
    spend: 501,
    family: 801,
    owed: 0,
  });
});

test('a bonus that is out of range, or beyond the balance, is refused with the cause', async () => {
  const { give, transactions } = await funded();

  expect(await refusalOf(give(49))).toMatchObject({ code: 'amountRange' });
  expect(await refusalOf(give(10_001))).toMatchObject({ code: 'amountRange' });
  expect(
    await refusalOf(give(100, { message: 'a'.repeat(141) })),
  ).toMatchObject({ code: 'tooLong', field: 'message' });
  expect(await refusalOf(give(2300))).toMatchObject({
    code: 'insufficientFamily',
    params: { shortCents: 300 },
  });
  expect(await transactions('bonus')).toEqual([]);
});

test('a bonus whose answer was lost is paid once, and only its sender can look it up', async () => {
  const { driver, family, child, books } = await funded();
  const input = { operationId: newId(), childId: child.id, amountCents: 200 };
  const send = changes =>
    driver.call(family.owner, 'payBonus', { ...input, ...changes });
  const lookUp = as =>
    driver.call(as, 'lookUpOperation', { id: input.operationId });
  expect(await lookUp(family.owner)).toEqual({ done: false });

  const first = await send();

  expect(await send()).toEqual(first);
  expect(await refusalOf(send({ amountCents: 300 }))).toMatchObject({
    code: 'operationReused',
  });
  expect(await books()).toMatchObject({ spend: 200, family: 1800 });
  expect(await lookUp(family.owner)).toEqual({ done: true });
  expect(await lookUp(child.signIn)).toEqual({ done: false });
});

test('a bonus added to payday is debited only then, and can be called off until the build', async () => {
  const { driver, family, give, takeBack, books } = await funded();
  const kept = await give(200, { mode: 'payday' });
  expect(await takeBack(await give(5000, { mode: 'payday' }))).toEqual({
    takenBackCents: 5000,
  });
  expect(await books()).toMatchObject({ spend: 0, family: 2000 });

  const { weekEnding } = await buildPayday(driver, family);
  expect(await refusalOf(takeBack(kept))).toMatchObject({
    code: 'bonusInPayday',
  });
  await replyByText(driver, family.phone, 'YES');
  await travelToMoment(driver, family, 'postAt', weekEnding);
  expect(await books()).toMatchObject({
    save: 350,
    share: 140,
    spend: 210,
    family: 1300,
  });

  await takeBack(kept);
  expect(await books()).toMatchObject({
    save: 250,
    share: 100,
    spend: 150,
    family: 1500,
  });
});

test('only so many bonuses wait for payday', async () => {
  const { give } = await funded();
  for (let given = 0; given < MAX_QUEUED_BONUSES; given++) {
    await give(50, { mode: 'payday' });
  }
  expect(await refusalOf(give(50, { mode: 'payday' }))).toMatchObject({
    code: 'tooManyQueuedBonuses',
  });
});

test('taking a bonus back returns what remains of it, once, and leaves other areas alone', async () => {
  const { driver, family, child, give, takeBack, books } = await funded();
  await giveMoney(driver, family, child.id, { save: 1000 });
  const [first, second] = [await give(500), await give(100)];
  await moveMoney(driver, child.signIn, child.id, 'spend', 'share', 400);

  expect(await takeBack(first)).toEqual({ takenBackCents: 200 });
  expect(await refusalOf(takeBack(first))).toMatchObject({
    code: 'bonusTakenBack',
  });
  expect(await refusalOf(takeBack(second))).toMatchObject({
    code: 'bonusSpent',
  });
  expect(await books()).toMatchObject({
    save: 1000,
    share: 400,
    spend: 0,
    family: 1600,
  });
});

test('a bonus can be taken back for seven days', async () => {
  const { driver, give, takeBack } = await funded();
  const [inTime, tooLate] = [await give(100), await give(100)];

  await driver.setClock(driver.world.now() + 7 * DAY);
  expect(await takeBack(inTime)).toEqual({ takenBackCents: 100 });
  await driver.setClock(driver.world.now() + 1);
  expect(await refusalOf(takeBack(tooLate))).toMatchObject({
    code: 'bonusTooOld',
    params: { days: 7 },
  });
});
