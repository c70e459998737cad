import { assignChore, tick } from '../../../dev/driver/chores';
import { addChild } from '../../../dev/driver/family';
import { fund, payBonus } from '../../../dev/driver/money';
import { feedQueries } from '../../../domain/activity/filter';
import { interleave, pageAfter } from '../../../domain/activity/paging';
import { Families } from '../../../domain/records/family';
import { postDividends } from '../../support/feed';
import { newHousehold } from './household';

async function queriesFor({ family, read }, filter) {
  const { utcOffsets } = await read().need(Families, family.familyId);
  return feedQueries(
    { childId: null, topic: 'everything', ...filter },
    utcOffsets,
  );
}

test('35 events with one timestamp come in pages of 30 and 5, all different', async () => {
  const household = await newHousehold();
  const { driver, family, child, read } = household;
  await postDividends(driver, family, child.id, 35);
  const [query] = await queriesFor(household);

  const first = await read().list(query);
  const second = await read().list(pageAfter(query, first.at(-1)));

  expect([first.length, second.length]).toEqual([30, 5]);
  expect(new Set([...first, ...second].map(({ id }) => id)).size).toBe(35);
});

test("the queries filter by child, by type, and by day in the family's zone", async () => {
  const household = await newHousehold();
  const { driver, family, child: maya, read } = household;
  const ben = await addChild(driver, family, { displayName: 'Ben' });
  const choreId = await assignChore(driver, family, [maya.id]);
  await fund(driver, family, 1000);
  await driver.setClock('2027-01-11T20:00:00Z');
  await tick(driver, maya, choreId);
  await driver.setClock('2027-01-12T04:59:59.999Z');
  await payBonus(driver, family, ben.id, 100, { message: 'Late on Monday' });
  await driver.setClock('2027-01-12T05:00:00Z');
  await payBonus(driver, family, maya.id, 100, { message: 'Tuesday' });

  async function shown(filter) {
    const queries = (await queriesFor(household, filter)).filter(Boolean);
    const pages = await Promise.all(queries.map(query => read().list(query)));
    const { rows } = interleave(
      pages.map(page => ({ rows: page, complete: true })),
      30,
    );
    return rows.map(row => row.title ?? (row.memo || row.type));
  }

  expect(await shown()).toEqual([
    'Tuesday',
    'Late on Monday',
    'Feed the cat',
    'fund',
  ]);
  expect(await shown({ childId: maya.id })).toEqual([
    'Tuesday',
    'Feed the cat',
  ]);
  expect(await shown({ topic: 'chores' })).toEqual(['Feed the cat']);
  expect(await shown({ topic: 'bonuses', childId: ben.id })).toEqual([
    'Late on Monday',
  ]);
  expect(await shown({ topic: 'money', lastDay: '2027-01-11' })).toEqual([
    'Late on Monday',
    'fund',
  ]);
  expect(await shown({ firstDay: '2027-01-12' })).toEqual(['Tuesday']);
});
