import { mapValues } from 'es-toolkit';
import { DAY } from './days';
import { cents, splitPay, ZERO, type ByArea, type Cents } from './money';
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

/** In each area, no more than the bonus put there, so other savings never make up for what was spent. */
export const remainsOf = (bonus: Bonus, balances: ByArea<number>) =>
  mapValues(bonus.parts, (part, kind) => cents(Math.min(part, balances[kind])));
