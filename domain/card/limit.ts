import type { Day } from '../days';
import { cents, ZERO } from '../money';
import type { DeclineReason, SpendCard } from '../records/card';

/** A move to a zone where it is still yesterday does not start the limit afresh. */
export const limitDay = ({ spentDay }: SpendCard, today: Day): Day =>
  spentDay > today ? spentDay : today;

export const spentToday = (card: SpendCard, today: Day) =>
  card.spentDay >= today ? card.spentCents : ZERO;

export const leftToday = (card: SpendCard, today: Day) =>
  cents(Math.max(0, card.dailyLimitCents - spentToday(card, today)));

/** A change to a purchase counts toward the day on which it was made, and no later one. */
export const countSpending = (
  card: SpendCard,
  day: Day,
  change: number,
): SpendCard =>
  day < card.spentDay
    ? card
    : {
        ...card,
        spentDay: day,
        spentCents: cents(spentToday(card, day) + change),
      };

const UNUSABLE = {
  ordered: 'cardNotActive',
  frozen: 'cardFrozen',
  closed: 'cardClosed',
} as const;

/** Why the card cannot pay this amount now, or null if it can. */
export function declineReason(
  card: SpendCard,
  amountCents: number,
  { today, spendCents }: { today: Day; spendCents: number },
): DeclineReason | null {
  if (card.status !== 'active') {
    return UNUSABLE[card.status];
  }
  if (amountCents > spendCents) {
    return 'cardSpendShort';
  }
  return amountCents > leftToday(card, today) ? 'cardOverLimit' : null;
}
