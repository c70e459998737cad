import { mapValues } from 'es-toolkit';
import type { ByArea } from './money';

export const JAR_COINS = 16;

/**
 * How many coins to draw in each jar. A coin is a dollar until the fullest jar would overflow, and
 * then is worth more in every jar alike. A jar with any money in it is never drawn empty.
 */
export function coinsFor(balances: ByArea<number>): ByArea<number> {
  const fullest = Math.max(...Object.values(balances));
  const coinCents = 100 * Math.max(1, Math.ceil(fullest / 100 / JAR_COINS));
  return mapValues(balances, balance =>
    Math.max(Math.floor(balance / coinCents), Math.sign(balance)),
  );
}
