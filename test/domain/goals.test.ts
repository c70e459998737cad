import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  goalForm,
  goalIdsOf,
  goalProgress,
  paydaysUntil,
  placeForGoal,
  rankAheadOf,
  usualPay,
} from '../../domain/goals';

const goal = (slot, targetCents, rank = slot) => ({
  id: `maya_${slot}`,
  targetCents,
  rank,
});
const maya = {
  allowanceCents: 500,
  splitSave: 50,
  splitShare: 20,
  splitSpend: 30,
  interestBasisPoints: 0,
};

test('Save fills one goal before the next', () => {
  expect(goalProgress([goal(2, 2000), goal(1, 1000)], 1500)).toMatchObject([
    { goal: { id: 'maya_1' }, savedCents: 1000, reached: true },
    {
      goal: { id: 'maya_2' },
      savedCents: 500,
      reached: false,
      neededCents: 3000,
    },
  ]);
});

test('no dollar of Save is counted twice, and none is left out', () => {
  const targets = fc.array(fc.integer({ min: 100, max: 50_000 }), {
    maxLength: 6,
  });
  fc.assert(
    fc.property(targets, fc.nat(200_000), (amounts, saveCents) => {
      const goals = amounts.map((amount, index) => goal(index, amount, 1));
      expect(sumBy(goalProgress(goals, saveCents), one => one.savedCents)).toBe(
        Math.min(
          saveCents,
          sumBy(goals, one => one.targetCents),
        ),
      );
    }),
  );
});

test('a goal that is put first takes the money first', () => {
  const [bike, game] = [goal(1, 1000), goal(2, 2000)];
  const moved = { ...game, rank: rankAheadOf([bike, game]) };
  expect(goalProgress([bike, moved], 1500)).toMatchObject([
    { goal: moved, savedCents: 1500 },
    { goal: bike, savedCents: 0 },
  ]);
});

test('a new goal takes a free id and the last place, up to six', () => {
  expect(placeForGoal('maya', [goal(1, 100), goal(3, 100)])).toEqual({
    id: 'maya_2',
    rank: 4,
  });
  const full = goalIdsOf('maya').map(id => ({ id, rank: 1 }));
  expect(full).toHaveLength(6);
  expect(placeForGoal('maya', full)).toBeUndefined();
});

test('a goal is read as a child types it', () => {
  const typed = { name: '  Red  bike ', targetCents: '$ 45,50', icon: 'bike' };
  expect(goalForm.parse(typed)).toMatchObject({
    name: 'Red bike',
    targetCents: 4550,
  });
});

test('usual pay is the allowance and the average of recent chore pay', () => {
  expect(usualPay(maya, [100, 200, 250])).toBe(683);
  expect(usualPay(maya, [])).toBe(500);
});

test.each([
  ['is already saved', 1000, maya, 0],
  ['takes exactly four paydays', 2000, maya, 4],
  ['is a cent more', 2001, maya, 5],
  ['is helped by interest', 2001, { ...maya, interestBasisPoints: 100 }, 4],
  ['is over two years off', 30_000, maya, undefined],
  ['gets no part of the pay', 2000, { ...maya, splitSave: 0 }, undefined],
])('the paydays until an amount that %s', (_, neededCents, child, paydays) => {
  const now = { saveCents: 1000, payCents: 500 };
  expect(paydaysUntil(neededCents, child, now)).toBe(paydays);
});
