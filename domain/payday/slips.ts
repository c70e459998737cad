import { daysBetween, weekEndingOf, type Day } from '../days';
import type { PaydayLine } from '../records/payday';

/** A child's next payday: one that is built and not yet paid, or else the next to be built. */
export function countdown(
  today: Day,
  nextBuild: Day,
  slips: readonly PaydayLine[],
) {
  const thisFriday = weekEndingOf(today);
  const built = slips.find(
    slip => slip.paydayId === thisFriday && slip.paidAt === null,
  );
  // After a spell offline, the cached `nextBuild` may be in the past.
  const friday = built || nextBuild < thisFriday ? thisFriday : nextBuild;
  return { friday, days: daysBetween(today, friday), built };
}

export const isUnopened = ({ paidAt, openedAt }: PaydayLine) =>
  paidAt !== null && openedAt === null;

/** Whether rounding down Save and Share gave Spend more than its percentage. */
export const hasSpareCents = ({ parts, split, totalCents }: PaydayLine) =>
  parts.spend * 100 > totalCents * split.spend;
