import { sample } from 'es-toolkit';
import { newId } from '../../../domain/ids';
import { Schedules, SHARDS } from '../../../domain/records/system';
import type { Work } from '../core/work';

/** Makes the family due now. Call it after a change that may bring something forward. */
export function wake(work: Work) {
  work.put(Schedules, {
    id: work.familyId,
    dueAt: work.now,
    shard: sample(SHARDS),
    wakeId: newId(),
  });
}
