import {
  decide,
  deleteChore,
  editChore,
  tick,
} from '../../../dev/driver/chores';
import { MAX_REVISIONS } from '../../../domain/chores/limits';
import { waitingInstances } from '../../../domain/queries/chores';
import { refusalOf } from '../../support/server';
import { at, household, jan } from './household';

const codeOf = async call => (await refusalOf(call)).code;

test('five taps make one submitted instance, with its note tidied', async () => {
  const { assign, on, sendTick, read } = await household();
  const open = await on(await assign(), jan(11));
  for (let taps = 0; taps < 5; taps++) {
    await sendTick(open, at(11), '  Both\nbowls ');
  }
  expect(await read().list(waitingInstances())).toMatchObject([
    { id: open.id, revision: 1, note: 'Both bowls', createdAt: at(11) },
  ]);
});

test('a child can add a note and undo until a parent decides', async () => {
  const { driver, family, child, assign, on, sendTick, sendNote, undo } =
    await household();
  const chore = await assign();
  const open = await on(chore, jan(11));
  const first = await tick(driver, child, chore);
  await sendNote(first, 'Done early');
  expect((await on(chore, jan(11))).note).toBe('Done early');
  await undo(first);
  await undo(first);
  expect(await on(chore, jan(11))).toEqual({ ...open, revision: 2 });
  expect(await codeOf(sendTick(open))).toBe('choreChanged');

  const second = await tick(driver, child, chore);
  await undo(first);
  await decide(driver, family, [second], 'approved');
  expect(await refusalOf(undo(second))).toEqual({
    code: 'choreApproved',
    params: { name: 'Dana' },
  });
  expect(await codeOf(sendNote(second, 'Late'))).toBe('choreApproved');
});

test('a rejected chore can be redone on its day, and not after', async () => {
  const { driver, family, child, assign, on, sendTick } = await household();
  const chore = await assign();
  const open = await on(chore, jan(11));
  await decide(
    driver,
    family,
    [await tick(driver, child, chore)],
    'rejected',
    'No water',
  );
  await sendTick(open);
  expect(await on(chore, jan(11))).toMatchObject({
    status: 'rejected',
    reason: 'No water',
  });

  await driver.setClock(at(11, '18:00'));
  const redone = await tick(driver, child, chore);
  expect(redone).toMatchObject({
    status: 'submitted',
    reason: '',
    decidedBy: null,
    createdAt: at(11),
  });
  await decide(driver, family, [redone], 'rejected');
  await driver.travelTo(at(12));
  expect(await codeOf(sendTick(await on(chore, jan(11))))).toBe('choreDayOver');
});

test('nobody ticks a future day, the chore of a sibling, or without end', async () => {
  const { driver, children, assign, on, sendTick, all } = await household([
    'Maya',
    'Ben',
  ]);
  const [, ben] = children;
  const chore = await assign();
  const before = await all();
  const today = await on(chore, jan(11));
  const tomorrow = await on(chore, jan(12));
  expect(await codeOf(sendTick(tomorrow))).toBe('choreNotDue');
  expect(await codeOf(sendTick(tomorrow, at(12)))).toBe('choreNotDue');
  expect(await codeOf(sendTick({ ...today, childId: ben.id }))).toBe(
    'choreGone',
  );
  expect(await codeOf(sendTick(today, at(11), 'x'.repeat(201)))).toBe(
    'tooLong',
  );
  expect(
    await codeOf(sendTick({ ...today, revision: MAX_REVISIONS + 1 })),
  ).toBe('choreChangedTooOften');
  expect(
    await codeOf(decide(driver, { owner: ben.signIn }, [today], 'approved')),
  ).toBe('notAllowed');
  expect(await all()).toEqual(before);
});

describe('a tick made offline', () => {
  test('on the 12th at 20:00 and synced the next morning counts for the 12th', async () => {
    const { driver, assign, on, sendTick } = await household();
    const chore = await assign();
    const seen = await on(chore, jan(12));
    await driver.travelTo(at(13, '07:00'));
    expect((await on(chore, jan(12))).status).toBe('missed');
    await sendTick(seen, at(12, '20:00'));
    expect(await on(chore, jan(12))).toMatchObject({
      status: 'submitted',
      syncedLate: true,
    });
    expect((await on(chore, jan(13))).status).toBe('open');
  });

  test('counts seven days later, and not eight', async () => {
    const { driver, assign, on, sendTick } = await household();
    const chore = await assign();
    await driver.travelTo(at(19, '23:59'));
    await sendTick(await on(chore, jan(12)), at(12));
    expect((await on(chore, jan(12))).status).toBe('submitted');
    expect(await codeOf(sendTick(await on(chore, jan(11)), at(11)))).toBe(
      'tickTooOld',
    );
  });

  test.each([
    ['11:00', { title: 'Feed the cat', valueCents: 200 }],
    ['13:00', { title: 'Feed the fish', valueCents: 50 }],
  ])(
    'at %s keeps the terms of that time, through an edit at noon and a deletion',
    async (time, terms) => {
      const { driver, family, assign, on, sendTick, read } = await household();
      const chore = await assign({ valueCents: 200 });
      const seen = await on(chore, jan(11));
      await driver.setClock(at(11, '12:00'));
      await editChore(driver, family, chore, {
        title: 'Feed the fish',
        valueCents: 50,
      });
      await driver.setClock(at(11, '14:00'));
      await deleteChore(driver, family, chore);
      await driver.travelTo(at(18));
      expect(await codeOf(sendTick(seen, at(11, '15:00')))).toBe('choreGone');
      await sendTick(seen, at(11, time));
      expect(await read().list(waitingInstances())).toMatchObject([
        { ...terms, syncedLate: true },
      ]);
    },
  );

  test('and undone offline leaves the chore missed', async () => {
    const { driver, assign, on, sendTick, undo } = await household();
    const chore = await assign();
    const seen = await on(chore, jan(11));
    await driver.travelTo(at(12));
    await sendTick(seen, at(11));
    await undo({ ...seen, revision: 1 });
    expect((await on(chore, jan(11))).status).toBe('missed');
  });
});

describe('a trusted chore', () => {
  test('approves itself and can be undone, but a late tick waits for a parent', async () => {
    const { driver, child, assign, on, sendTick, undo } = await household();
    const chore = await assign({ trusted: true });
    const done = await tick(driver, child, chore);
    expect(done).toMatchObject({ status: 'approved', decidedBy: null });
    await undo(done);
    const reopened = await on(chore, jan(11));
    expect(reopened.status).toBe('open');
    await driver.travelTo(at(12));
    await sendTick(reopened, at(11, '20:00'));
    expect((await on(chore, jan(11))).status).toBe('submitted');
  });

  test('that a parent has rejected never approves itself again', async () => {
    const { driver, family, child, assign, undo } = await household();
    const chore = await assign({ trusted: true });
    await decide(
      driver,
      family,
      [await tick(driver, child, chore)],
      'rejected',
    );
    const redone = await tick(driver, child, chore);
    expect(redone.status).toBe('submitted');
    await undo(redone);
    expect((await tick(driver, child, chore)).status).toBe('submitted');
  });
});
