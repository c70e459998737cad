import { HOUR, MINUTE } from '../../../domain/days';
import { Outbox, type OutboxEntry } from '../../../domain/records/system';
import { describeFault } from '../core/faults';
import { NO_FAMILY } from '../core/reader';
import { transact } from '../core/work';
import type { World } from '../core/world';
import { tasks } from '../features';
import { LEASE } from './task';

/** Runs the entry's task, and gives what changes on the entry if it has to run again. */
async function attempt(world: World, entry: OutboxEntry) {
  const { id: entryId, kind, familyId } = entry;
  const task = tasks.find(candidate => candidate.kind === kind);
  try {
    if (!task) {
      throw new Error('Unknown task');
    }
    const next = await task.run(
      { world, familyId, entryId },
      entry.payload as never,
    );
    return next ? { dueAt: next.againAt, failures: 0 } : undefined;
  } catch (error) {
    const failures = entry.failures + 1;
    const fault = describeFault(error);
    world.report('taskFailed', { kind, familyId, entryId, failures, fault });
    const wait = Math.min(MINUTE * 2 ** entry.failures, HOUR);
    return failures < (task?.maxFailures ?? Infinity)
      ? { dueAt: world.now() + wait, failures }
      : undefined;
  }
}

async function carryOut(world: World, entry: OutboxEntry) {
  const again = await attempt(world, entry);
  await transact(world, NO_FAMILY, async work => {
    // An entry that went meanwhile, as with its family, must not come back.
    if (again && (await work.get(Outbox, entry.id))) {
      work.put(Outbox, { ...entry, ...again, atOnce: false });
    } else {
      work.remove(Outbox, entry.id);
    }
  });
}

/** A new entry starts out leased to its trigger. Once that has run out, a sweep may have taken it. */
export async function carryOutNew(world: World, entry: OutboxEntry) {
  if (entry.atOnce) {
    await (entry.dueAt > world.now()
      ? carryOut(world, entry)
      : carryOutDue(world, entry.id));
  }
}

/** Takes the entry's lease first, so that two sweeps do not both send a text. */
export async function carryOutDue(world: World, entryId: string) {
  const leased = await transact(world, NO_FAMILY, async work => {
    const entry = await work.get(Outbox, entryId);
    return entry && entry.dueAt <= work.now
      ? work.put(Outbox, { ...entry, dueAt: work.now + LEASE })
      : undefined;
  });
  if (leased) {
    await carryOut(world, leased);
  }
}
