import { range } from 'es-toolkit';
import { startFamily } from '../../dev/driver/family';
import { DAY, MINUTE } from '../../domain/days';
import { Jobs, Outbox, Schedules } from '../../domain/records/system';
import { transact } from '../../functions/src/core/work';
import { carryOutNew } from '../../functions/src/outbox/carryOut';
import { LEASE } from '../../functions/src/outbox/task';
import { fanOut, JOB_LEASE } from '../../functions/src/schedule/sweep';
import { wake } from '../../functions/src/schedule/wake';
import { textNumber } from '../../functions/src/texts/send';
import { newDriver } from '../support/server';

const stored = async ({ db }, { name }) =>
  (await db.collection(name).get()).docs.map(doc => doc.data());

test('families that fall due together are all handed out, and again only when their job is lost', async () => {
  const driver = newDriver();
  const { world } = driver;
  const due = range(5).map(String);
  await transact(world, '', async work => {
    for (const [shard, id] of [...due, 'later'].entries()) {
      const dueAt = work.now + (id === 'later' ? 1 : 0);
      work.put(Schedules, { id, shard, dueAt, wakeId: id });
    }
  });
  async function handedOutAfter(wait) {
    await driver.setClock(world.now() + wait);
    await fanOut(world, 'schedules', 2);
    return (await stored(world, Jobs)).flatMap(({ ids }) => ids).sort();
  }

  expect(await handedOutAfter(0)).toEqual(due);
  expect(await handedOutAfter(JOB_LEASE - 1)).toEqual([...due, 'later']);
  expect(await handedOutAfter(1)).toEqual([...due, ...due, 'later'].sort());
});

test('a family whose steps fail is tried again in a minute, gains no record, and delays no other', async () => {
  const driver = newDriver();
  const { world } = driver;
  const { familyId } = await startFamily(driver);
  await transact(world, 'gone', async work => wake(work));
  await driver.travelTo(world.now() + DAY);
  const waitOf = async id =>
    (await driver.read(id).need(Schedules, id)).dueAt - world.now();

  expect(await waitOf('gone')).toBe(MINUTE);
  expect(await waitOf(familyId)).toBeGreaterThan(MINUTE);
  expect(await world.db.doc('families/gone').listCollections()).toEqual([]);
  expect(driver.reports[0]).toMatchObject({
    event: 'stepFailed',
    details: { familyId: 'gone' },
  });
});

describe('an outbox entry', () => {
  async function queuedText() {
    const driver = newDriver();
    const { world } = driver;
    await transact(world, '', async work =>
      textNumber(work, '+16465550100', 'Hello'),
    );
    const [entry] = await stored(world, Outbox);
    return {
      driver,
      world,
      entry,
      send: jest.spyOn(world.gateways.sms, 'send'),
    };
  }

  it('is not run again by a trigger that comes after the sweep', async () => {
    const { driver, world, entry, send } = await queuedText();
    await driver.setClock(world.now() + LEASE);
    await driver.sweep();
    await carryOutNew(world, entry);

    expect(send).toHaveBeenCalledTimes(1);
  });

  it('stays gone if it is removed during a try that fails', async () => {
    const { world, entry, send } = await queuedText();
    send.mockImplementation(async () => {
      await transact(world, '', async work => work.remove(Outbox, entry.id));
      throw new Error('The provider is down');
    });
    await carryOutNew(world, entry);

    expect(await stored(world, Outbox)).toEqual([]);
  });
});
