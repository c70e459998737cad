import { weekEndingOf, type Day } from '../days';
import { sumCents } from '../money';
import type { ChoreInstance } from '../records/chores';
import { isDone, paydayOf } from './states';

export const valueOf = (instances: readonly ChoreInstance[]) =>
  sumCents(instances.map(({ valueCents }) => valueCents));

/** The Saturday-to-Friday week of `day`. */
export function weekTally(
  instances: readonly ChoreInstance[],
  day: Day,
  nextBuild: Day,
) {
  const friday = weekEndingOf(day);
  const due = instances.filter(
    ({ dueDate, offered }) => !offered && weekEndingOf(dueDate) === friday,
  );
  const approved = due.filter(({ status }) => status === 'approved');
  return {
    done: due.filter(isDone).length,
    total: due.length,
    earnedCents: valueOf(approved),
    /** The part of `earnedCents` that came too late for this week's payday. */
    laterCents: valueOf(
      approved.filter(one => paydayOf(one, nextBuild) > friday),
    ),
    /** Ticked, and waiting for a parent. */
    waitingCents: valueOf(due.filter(({ status }) => status === 'submitted')),
  };
}
