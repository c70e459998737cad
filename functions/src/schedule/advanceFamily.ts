import { MINUTE } from '../../../domain/days';
import { Schedules } from '../../../domain/records/system';
import { choreSteps } from '../chores';
import { describeFault } from '../core/faults';
import { Reader } from '../core/reader';
import { transact } from '../core/work';
import type { World } from '../core/world';
import { householdSteps } from '../household';
import { paydaySteps } from '../payday';
import { publishOffsets } from './offsets';

const STEPS = [
  publishOffsets,
  ...choreSteps,
  ...paydaySteps,
  ...householdSteps,
];

/** Does all that is due for one family, in order, and stores when it is next due. */
export async function advanceFamily(world: World, familyId: string) {
  const schedule = await new Reader(world, familyId).get(Schedules, familyId);
  if (!schedule || schedule.dueAt > world.now()) {
    return;
  }
  let dueAt = Infinity;
  for (const step of STEPS) {
    const stepDueAt = await step(world, familyId).catch(error => {
      const fault = describeFault(error);
      world.report('stepFailed', { familyId, step: step.name, fault });
      return world.now() + MINUTE;
    });
    dueAt = Math.min(dueAt, stepDueAt);
  }
  await transact(world, familyId, async work => {
    const latest = await work.get(Schedules, familyId);
    if (latest?.wakeId === schedule.wakeId) {
      work.put(Schedules, { ...latest, dueAt });
    }
  });
}
