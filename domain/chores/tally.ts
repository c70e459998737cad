import { daysOfWeek, weekEndingOf, type Day } from '../days';
import { sumCents } from '../money';
import type { Chore, ChoreInstance } from '../records/chores';
import { isDone, paydayOf } from './states';

export const valueOf = (instances: readonly { valueCents: number }[]) =>
  sumCents(instances.map(({ valueCents }) => valueCents));

/** What repeating chores pay in a week to a child who does every one of them. */
export const mostInWeek = (chores: readonly Chore[]) =>
  sumCents(
    chores.map(({ valueCents, days, sharing, childIds }) => {
      const takers = sharing === 'rotate' ? childIds.length : 1;
      return valueCents * Math.ceil(days.length / takers);
    }),
  );

export function dueInWeek<T extends ChoreInstance>(
  instances: readonly T[],
  friday: Day,
) {
  const days = daysOfWeek(friday);
  return instances.filter(one => !one.offered && days.includes(one.dueDate));
}

/** The Saturday-to-Friday week of `day`. */
export function weekTally(
  instances: readonly ChoreInstance[],
  day: Day,
  nextBuild: Day,
) {
  const friday = weekEndingOf(day);
  const due = dueInWeek(instances, friday);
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
