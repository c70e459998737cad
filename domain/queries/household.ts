import type { Collection, Stored } from '../collections';
import { select } from '../query';
import { Instances } from '../records/chores';
import { Transactions } from '../records/ledger';
import { PaydayLines } from '../records/payday';
import { Outbox } from '../records/system';

/** The most records that one step of an export, an erasure or an audit takes from a collection. */
export const BATCH = 400;

const MAX_OVERDUE = 100;

export const recordsAfter = <T extends Stored>(
  collection: Collection<T>,
  id?: string,
) =>
  select(collection, {
    orderBy: [['__name__', 'asc']],
    startAfter: id ? [id] : undefined,
    limit: BATCH,
  });

export const childRecordsAfter = <T extends Stored>(
  collection: Collection<T>,
  childId: string,
  id?: string,
) => ({
  ...recordsAfter(collection, id),
  where: [['childId', '==', childId]] as const,
});

/** Oldest first. A chore that is still open has no time, and is left out. */
export const historyAfter = <T extends Stored & { createdAt: number | null }>(
  collection: Collection<T>,
  cursor?: readonly [number, string],
) =>
  select(collection, {
    where: [['createdAt', '>=', 0]],
    orderBy: [
      ['createdAt', 'asc'],
      ['__name__', 'asc'],
    ],
    startAfter: cursor,
    limit: BATCH,
  });

export const unauditedTransactions = () =>
  select(Transactions, { where: [['audited', '==', false]], limit: BATCH });

export const pendingSince = (instant: number) =>
  select(Transactions, {
    where: [
      ['status', '==', 'pending'],
      ['createdAt', '<=', instant],
    ],
    limit: MAX_OVERDUE,
  });

export const outboxOf = (familyId: string) =>
  select(Outbox, { where: [['familyId', '==', familyId]], limit: BATCH });

/** Those that are worth money, and that no payday has taken. */
export const unpaidChoresOf = (
  childId: string,
  status: 'submitted' | 'approved',
) =>
  select(Instances, {
    where: [
      ['childId', '==', childId],
      ['status', '==', status],
      ['paydayId', '==', null],
      ['valueCents', '>', 0],
    ],
    limit: BATCH,
  });

export const unpaidSlipsOf = (childId: string) =>
  select(PaydayLines, {
    where: [
      ['childId', '==', childId],
      ['paidAt', '==', null],
    ],
    limit: BATCH,
  });
