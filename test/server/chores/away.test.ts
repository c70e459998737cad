import { approve, markAway, tick } from '../../../dev/driver/chores';
import { awayDaysOf } from '../../../domain/chores/charts';
import { MAX_AWAY_SPELLS } from '../../../domain/chores/limits';
import { addDays, DAY } from '../../../domain/days';
import { newId } from '../../../domain/ids';
import { AwaySpells } from '../../../domain/records/chores';
import { transact } from '../../../functions/src/core/work';
import { refusalOf } from '../../support/server';
import { at, household, jan } from './household';

const datesOf = (instances, { id }) =>
  instances
    .filter(({ childId }) => childId === id)
    .map(({ dueDate }) => Number(dueDate.slice(-2)));

test('nothing is due or missed on sick days, for that child alone, and they end by themselves', async () => {
  const {
    driver,
    family,
    children: [maya, ben],
    assign,
    all,
  } = await household(['Maya', 'Ben']);
  await assign({ days: [1, 2, 3] });
  const sick = { childId: maya.id, lastDay: jan(12) };
  expect(await markAway(driver, family, jan(11), sick)).toBe(
    await markAway(driver, family, jan(11), sick),
  );
  await driver.travelTo(at(13));
  expect(datesOf(await all(), maya)).toEqual([13, 18, 19, 20]);
  expect(datesOf(await all(), ben)).toEqual([11, 12, 13, 18, 19, 20]);
});

test('alternate weeks in another home come round by themselves', async () => {
  const { driver, family, child, assign, all, charts } = await household();
  await markAway(driver, family, jan(16), {
    childId: child.id,
    reason: 'otherHome',
    lastDay: jan(22),
    repeatUntil: '2027-12-31',
  });
  await assign({ days: [5, 6] });
  await driver.travelTo(at(30));
  expect(datesOf(await all(), child)).toEqual([15, 23, 29, 6]);
  expect(awayDaysOf(await charts())).toHaveLength(7);
});

test('a family holiday that is cut short brings chores back from today', async () => {
  const { driver, family, child, assign, all, charts } = await household();
  await assign({ days: [1, 2, 3, 4] });
  const spellId = await markAway(driver, family, jan(11), {
    reason: 'holiday',
    lastDay: jan(25),
  });
  await driver.travelTo(at(13));
  expect(await all()).toEqual([]);
  await driver.call(family.owner, 'endAway', { spellId });
  expect(datesOf(await all(), child)).toEqual([13, 14, 18, 19, 20]);
  expect(awayDaysOf(await charts()).sort()).toEqual([jan(11), jan(12)]);
});

test('excusing past days clears what was missed, keeps what was done, and mends the streak', async () => {
  const { driver, family, child, assign, on, streak, sendTick } =
    await household();
  const chore = await assign();
  await tick(driver, child, chore);
  const tuesdays = await on(chore, jan(12));
  await driver.travelTo(at(13));
  await tick(driver, child, chore);
  expect(await streak(jan(13))).toBe(1);
  await markAway(driver, family, jan(11), { lastDay: jan(12) });
  expect((await on(chore, jan(11))).status).toBe('submitted');
  expect(await on(chore, jan(12))).toBeUndefined();
  expect(await streak(jan(13))).toBe(2);
  await sendTick(tuesdays, at(12));
  expect(await streak(jan(13))).toBe(3);
});

test('a streak counts scheduled days only, further back than the charts that the app reads', async () => {
  const { driver, family, child, assign, on, streak } = await household();
  const chore = await assign({ days: [1], valueCents: 0 });
  for (let week = 0; week < 6; week++) {
    await driver.travelTo(at(11) + week * 7 * DAY);
    if (week !== 4) {
      await tick(driver, child, chore);
    }
  }
  const today = addDays(jan(11), 35);
  expect(await streak(today)).toBe(1);
  await approve(driver, family, [await on(chore, addDays(today, -7))]);
  expect(await streak(today)).toBe(6);
});

test('away days that make no sense, or pass a limit, are refused with the cause', async () => {
  const { driver, family, read } = await household([]);
  for (const [firstDay, details, code] of [
    [jan(12), { lastDay: jan(11) }, 'awayEndsFirst'],
    [
      jan(12),
      { lastDay: jan(25), repeatUntil: '2027-06-01' },
      'awayStayTooLong',
    ],
    [jan(12), { repeatUntil: jan(12) }, 'awayRepeatEndsFirst'],
    [addDays(jan(11), -29), {}, 'awayTooEarly'],
    [jan(12), { lastDay: '9999-12-31' }, 'awayTooFar'],
    [jan(12), { childId: 'stranger' }, 'notFound'],
    ['', {}, 'badDay'],
  ]) {
    expect(
      (await refusalOf(markAway(driver, family, firstDay, details))).code,
    ).toBe(code);
  }
  const spell = await read().need(
    AwaySpells,
    await markAway(driver, family, jan(20)),
  );
  await transact(driver.world, family.familyId, async work => {
    for (let count = 1; count < MAX_AWAY_SPELLS; count++) {
      work.add(AwaySpells, { ...spell, id: newId() });
    }
  });
  expect((await refusalOf(markAway(driver, family, jan(21)))).code).toBe(
    'tooManyAwaySpells',
  );
});
