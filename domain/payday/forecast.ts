import { sumBy, uniqBy } from 'es-toolkit';
import { valueOf } from '../chores/tally';
import { addDays, type Day } from '../days';
import type { ChoreInstance } from '../records/chores';
import type { FamilyFunds } from '../records/ledger';
import type { Payday } from '../records/payday';
import { topUpFor } from './funding';
import { paydayLines, totalOf, type Earnings } from './lines';
import { isComing } from './state';

/** The next payday's total if every chore that is waiting gets approved. */
export const expectedTotal = (weekEnding: Day, earnings: Earnings) =>
  sumBy(
    paydayLines(weekEnding, earnings),
    line => line.totalCents + valueOf(line.waiting),
  );

/** The top-up that pays the paydays already on their way, and then one of `nextCents`. */
export const shortfallBefore = (
  nextCents: number,
  open: Payday[],
  funds: FamilyFunds,
) => topUpFor(totalOf(open.filter(isComing)) + nextCents, funds);

/** An open job is offered to several children, and paid to one. */
const costBetween = (first: Day, last: Day, planned: ChoreInstance[]) =>
  valueOf(
    uniqBy(
      planned.filter(({ dueDate }) => dueDate >= first && dueDate <= last),
      ({ id, offered, choreId, dueDate }) =>
        offered ? `${choreId} ${dueDate}` : id,
    ),
  );

/** What the next payday, and each one after it, will cost if every planned chore gets done. */
export function comingCosts(
  { today, nextBuild }: { today: Day; nextBuild: Day },
  earnings: Earnings,
  planned: ChoreInstance[],
) {
  const toDo = planned.filter(({ status }) => status === 'open');
  const wednesday = addDays(nextBuild, -2);
  const fixedCents = sumBy(
    paydayLines(nextBuild, earnings),
    line => line.allowanceCents + line.interestCents,
  );
  return {
    nextCents:
      expectedTotal(nextBuild, earnings) + costBetween(today, wednesday, toDo),
    weeklyCents:
      fixedCents + costBetween(addDays(today, 1), addDays(today, 7), planned),
  };
}

/** How many paydays the family balance covers, or how short it is of the first. */
export function forecast(
  { nextCents, weeklyCents }: ReturnType<typeof comingCosts>,
  open: Payday[],
  funds: FamilyFunds,
) {
  const built = open.filter(isComing);
  const isBuilt = built.length > 0;
  const shortCents = shortfallBefore(isBuilt ? 0 : nextCents, open, funds);
  const left = funds.balanceCents - totalOf(built) - nextCents;
  const later = weeklyCents > 0 ? Math.floor(left / weeklyCents) : 0;
  const unbuilt = left < 0 ? 0 : Number(nextCents > 0) + later;
  return {
    shortCents,
    isBuilt,
    paydays: shortCents > 0 ? 0 : built.length + unbuilt,
  };
}
