import { tick } from '../../../dev/driver/chores';
import { instancesOf } from '../../../domain/chores/charts';
import { eachDay } from '../../../domain/days';
import { activeChores } from '../../../domain/queries/chores';
import { advanceChores } from '../../../functions/src/chores/steps';
import { newDriver } from '../../support/server';
import { at, household, jan } from './household';

const dates = instances => instances.map(({ dueDate }) => dueDate);

test('a daily chore has one instance a day for a week ahead, however often the scheduler runs', async () => {
  const { driver, family, assign, all } = await household();
  await assign();
  expect(dates(await all())).toEqual(eachDay(jan(11), jan(18)));
  await driver.travelTo(at(12, '00:00'));
  const once = await all();
  expect(dates(once)).toEqual(eachDay(jan(11), jan(19)));
  await advanceChores(driver.world, family.familyId);
  expect(await all()).toEqual(once);
});

test('a Monday chore ticked at 20:30, when it is Tuesday in UTC, counts for Monday', async () => {
  const { driver, child, assign, all } = await household();
  const chore = await assign({ days: [1] });
  await driver.travelTo('2027-01-12T01:30:00Z');
  await tick(driver, child, chore);
  expect(await all()).toMatchObject([
    { dueDate: jan(11), status: 'submitted', syncedLate: false },
    { dueDate: jan(18), status: 'open' },
  ]);
});

test('on the 25-hour day a chore is open at 23:30, and is missed once at midnight', async () => {
  const driver = newDriver();
  await driver.setClock('2027-11-07T15:00:00Z');
  const { assign, on } = await household(['Maya'], driver);
  const chore = await assign();
  await driver.travelTo('2027-11-08T04:30:00Z');
  expect((await on(chore, '2027-11-07')).status).toBe('open');
  await driver.travelTo('2027-11-08T05:00:00Z');
  await driver.travelTo('2027-11-09T05:00:00Z');
  expect(await on(chore, '2027-11-07')).toMatchObject({
    status: 'missed',
    createdAt: Date.parse('2027-11-08T05:00:00Z'),
  });
});

test('after a 12-day outage no day is skipped, and the charts match the instances', async () => {
  const { driver, assign, all, charts } = await household();
  await assign();
  await driver.travelTo(at(23));
  const instances = await all();
  const withStatus = wanted =>
    dates(instances.filter(({ status }) => status === wanted));
  expect(withStatus('missed')).toEqual(eachDay(jan(11), jan(22)));
  expect(withStatus('open')).toEqual(eachDay(jan(23), jan(30)));
  expect(new Set(instancesOf(await charts()))).toEqual(
    new Set(instances.filter(({ dueDate }) => dueDate >= jan(16))),
  );
  expect(driver.reports).toEqual([]);
});

test('a one-off job is due on its date alone, and then leaves the list', async () => {
  const { driver, assign, all, read } = await household();
  await assign({ onceOn: jan(20) });
  expect(await all()).toEqual([]);
  await driver.travelTo(at(20));
  expect(await all()).toMatchObject([{ dueDate: jan(20), status: 'open' }]);
  expect(await read().list(activeChores())).toHaveLength(1);
  await driver.travelTo(at(21));
  expect(await all()).toMatchObject([{ status: 'missed' }]);
  expect(await read().list(activeChores())).toEqual([]);
});

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
  'a move to %s just after midnight skips and repeats no day',
  async timezone => {
    const { driver, family, child, assign, all } = await household();
    const chore = await assign();
    await driver.travelTo(at(12, '00:30'));
    await driver.call(family.owner, 'updateSettings', { timezone });
    await driver.sweep();
    await tick(driver, child, chore);
    await driver.travelTo(at(13, '12:00'));
    const instances = await all();
    expect(dates(instances)).toEqual(
      eachDay(jan(11), instances.at(-1).dueDate),
    );
    expect(instances[1].status).toBe('submitted');
    expect(instances.filter(({ status }) => status === 'open')).toHaveLength(8);
  },
);
