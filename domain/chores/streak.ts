import type { Day } from '../days';
import type { ChoreInstance } from '../records/chores';
import { isDone } from './states';

export interface ChoreHistory {
  instances: readonly ChoreInstance[];
  awayDays: readonly Day[];
  /** The streak before the first of `instances`. */
  streakBefore: number;
}

/**
 * Scheduled days in a row on which every chore was done. A day without chores, a day away and
 * an unfinished today neither count nor break it.
 */
export function streakOn(
  today: Day,
  { instances, awayDays, streakBefore }: ChoreHistory,
): number {
  const due = instances.filter(one => !one.offered && one.dueDate <= today);
  const unfinished = new Set(
    due.filter(one => !isDone(one)).map(one => one.dueDate),
  );
  const days = [...new Set(due.map(one => one.dueDate))].sort();
  return days.reduce((streak, day) => {
    if (!unfinished.has(day)) {
      return streak + 1;
    }
    return day === today || awayDays.includes(day) ? streak : 0;
  }, streakBefore);
}
