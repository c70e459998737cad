import {
  claimJob,
  editChore,
  markAway,
  tick,
} from '../../../dev/driver/chores';
import { refusalOf } from '../../support/server';
import { at, household, jan } from './household';

/** The initials of whoever has the chore, a word for each day. */
async function rota({ children, all }) {
  const days = {};
  for (const { dueDate, childId } of await all()) {
    const initial = 'ABC'[children.findIndex(({ id }) => id === childId)];
    days[dueDate] = [...(days[dueDate] ?? ''), initial].sort().join('');
  }
  return Object.values(days).join(' ');
}

test('turns go round, through an edit, a missed day and the days planned later', async () => {
  const home = await household(['Ann', 'Ben', 'Cy']);
  const { driver, family } = home;
  const chore = await home.assign({ sharing: 'rotate' });
  expect(await rota(home)).toBe('A B C A B C A B');
  await driver.travelTo(at(12));
  await editChore(driver, family, chore, { valueCents: 75 });
  await driver.travelTo(at(13));
  expect(await rota(home)).toBe('A B C A B C A B C A');
});

test('a weekly chore changes hands each week', async () => {
  const home = await household(['Ann', 'Ben']);
  await home.assign({ sharing: 'rotate', days: [1] });
  await home.driver.travelTo(at(26));
  expect(await rota(home)).toBe('A B A B');
});

test('turns skip a child who is away, and a turn that is done is not given again', async () => {
  const home = await household(['Ann', 'Ben']);
  const { driver, family, child } = home;
  await tick(driver, child, await home.assign({ sharing: 'rotate' }));
  await markAway(driver, family, jan(11), {
    childId: child.id,
    lastDay: jan(13),
  });
  expect(await rota(home)).toBe('A B B A B A B A');
});

test('an open job goes to the first who claims it, and can be given back', async () => {
  const home = await household(['Ann', 'Ben']);
  const {
    driver,
    family,
    children: [ann, ben],
    on,
  } = home;
  const job = await home.assign({ sharing: 'claim', days: [1] });
  const offer = await on(job, jan(11));
  expect((await refusalOf(home.sendTick(offer))).code).toBe('jobNotClaimed');
  await claimJob(driver, ben, job);
  await claimJob(driver, ben, job);
  await editChore(driver, family, job, { valueCents: 300 });
  expect(await rota(home)).toBe('B AB');
  const claim = ({ id }) =>
    driver.call(ann.signIn, 'claimJob', { childId: ann.id, instanceId: id });
  expect(await refusalOf(claim(offer))).toEqual({ code: 'jobGone' });
  expect(await refusalOf(claim(await on(job, jan(18))))).toEqual({
    code: 'choreNotDue',
  });

  await claimJob(driver, ben, job, false);
  expect(await rota(home)).toBe('AB AB');
  await claimJob(driver, ann, job);
  expect(await tick(driver, ann, job)).toMatchObject({
    status: 'submitted',
    valueCents: 300,
    syncedLate: false,
  });
  expect((await refusalOf(claimJob(driver, ann, job, false))).code).toBe(
    'choreChanged',
  );
  expect(await rota(home)).toBe('A AB');
});

test('of two claims at once, one wins', async () => {
  const { driver, children, assign, all } = await household(['Ann', 'Ben']);
  const job = await assign({ sharing: 'claim', onceOn: jan(11) });
  const claims = await Promise.allSettled(
    children.map(child => claimJob(driver, child, job)),
  );
  const winners = children.filter(
    (_, index) => claims[index].status === 'fulfilled',
  );
  expect(winners).toHaveLength(1);
  expect(await all()).toMatchObject([
    { childId: winners[0].id, claimed: true },
  ]);
});

test('a job that nobody claims is not missed, and a regular chore cannot be given back', async () => {
  const { driver, child, assign, all } = await household();
  await assign({ sharing: 'claim', onceOn: jan(11) });
  const regular = await assign({ onceOn: jan(11) });
  expect((await refusalOf(claimJob(driver, child, regular, false))).code).toBe(
    'choreChanged',
  );
  await driver.travelTo(at(12));
  expect(await all()).toMatchObject([{ choreId: regular, status: 'missed' }]);
});

test('nothing that a child can read about chores names a sibling', async () => {
  const {
    driver,
    family,
    children: [ann, ben],
    assign,
    all,
    charts,
  } = await household(['Ann', 'Benedict']);
  await assign({ sharing: 'rotate' });
  const job = await assign({ sharing: 'claim' });
  await claimJob(driver, ben, job);
  await tick(driver, ben, job);
  await markAway(driver, family, jan(12), { childId: ben.id });
  const hers = (await all()).filter(({ childId }) => childId === ann.id);
  const readable = JSON.stringify([hers, await charts(ann)]);
  expect(readable).toContain(job);
  expect(readable).not.toMatch(new RegExp(`${ben.id}|Benedict`));
});
