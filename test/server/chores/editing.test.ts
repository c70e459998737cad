import { deleteChore, editChore, tick } from '../../../dev/driver/chores';
import {
  MAX_CHORES,
  MAX_CHORES_PER_CHILD,
} from '../../../domain/chores/limits';
import { newId } from '../../../domain/ids';
import { activeChores } from '../../../domain/queries/chores';
import { Chores } from '../../../domain/records/chores';
import { transact } from '../../../functions/src/core/work';
import { refusalOf } from '../../support/server';
import { at, household, jan } from './household';

test('a child who is taken off a chore has no open instance of it, and the other goes on', async () => {
  const { driver, family, children, assign, all } = await household([
    'Maya',
    'Ben',
  ]);
  const [maya, ben] = children;
  const chore = await assign();
  await driver.travelTo(at(12));
  await editChore(driver, family, chore, { childIds: [ben.id] });
  await driver.travelTo(at(13));
  const instances = await all();
  const theirs = ({ id }) => instances.filter(({ childId }) => childId === id);
  expect(theirs(maya)).toMatchObject([{ dueDate: jan(11), status: 'missed' }]);
  expect(theirs(ben)).toHaveLength(10);
});

test('new days apply from today, and invent no missed chore', async () => {
  const { driver, family, assign, all } = await household();
  const chore = await assign({ days: [5] });
  await driver.travelTo(at(13));
  await editChore(driver, family, chore, { days: [2, 3, 3] });
  expect((await all()).map(({ dueDate }) => dueDate)).toEqual(
    [13, 19, 20].map(jan),
  );
});

test('deleting a chore keeps what was ticked, until the tick is undone', async () => {
  const { driver, family, child, assign, all, undo } = await household();
  const chore = await assign();
  const done = await tick(driver, child, chore);
  await deleteChore(driver, family, chore);
  await deleteChore(driver, family, chore);
  expect(await all()).toEqual([done]);
  expect((await refusalOf(editChore(driver, family, chore, {}))).code).toBe(
    'notFound',
  );
  await undo(done);
  expect(await all()).toEqual([]);
});

test('a form that is sent twice makes one chore', async () => {
  const { assign, read } = await household();
  const details = {
    operationId: newId(),
    title: ' Štěpán’s   "big" pans ',
    valueCents: 0,
  };
  expect(await assign(details)).toBe(await assign(details));
  expect(await read().list(activeChores())).toMatchObject([
    { title: 'Štěpán’s "big" pans', valueCents: 0 },
  ]);
});

test('a bad chore is refused beside its field, and nothing is written', async () => {
  const { assign, read } = await household();
  for (const [details, code] of [
    [{ title: ' ' }, 'required'],
    [{ title: 'x'.repeat(61) }, 'tooLong'],
    [{ valueCents: 2001 }, 'amountRange'],
    [{ valueCents: -1 }, 'amountRange'],
    [{ icon: '../paw' }, 'badInput'],
    [{ days: [] }, 'choreNeedsDay'],
    [{ childIds: [] }, 'choreNeedsChild'],
    [{ childIds: ['stranger'] }, 'notFound'],
    [{ onceOn: jan(10) }, 'choreDatePassed'],
    [{ onceOn: '2027-02-30' }, 'badDay'],
    [{ dueTime: '24:30' }, 'badTime'],
  ]) {
    const [field] = Object.keys(details);
    expect(await refusalOf(assign(details))).toMatchObject({ code, field });
  }
  expect(await read().list(activeChores())).toEqual([]);
});

test('a child and a family each have a most chores, at which editing still works', async () => {
  const { driver, family, child, assign, read } = await household();
  const chore = await read().need(Chores, await assign({ valueCents: 2000 }));
  const copy = (count, childIds) =>
    transact(driver.world, family.familyId, async work => {
      for (let made = 0; made < count; made++) {
        work.add(Chores, { ...chore, id: newId(), childIds });
      }
    });
  await copy(MAX_CHORES_PER_CHILD - 1, [child.id]);
  expect(await refusalOf(assign())).toMatchObject({
    code: 'tooManyChoresForChild',
    params: { name: 'Maya', max: 50 },
  });
  await copy(MAX_CHORES - MAX_CHORES_PER_CHILD, ['sibling']);
  expect((await refusalOf(assign())).code).toBe('tooManyChores');
  await editChore(driver, family, chore.id, { title: 'Cat' });
  expect((await read().need(Chores, chore.id)).title).toBe('Cat');
});
