import { weekEndingOf, type Day } from '../../../domain/days';
import {
  chartId,
  Charts,
  Instances,
  type Chart,
  type ChoreInstance,
} from '../../../domain/records/chores';
import type { Work } from '../core/work';

export function mergeChart(
  work: Work,
  childId: string,
  day: Day,
  parts: Pick<Chart, 'cells' | 'away' | 'streakBefore'>,
) {
  work.merge(Charts, {
    id: chartId(childId, day),
    childId,
    weekEnding: weekEndingOf(day),
    ...parts,
  });
}

const setCell = (
  work: Work,
  { id, childId, dueDate }: ChoreInstance,
  cell: ChoreInstance | null,
) => mergeChart(work, childId, dueDate, { cells: { [id]: cell } });

/** Every write of an instance goes through here, which keeps its week's chart the same. */
export function saveInstance(work: Work, instance: ChoreInstance) {
  setCell(work, instance, instance);
  return work.put(Instances, instance);
}

export function removeInstance(work: Work, instance: ChoreInstance) {
  setCell(work, instance, null);
  work.remove(Instances, instance.id);
}
