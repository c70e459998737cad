import { mapValues } from 'es-toolkit';
import { DAY } from './days';
import {
  cents,
  splitPay,
  sumCents,
  ZERO,
  type ByArea,
  type Cents,
} from './money';
import { splitOf, type Child } from './records/family';
import type { Bonus } from './records/money';

export const TAKE_BACK_DAYS = 7;

export const bonusParts = (
  amountCents: Cents,
  mode: Bonus['mode'],
  child: Child,
): ByArea<Cents> =>
  mode === 'spend'
    ? { save: ZERO, share: ZERO, spend: amountCents }
    : splitPay(amountCents, splitOf(child));

/** A bonus that has not been paid yet can be called off however old it is. */
export const canTakeBack = ({ status, createdAt }: Bonus, now: number) =>
  status === 'queued' ||
  (status === 'paid' && now <= createdAt + TAKE_BACK_DAYS * DAY);

function obstacleTo(bonus: Bonus, remainingCents: number, now: number) {
  if (!canTakeBack(bonus, now)) {
    return bonus.status === 'takenBack' ? 'bonusTakenBack' : 'bonusTooOld';
  }
  // A built payday pays exactly what its text quoted.
  if (bonus.status === 'queued' && bonus.paydayId) {
    return 'bonusInPayday';
  }
  return remainingCents === 0 ? 'bonusSpent' : undefined;
}

/** It takes from each area no more than the bonus put there, so no area makes up for another. */
export function planTakeBack(
  bonus: Bonus,
  balances: ByArea<number>,
  now: number,
) {
  const parts = mapValues(bonus.parts, (part, kind) =>
    bonus.status === 'queued' ? part : cents(Math.min(part, balances[kind])),
  );
  const amountCents = sumCents(Object.values(parts));
  return {
    parts,
    amountCents,
    obstacle: obstacleTo(bonus, amountCents, now),
  } as const;
}
