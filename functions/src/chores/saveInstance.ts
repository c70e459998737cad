import { weekEndingOf } from '../../../domain/days';
import {
  chartId,
  Charts,
  Instances,
  type ChoreInstance,
} from '../../../domain/records/chores';
import type { Work } from '../core/work';

function setCell(
  work: Work,
  { id, childId, dueDate }: ChoreInstance,
  cell: ChoreInstance | null,
) {
  work.merge(Charts, {
    id: chartId(childId, dueDate),
    childId,
    weekEnding: weekEndingOf(dueDate),
    cells: { [id]: cell },
  });
}

/** Every write of an instance goes through here, which keeps its week's chart the same. */
export function saveInstance(work: Work, instance: ChoreInstance) {
  setCell(work, instance, instance);
  return work.put(Instances, instance);
}

export function removeInstance(work: Work, instance: ChoreInstance) {
  setCell(work, instance, null);
  work.remove(Instances, instance.id);
}
