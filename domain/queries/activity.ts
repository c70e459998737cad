import type { Collection } from '../collections';
import { select, type Filter } from '../query';
import { Instances } from '../records/chores';
import { Transactions, type Transaction } from '../records/ledger';

export interface FeedScope {
  /** Null for the whole family, which only a parent may read. */
  childId: string | null;
  from?: number;
  before?: number;
  limit: number;
}

type Dated = { id: string; childId: string | null; createdAt: number | null };

function newestFirst<T extends Dated>(
  collection: Collection<T>,
  { childId, from = 0, before, limit }: FeedScope,
  where: Filter<keyof T & string>[],
) {
  return select(collection, {
    where: [
      ...where,
      ...(childId ? [['childId', '==', childId] as const] : []),
      // Even from zero, this leaves out the open chores, whose `createdAt` is null.
      ['createdAt', '>=', from],
      ...(before === undefined ? [] : [['createdAt', '<', before] as const]),
    ],
    orderBy: [
      ['createdAt', 'desc'],
      ['__name__', 'desc'],
    ],
    limit,
  });
}

/** Without `types`, transactions of every type. */
export const moneyEvents = (
  scope: FeedScope,
  types?: readonly Transaction['type'][],
) => newestFirst(Transactions, scope, types ? [['type', 'in', types]] : []);

export const choreEvents = (scope: FeedScope) =>
  newestFirst(Instances, scope, []);
