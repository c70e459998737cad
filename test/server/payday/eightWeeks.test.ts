import { sumBy } from 'es-toolkit';
import {
  assignChore,
  claimJob,
  markAway,
  tick,
} from '../../../dev/driver/chores';
import { addChild, startFamily } from '../../../dev/driver/family';
import { balancesOf, fund, fundsOf, payBonus } from '../../../dev/driver/money';
import {
  replyByText,
  runPayday,
  setInterest,
  textsTo,
  travelToMoment,
} from '../../../dev/driver/payday';
import { addDays } from '../../../domain/days';
import { instancesBetween } from '../../../domain/queries/chores';
import { openPaydays, paySlipsOf } from '../../../domain/queries/payday';
import { Transactions } from '../../../domain/records/ledger';
import { newDriver } from '../../support/server';

const FIRST_FRIDAY = '2027-02-19';
const FRIDAYS = [0, 1, 2, 3, 4, 5, 6, 7].map(week =>
  addDays(FIRST_FRIDAY, 7 * week),
);
const [WEDNESDAY, FRIDAY] = [3, 5];
const AREAS = ['save', 'share', 'spend'];

async function busyFamily(driver) {
  const family = await startFamily(driver);
  const children = [];
  for (const [
    displayName,
    birthDate,
    allowanceCents,
    splitSave,
    splitShare,
    rate,
  ] of [
    ['Ava', '2012-05-01', 999, 29, 14, 100],
    ['Ben', '2017-03-10', 500, 50, 20, 500],
    ['Cleo', '2021-06-15', 133, 33, 33, 200],
  ]) {
    const splitSpend = 100 - splitSave - splitShare;
    const child = await addChild(driver, family, {
      displayName,
      birthDate,
      allowanceCents,
      splitSave,
      splitShare,
      splitSpend,
    });
    await setInterest(driver, family, child.id, rate);
    children.push({ ...child, allowanceCents, splitSave, splitShare, rate });
  }
  const everyone = children.map(({ id }) => id);
  for (const chore of [
    {
      title: 'Make the bed',
      valueCents: 25,
      trusted: true,
      dueTime: '09:00',
      days: [WEDNESDAY],
    },
    {
      title: 'Dishes',
      valueCents: 115,
      sharing: 'rotate',
      days: [WEDNESDAY, FRIDAY],
    },
    {
      title: 'Wash the car',
      valueCents: 333,
      sharing: 'claim',
      days: [WEDNESDAY],
    },
    {
      title: 'Clear the attic',
      valueCents: 777,
      days: [],
      onceOn: '2027-03-17',
    },
  ]) {
    await assignChore(driver, family, everyone, chore);
  }
  await markAway(driver, family, '2027-02-20', {
    childId: everyone[0],
    reason: 'otherHome',
    lastDay: '2027-02-26',
    repeatUntil: '2027-06-01',
  });
  return { family, children };
}

test('over eight weeks and a clock change, every pay slip equals the ledger to the cent', async () => {
  const driver = newDriver();
  await driver.setClock('2027-02-15T15:00Z');
  const { family, children } = await busyFamily(driver);
  const read = () => driver.read(family.familyId);
  const text = body => replyByText(driver, family.phone, body);
  const done = [];

  async function doChores(day, claimer) {
    for (const { childId, choreId, offered } of await read().list(
      instancesBetween(day, day),
    )) {
      const child = children.find(({ id }) => id === childId);
      if (offered && child === claimer) {
        await claimJob(driver, child, choreId);
      }
      if (!offered || child === claimer) {
        done.push(await tick(driver, child, choreId));
      }
    }
  }

  let funded = 0;
  for (const [week, friday] of FRIDAYS.entries()) {
    const wednesday = addDays(friday, -2);
    await driver.travelTo(`${wednesday}T16:00Z`);
    if (week === 3) {
      await text('sick ben');
    }
    await doChores(wednesday, children[week % 2 ? 2 : 0]);
    await payBonus(driver, family, children[week % 3].id, 51, {
      mode: 'payday',
    });
    await travelToMoment(driver, family, 'remindAt');
    await text(week === 2 ? 'OK 1' : 'OK ALL');
    if ((await runPayday(driver, family)).heldReason === 'unfunded') {
      await fund(driver, family, 100_00);
      funded += 100_00;
    }
    if (week < 7) {
      await doChores(friday);
    }
  }

  const everySlip = [];
  for (const child of children) {
    const slips = (await read().list(paySlipsOf(child.id, 20))).reverse();
    expect(slips.map(({ paydayId }) => paydayId)).toEqual(FRIDAYS);
    const held = { save: 0, share: 0, spend: 0 };
    for (const slip of slips) {
      const total =
        child.allowanceCents +
        sumBy(slip.chores, chore => chore.valueCents) +
        sumBy(slip.bonuses, bonus => bonus.amountCents) +
        Math.floor((held.save * child.rate) / 10_000);
      const save = Math.floor((total * child.splitSave) / 100);
      const share = Math.floor((total * child.splitShare) / 100);
      const parts = { save, share, spend: total - save - share };
      expect(slip).toMatchObject({
        totalCents: total,
        parts,
        paidAt: expect.any(Number),
      });
      expect(
        slip.allowanceCents +
          slip.choreCents +
          slip.bonusCents +
          slip.interestCents,
      ).toBe(total);

      const { legs } = await read().need(Transactions, `payday_${slip.id}`);
      expect(
        Object.fromEntries(legs.map(leg => [leg.account, leg.cents])),
      ).toEqual({ family: -total, ...parts });
      AREAS.forEach(area => (held[area] += parts[area]));
    }
    expect(await balancesOf(driver, family, child.id)).toEqual(held);
    expect(sumBy(slips, slip => slip.interestCents)).toBeGreaterThan(0);
    everySlip.push(...slips);
  }

  const paidChores = everySlip.flatMap(slip => slip.chores);
  const listed = chores =>
    chores.map(({ id, valueCents }) => `${id} ${valueCents}`).sort();
  expect(listed(paidChores)).toEqual(listed(done));
  expect(new Set(paidChores.map(({ title }) => title)).size).toBe(4);
  expect(new Set(paidChores.map(({ rolledOver }) => rolledOver))).toEqual(
    new Set([null, 'doneAfterBuild', 'approvedAfterBuild']),
  );
  expect(sumBy(everySlip, slip => slip.bonusCents)).toBe(8 * 51);
  expect((await fundsOf(driver, family)).balanceCents).toBe(
    funded - sumBy(everySlip, slip => slip.totalCents),
  );
  const warnings = (await textsTo(driver, family.phone)).filter(body =>
    body.includes('will be about'),
  );
  expect(warnings).toHaveLength(funded / 100_00);
  expect(await read().list(openPaydays())).toEqual([]);
  expect(driver.reports).toEqual([]);
}, 180_000);
