import { clamp, mean, range, sortBy } from 'es-toolkit';
import * as z from 'zod';
import { amountField, textField, typedAmount } from './fields';
import { growthOfSave } from './payday/interest';
import type { Child } from './records/family';
import type { Goal } from './records/goals';

// A child writes goals directly, so firestore.rules holds the same limits.
export const MAX_GOALS = 6;
export const MAX_GOAL_NAME = 40;
export const MIN_GOAL_CENTS = 100;
export const MAX_GOAL_CENTS = 1_000_000;

export const goalForm = z.object({
  name: textField(MAX_GOAL_NAME),
  targetCents: typedAmount(amountField(MIN_GOAL_CENTS, MAX_GOAL_CENTS)),
  icon: z.string(),
});

/** Rules cannot count documents, so a child's goals have a fixed set of ids. */
export const goalIdsOf = (childId: string) =>
  range(1, MAX_GOALS + 1).map(slot => `${childId}_${slot}`);

const ranksOf = (goals: readonly Goal[]) => goals.map(({ rank }) => rank);

/** The id and rank of one more goal, last in line, unless the child has all that they may. */
export function placeForGoal(childId: string, goals: readonly Goal[]) {
  const id = goalIdsOf(childId).find(free =>
    goals.every(goal => goal.id !== free),
  );
  return id ? { id, rank: Math.max(0, ...ranksOf(goals)) + 1 } : undefined;
}

export const rankAheadOf = (goals: readonly Goal[]) =>
  Math.min(...ranksOf(goals)) - 1;

export interface GoalProgress {
  goal: Goal;
  savedCents: number;
  /** What Save must hold to cover this goal and those ahead of it. */
  neededCents: number;
  reached: boolean;
}

/** Save fills the goals one after another, so no dollar counts toward two. */
export function goalProgress(
  goals: readonly Goal[],
  saveCents: number,
): GoalProgress[] {
  let neededCents = 0;
  return sortBy(goals, ['rank', 'id']).map(goal => {
    const savedCents = clamp(saveCents - neededCents, 0, goal.targetCents);
    neededCents += goal.targetCents;
    return { goal, savedCents, neededCents, reached: saveCents >= neededCents };
  });
}

/** How many of the latest pay slips say what a child's chores usually bring. */
export const USUAL_PAY_SLIPS = 4;
/** Two years. */
const MAX_PAYDAYS_AHEAD = 104;

/** A week's allowance and chore pay. Bonuses are left out, since nobody can count on one. */
export const usualPay = (child: Child, choreWeeks: readonly number[]) =>
  child.allowanceCents + Math.floor(mean(choreWeeks) || 0);

/** The paydays until Save holds `neededCents`, or undefined if that is too far off to say. */
export function paydaysUntil(
  neededCents: number,
  child: Child,
  now: { saveCents: number; payCents: number },
) {
  const paydays = growthOfSave(child, now, MAX_PAYDAYS_AHEAD).findIndex(
    ({ saveCents }) => saveCents >= neededCents,
  );
  return paydays < 0 ? undefined : paydays;
}
