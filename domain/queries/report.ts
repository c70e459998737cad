import type { Day } from '../days';
import { select } from '../query';
import { Transactions } from '../records/ledger';

export const MAX_REPORT_TRANSACTIONS = 1000;

/** Newest first. */
export const reportTransactions = (childId: string, first: Day) =>
  select(Transactions, {
    where: [
      ['childId', '==', childId],
      ['day', '>=', first],
    ],
    orderBy: [['day', 'desc']],
    limit: MAX_REPORT_TRANSACTIONS,
  });
