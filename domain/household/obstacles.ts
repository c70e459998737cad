import { standingOf } from '../card/standing';
import type { Stored } from '../collections';
import { sumCents } from '../money';
import { openCards, openHoldsOf } from '../queries/card';
import { pendingTopUps, pendingWithdrawals } from '../queries/funding';
import { unusedGiftCardsOf } from '../queries/giftCards';
import { holdingsOf } from '../queries/invest';
import {
  recordsAfter,
  unpaidChoresOf,
  unpaidSlipsOf,
} from '../queries/household';
import { areasOf } from '../queries/ledger';
import { bonusesOfPayday } from '../queries/payday';
import { openRequestsOf } from '../queries/requests';
import type { Query } from '../query';
import { Funds } from '../records/ledger';

type ObstacleKind =
  | 'requests'
  | 'chores'
  | 'chorePay'
  | 'bonuses'
  | 'paydays'
  | 'holdings'
  | 'orders'
  | 'card'
  | 'holds'
  | 'giftCards'
  | 'areas'
  | 'topUps'
  | 'owed'
  | 'balance'
  | 'refunds';

/** One thing that can stand in the way of a deletion. The server and the checklist share these. */
export interface Check {
  kind: ObstacleKind;
  /** Unset for the family's own. */
  childId?: string;
  query: Query;
  /** The money that a row ties up. */
  centsOf(row: Stored): number;
  isInTheWay(row: Stored): boolean;
}

const check = <T extends Stored>(
  kind: ObstacleKind,
  query: Query<T>,
  centsOf: (row: T) => number,
  isInTheWay = (row: T) => centsOf(row) > 0,
): Check => ({ kind, query, centsOf, isInTheWay });

/** In the order in which a parent best clears them: each can add to the balances at the end. */
export function childChecks(childId: string): Check[] {
  const chores = (kind: ObstacleKind, status: 'submitted' | 'approved') =>
    check(kind, unpaidChoresOf(childId, status), chore => chore.valueCents);
  const requests = (kind: ObstacleKind, status: 'pending' | 'approved') =>
    check(
      kind,
      openRequestsOf(childId),
      request => request.amountCents,
      request => request.status === status,
    );
  return [
    requests('requests', 'pending'),
    chores('chores', 'submitted'),
    chores('chorePay', 'approved'),
    check(
      'bonuses',
      bonusesOfPayday(null),
      bonus => bonus.amountCents,
      bonus => bonus.childId === childId,
    ),
    check('paydays', unpaidSlipsOf(childId), slip => slip.totalCents),
    check(
      'holdings',
      holdingsOf(childId),
      holding => holding.costCents,
      () => true,
    ),
    requests('orders', 'approved'),
    check(
      'card',
      openCards(),
      () => 0,
      card => card.childId === childId,
    ),
    check(
      'holds',
      openHoldsOf(childId),
      ({ events }) => standingOf(events).chargedCents,
    ),
    check('giftCards', unusedGiftCardsOf(childId), card => card.amountCents),
    check('areas', areasOf(childId), area => area.balanceCents),
  ].map(one => ({ ...one, childId }));
}

/** For the family itself. Each child's checks come before these. */
export const familyChecks = () => [
  check('topUps', pendingTopUps(), topUp => topUp.amountCents),
  check('owed', recordsAfter(Funds), funds => funds.owedCents),
  check('balance', recordsAfter(Funds), funds => funds.balanceCents),
  check('refunds', pendingWithdrawals(), refund => refund.amountCents),
];

/** What a check finds among its query's rows, or null if the way is clear. */
export function obstacleIn(
  { kind, childId, centsOf, isInTheWay }: Check,
  rows: Stored[],
) {
  const found = rows.filter(isInTheWay);
  return found.length === 0
    ? null
    : {
        kind,
        childId,
        count: found.length,
        amountCents: sumCents(found.map(centsOf)),
      };
}
export type Obstacle = NonNullable<ReturnType<typeof obstacleIn>>;
