import { addChild, addCoParent } from '../../../dev/driver/family';
import { fund, fundsOf, payBonus } from '../../../dev/driver/money';
import { approvePayday, buildPayday } from '../../../dev/driver/payday';
import { MINUTE } from '../../../domain/days';
import { paydaySeen } from '../../../domain/payday/state';
import { Transactions } from '../../../domain/records/ledger';
import { promptId, SmsPrompts } from '../../../domain/records/texts';
import { runPaydays } from '../../../functions/src/payday/schedule';
import {
  ALLOWANCE,
  FRIDAY,
  FRIDAY_BEGINS,
  FRIDAY_ENDS,
  household,
  NEXT_FRIDAY,
  NOTHING,
} from './household';

const firstPrompt = ({ read, family }) =>
  read().need(SmsPrompts, promptId(family.owner.session.userId, 11));

test('YES on Thursday pays 3.50, 1.40 and 2.10 as Friday begins, once', async () => {
  const home = await household();
  const { driver, family, maya } = home;
  await home.approved();
  await home.approved({ title: 'Dishes' });
  await buildPayday(driver, family);
  expect(await home.texts(/Payday for/)).toEqual([
    'TidyPenny: Payday for Fri Jan 15 is $7.00: Maya $7.00.\nReply YES to approve or NO to hold (#11).',
  ]);

  expect(await home.text(' Yes ')).toBe(
    'TidyPenny: The Jan 15 payday of $7.00 is approved. It will be paid on Friday.',
  );
  expect(await firstPrompt(home)).toMatchObject({
    result: 'approved',
    replyText: 'Yes',
  });
  await driver.travelTo('2027-01-15T04:59Z');
  expect(await home.payday()).toMatchObject({
    status: 'approved',
    approvedVia: 'sms',
  });
  expect(await home.balances()).toEqual(NOTHING);

  await driver.setClock(FRIDAY_BEGINS);
  await Promise.all(
    [1, 2].map(() => runPaydays(driver.world, family.familyId)),
  );
  await driver.sweep();
  expect(await home.balances()).toEqual({ save: 350, share: 140, spend: 210 });
  expect((await fundsOf(driver, family)).balanceCents).toBe(93_00);
  expect(
    await home.read().need(Transactions, `payday_${FRIDAY}_${maya.id}`),
  ).toMatchObject({
    type: 'payday',
    amountCents: 700,
    legs: [
      { account: 'family', cents: -700 },
      { account: 'save', cents: 350 },
      { account: 'share', cents: 140 },
      { account: 'spend', cents: 210 },
    ],
  });
});

test('YES at 23:59 on Friday pays at once', async () => {
  const home = await household();
  await buildPayday(home.driver, home.family);
  await home.driver.travelTo('2027-01-16T04:59Z');
  expect(await home.text('y')).toMatch(/has been paid/);
  expect(await home.balances()).toEqual(ALLOWANCE);
});

test('an unanswered payday is held, says so in the morning, and only the app releases it', async () => {
  const home = await household();
  const { driver, family } = home;
  const payday = await buildPayday(driver, family);
  await driver.travelTo(FRIDAY_ENDS);
  expect(await home.payday()).toMatchObject({
    status: 'held',
    heldReason: 'unanswered',
  });
  expect((await firstPrompt(home)).result).toBe('expired');
  expect(await home.texts(/on hold/)).toHaveLength(0);
  await driver.travelTo('2027-01-16T13:00Z');
  expect(await home.texts(/on hold/)).toHaveLength(1);

  expect(await home.text('YES')).toMatch(/Nothing changed.*in the app/);
  expect(await home.balances()).toEqual(NOTHING);
  await approvePayday(driver, family.owner, payday);
  expect(await home.payday()).toMatchObject({
    status: 'paid',
    approvedVia: 'app',
  });
  expect(await home.balances()).toEqual(ALLOWANCE);
});

test('a YES after Friday is too late even if the scheduler has not run', async () => {
  const home = await household();
  await buildPayday(home.driver, home.family);
  await home.driver.setClock(FRIDAY_ENDS);
  expect(await home.text('YES')).toMatch(/not approved by Friday night/);
  expect(await home.balances()).toEqual(NOTHING);
});

test('held weeks stay separate and never lapse', async () => {
  const home = await household();
  const { driver, family } = home;
  await home.approved();
  const first = await buildPayday(driver, family);
  await driver.call(family.owner, 'declinePayday', {
    ...paydaySeen(first),
    reason: ' Room  first ',
  });
  await buildPayday(driver, family);
  await driver.travelTo('2027-02-10T15:00Z');
  expect(await home.payday()).toMatchObject({
    heldReason: 'declined',
    totalCents: 600,
    reason: 'Room first',
  });
  expect(await home.payday(NEXT_FRIDAY)).toMatchObject({
    heldReason: 'unanswered',
    totalCents: 500,
  });

  await approvePayday(driver, family.owner, first);
  await approvePayday(driver, family.owner, first);
  expect(await home.balances()).toEqual({ save: 300, share: 120, spend: 180 });
  expect((await home.payday(NEXT_FRIDAY)).status).toBe('held');
});

test("either parent's NO holds an approved payday, and the other is told", async () => {
  const home = await household();
  const { driver, family } = home;
  const sam = await addCoParent(driver, family);
  const payday = await buildPayday(driver, family);
  await approvePayday(driver, sam.signIn, payday);
  expect(await home.text('No.')).toMatch(/on hold because Dana said no/);
  expect(await home.texts(/Dana said no/, sam.phone)).toHaveLength(1);
  expect(await home.text('YES')).toMatch(/Nothing changed.*Only the app/);
  await driver.travelTo(FRIDAY_BEGINS);
  expect(await home.payday()).toMatchObject({
    heldReason: 'declined',
    approvedAt: null,
  });
  expect(await home.balances()).toEqual(NOTHING);

  await approvePayday(driver, sam.signIn, payday);
  expect(await home.balances()).toEqual(ALLOWANCE);
});

describe('funds', () => {
  it('are checked at approval, and a top-up before Friday waits for Friday', async () => {
    const home = await household({ funds: 0 });
    const { driver, family } = home;
    await buildPayday(driver, family);
    expect(await home.text('YES')).toMatch(/\$5\.00 short\. Fund now/);
    expect((await home.payday()).heldReason).toBe('unfunded');

    await fund(driver, family, 10_00);
    expect(await home.payday()).toMatchObject({
      status: 'approved',
      heldReason: null,
    });
    expect(await home.balances()).toEqual(NOTHING);
    await driver.travelTo(FRIDAY_BEGINS);
    expect(await home.balances()).toEqual(ALLOWANCE);
  });

  it('are checked again at posting, which pays every child or none', async () => {
    const home = await household({ funds: 10_00 });
    const { driver, family } = home;
    const ben = await addChild(driver, family, { displayName: 'Ben' });
    await buildPayday(driver, family);
    await home.text('YES');
    await payBonus(driver, family, ben.id, 50);
    await driver.travelTo(FRIDAY_BEGINS);
    expect((await home.payday()).heldReason).toBe('unfunded');
    expect(await home.balances()).toEqual(NOTHING);
    expect(await home.balances(ben)).toEqual({ ...NOTHING, spend: 50 });

    await fund(driver, family, 10_00);
    expect(await home.balances()).toEqual(ALLOWANCE);
    await driver.travelTo('2027-01-15T13:00Z');
    expect(await home.texts(/on hold/)).toEqual([]);
  });

  it('go to the oldest approved payday first, and to none that is not approved', async () => {
    const home = await household({ funds: 0 });
    const { driver, family } = home;
    const statuses = () =>
      Promise.all(
        [FRIDAY, NEXT_FRIDAY, '2027-01-29'].map(
          async day => (await home.payday(day)).status,
        ),
      );
    await home.approved({ valueCents: 300 });
    for (const reply of ['YES', 'YES', 'NO']) {
      await buildPayday(driver, family);
      await home.text(reply);
    }
    await fund(driver, family, 10_00);
    expect(await statuses()).toEqual(['paid', 'held', 'held']);
    await fund(driver, family, 50_00);
    expect(await statuses()).toEqual(['paid', 'paid', 'held']);
  });
});

test('a fault in posting marks the payday failed, moves nothing, and is retried', async () => {
  const home = await household();
  const { driver, family, maya } = home;
  await buildPayday(driver, family);
  await home.text('YES');
  const obstacle = driver.world.db.doc(
    `families/${family.familyId}/transactions/payday_${FRIDAY}_${maya.id}`,
  );
  await obstacle.set({});
  await driver.travelTo(FRIDAY_BEGINS);
  expect((await home.payday()).status).toBe('failed');
  expect(driver.reports.map(({ event }) => event)).toEqual(['paydayFailed']);
  expect(await home.balances()).toEqual(NOTHING);

  await obstacle.delete();
  await driver.travelTo(Date.parse(FRIDAY_BEGINS) + MINUTE);
  expect(await home.balances()).toEqual(ALLOWANCE);
});

test('after an outage an approved payday is posted, and each missed week is built once', async () => {
  const home = await household();
  const { driver, family } = home;
  await buildPayday(driver, family);
  await home.text('YES');
  await driver.travelTo('2027-01-28T20:00Z');
  await driver.sweep();
  expect(await home.balances()).toEqual(ALLOWANCE);
  expect(await home.payday(NEXT_FRIDAY)).toMatchObject({
    heldReason: 'unanswered',
    revision: 1,
  });
  expect((await home.payday('2027-01-29')).status).toBe('pending');
  expect(await home.texts(/Payday for/)).toHaveLength(2);
});
