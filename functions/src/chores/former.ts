import { LATE_TICK_DAYS } from '../../../domain/chores/limits';
import { DAY } from '../../../domain/days';
import {
  FormerInstances,
  type ChoreInstance,
} from '../../../domain/records/chores';
import type { Work } from '../core/work';

const MAX_VERSIONS = 50;

/** Call it before changing or removing an instance that a child may have ticked offline. */
export async function keepFormer(work: Work, instance: ChoreInstance) {
  const { id, childId } = instance;
  const { versions = [] } = (await work.get(FormerInstances, id)) ?? {};
  work.put(FormerInstances, {
    id,
    childId,
    versions: [...versions, { until: work.now, instance }].slice(-MAX_VERSIONS),
    purgeAt: work.now + (LATE_TICK_DAYS + 2) * DAY,
  });
}

/** The instance as it stood at `instant`, if it has been changed or removed since. */
export async function formerAt(work: Work, id: string, instant: number) {
  const former = await work.get(FormerInstances, id);
  return former?.versions.find(({ until }) => instant < until)?.instance;
}
