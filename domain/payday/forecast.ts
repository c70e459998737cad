import { sumBy } from 'es-toolkit';
import type { Day } from '../days';
import type { FamilyFunds } from '../records/ledger';
import type { Payday } from '../records/payday';
import { topUpFor } from './funding';
import { paydayLines, totalOf, type Earnings } from './lines';
import { isComing } from './state';

/** The next payday's total if every chore that is waiting gets approved. */
export const expectedTotal = (weekEnding: Day, earnings: Earnings) =>
  sumBy(
    paydayLines(weekEnding, earnings),
    line => line.totalCents + sumBy(line.waiting, chore => chore.valueCents),
  );

/** The top-up that pays the paydays already on their way, and then one of `nextCents`. */
export const shortfallBefore = (
  nextCents: number,
  open: Payday[],
  funds: FamilyFunds,
) => topUpFor(totalOf(open.filter(isComing)) + nextCents, funds);

export interface Outlook {
  funds: FamilyFunds;
  open: Payday[];
  /** The next payday to be built, so far. */
  nextCents: number;
  /** A week in which every chore gets done. */
  fullWeekCents: number;
}

export type Forecast =
  | { kind: 'short'; shortCents: number; alreadyBuilt: boolean }
  | { kind: 'covers'; paydays: number }
  | { kind: 'nothingToPay' };

/** How far the family balance reaches. */
export function forecast({
  funds,
  open,
  nextCents,
  fullWeekCents,
}: Outlook): Forecast {
  const coming = open.filter(isComing);
  const alreadyBuilt = coming.length > 0;
  const shortCents = shortfallBefore(alreadyBuilt ? 0 : nextCents, open, funds);
  if (shortCents > 0) {
    return { kind: 'short', shortCents, alreadyBuilt };
  }
  const firstWeek = Math.max(nextCents, fullWeekCents);
  if (firstWeek === 0 && !alreadyBuilt) {
    return { kind: 'nothingToPay' };
  }
  const left = funds.balanceCents - totalOf(coming) - firstWeek;
  const laterWeeks = fullWeekCents > 0 ? Math.floor(left / fullWeekCents) : 0;
  const unbuilt = left >= 0 && firstWeek > 0 ? 1 + laterWeeks : 0;
  return { kind: 'covers', paydays: coming.length + unbuilt };
}
