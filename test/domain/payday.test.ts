import fc from 'fast-check';
import { addDays, eachDay } from '../../domain/days';
import { comingCosts, forecast } from '../../domain/payday/forecast';
import { coveredPaydays, shortfallOf } from '../../domain/payday/funding';
import { growthOfSave, weeklyInterest } from '../../domain/payday/interest';
import { countdown } from '../../domain/payday/slips';
import { paydayTimes } from '../../domain/zones';

const FRIDAY = '2027-01-15';

const maya = {
  id: 'maya',
  allowanceCents: 500,
  splitSave: 50,
  splitShare: 20,
  splitSpend: 30,
  interestBasisPoints: 0,
  firstPayday: FRIDAY,
};
const fundsOf = (balanceCents, owedCents = 0) => ({ balanceCents, owedCents });
const held = (heldReason, totalCents, weekEnding = FRIDAY) => ({
  status: 'held',
  heldReason,
  totalCents,
  weekEnding,
});

test('in any zone, a text goes at the first moment that local clocks reach its time', () => {
  const pad = number => String(number).padStart(2, '0');
  fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.nat(150),
      fc.nat(23),
      fc.nat(59),
      (timeZone, week, hour, minute) => {
        const wall = instant =>
          new Date(instant).toLocaleString('sv-SE', { timeZone });
        const friday = addDays(FRIDAY, 7 * week);
        const time = `${pad(hour)}:${pad(minute)}`;
        const { textAt, postAt, expiresAt } = paydayTimes(
          friday,
          timeZone,
          time,
        );
        for (const [instant, shown] of [
          [textAt, `${addDays(friday, -1)} ${time}:00`],
          [postAt, `${friday} 00:00:00`],
          [expiresAt, `${addDays(friday, 1)} 00:00:00`],
        ]) {
          expect([wall(instant - 1) < shown, wall(instant) >= shown]).toEqual([
            true,
            true,
          ]);
        }
      },
    ),
    { numRuns: 500 },
  );
});

test('interest rounds down, and compounds through the split', () => {
  expect([
    weeklyInterest(99, 100),
    weeklyInterest(2250, 100),
    weeklyInterest(10_000, 25),
  ]).toEqual([0, 22, 25]);
  expect(
    growthOfSave(
      { ...maya, interestBasisPoints: 500 },
      { saveCents: 2000, payCents: 500 },
      2,
    ),
  ).toEqual([
    { saveCents: 2000, interestCents: 0 },
    { saveCents: 2300, interestCents: 100 },
    { saveCents: 2607, interestCents: 215 },
  ]);
});

test('topping up by the shortfall that is shown always lets that payday go ahead', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 9000 }), {
        minLength: 1,
        maxLength: 5,
      }),
      fc.nat(3000),
      (totals, balance) => {
        const open = totals.map((total, week) =>
          held('unfunded', total + balance, addDays(FRIDAY, 7 * week)),
        );
        for (const payday of open) {
          const topUp = shortfallOf(payday, open, fundsOf(balance));
          expect(coveredPaydays(open, balance + topUp)).toContain(payday);
        }
      },
    ),
  );
});

test('coming costs count the chores still to do, and an open job once', () => {
  const planned = eachDay('2027-01-11', '2027-01-18').flatMap(dueDate => [
    {
      id: `bed ${dueDate}`,
      choreId: 'bed',
      dueDate,
      status: 'open',
      valueCents: 10,
    },
    ...['a', 'b'].map(child => ({
      id: child + dueDate,
      choreId: 'car',
      dueDate,
      status: 'open',
      valueCents: 100,
      offered: true,
    })),
  ]);
  const earnings = {
    children: [maya],
    approved: [],
    waiting: [],
    bonuses: [],
    saveAreas: [],
  };
  expect(
    comingCosts({ today: '2027-01-11', nextBuild: FRIDAY }, earnings, planned),
  ).toEqual({
    nextCents: 500 + 3 * 110,
    weeklyCents: 500 + 7 * 110,
  });
});

test.each([
  ['exactly the next one', fundsOf(700), [], 1, 0],
  ['a cent short of three', fundsOf(2699), [], 2, 0],
  ['too little', fundsOf(600), [], 0, 100],
  ['a debt', fundsOf(0, 250), [], 0, 950],
  [
    'one that is built',
    fundsOf(900),
    [{ status: 'approved', totalCents: 800 }],
    1,
    0,
  ],
  ['one held for funds', fundsOf(700), [held('unfunded', 800)], 0, 100],
  ['one that was declined', fundsOf(700), [held('declined', 800)], 1, 0],
])('the forecast with %s', (_, funds, open, paydays, shortCents) => {
  expect(
    forecast({ nextCents: 700, weeklyCents: 1000 }, open, funds),
  ).toMatchObject({ paydays, shortCents });
});

test.each([
  ['on Monday', '2027-01-11', FRIDAY, undefined, 4],
  ['on Thursday, once built', '2027-01-14', '2027-01-22', null, 1],
  [
    'for a child added after the build',
    '2027-01-14',
    '2027-01-22',
    undefined,
    8,
  ],
  ['on Friday, unpaid', FRIDAY, '2027-01-22', null, 0],
  ['on Friday, paid', FRIDAY, '2027-01-22', 1, 7],
  ['on Saturday, held', '2027-01-16', '2027-01-22', null, 6],
  ['after a week offline', '2027-01-18', FRIDAY, undefined, 4],
])('the countdown %s', (_, today, nextBuild, paidAt, days) => {
  const slips = paidAt === undefined ? [] : [{ paydayId: FRIDAY, paidAt }];
  expect(countdown(today, nextBuild, slips).days).toBe(days);
});
