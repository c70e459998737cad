import { t } from 'i18next';
import { formatShares, ONE_SHARE } from '../../../domain/shares';

/** "0.25 of a share", "1 share" or "2.5 shares" */
export function sharesInWords(count: number) {
  if (count === ONE_SHARE) {
    return t('spend.invest.oneShare');
  }
  return t(
    count < ONE_SHARE ? 'spend.invest.fraction' : 'spend.invest.shares',
    { shares: formatShares(count) },
  );
}

const UP = { way: 'up', icon: 'trending-up', tone: 'emerald' } as const;
const DOWN = { way: 'down', icon: 'trending-down', tone: 'red' } as const;
const LEVEL = {
  way: 'level',
  icon: 'trending-neutral',
  tone: 'neutral',
} as const;

/** Which way an amount went, how far, and how that looks. */
export function trendOf(fromCents: number, toCents: number) {
  const moved = toCents > fromCents ? UP : DOWN;
  const changeCents = Math.abs(toCents - fromCents);
  return { ...(changeCents === 0 ? LEVEL : moved), changeCents };
}
