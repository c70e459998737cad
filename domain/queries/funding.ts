import { select } from '../query';
import { Payments, TopUps } from '../records/funding';
import { Transactions } from '../records/ledger';

export const MAX_REFUNDS_AT_ONCE = 100;

export const pendingTopUps = () =>
  select(TopUps, { where: [['status', '==', 'pending']], limit: 20 });

/** Newest first, since a processor stops refunding a payment as it ages. */
export const refundablePayments = () =>
  select(Payments, {
    where: [['refundable', '==', true]],
    orderBy: [['createdAt', 'desc']],
    limit: MAX_REFUNDS_AT_ONCE,
  });

/** Refunds and payouts that the processor has not finished. */
export const pendingWithdrawals = () =>
  select(Transactions, {
    where: [
      ['type', '==', 'withdrawal'],
      ['status', '==', 'pending'],
    ],
    limit: MAX_REFUNDS_AT_ONCE,
  });
