import { MAX_WITHDRAWALS_A_DAY } from '../../../domain/calls/funding';
import { DAY, HOUR } from '../../../domain/days';
import { cents, type Cents } from '../../../domain/money';
import {
  MAX_REFUNDS_AT_ONCE,
  refundablePayments,
} from '../../../domain/queries/funding';
import { Parents, type Actor } from '../../../domain/records/family';
import { Payments } from '../../../domain/records/funding';
import { Transactions } from '../../../domain/records/ledger';
import { planWithdrawal } from '../../../domain/withdrawals';
import type { Handler } from '../core/feature';
import { countUse } from '../core/rateLimit';
import { Reader } from '../core/reader';
import { needGateway, refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { familyFunds } from '../ledger/balances';
import { post } from '../ledger/post';
import { enqueue, type Task } from '../outbox/task';
import { bookEvent } from './events';

const RATE = { name: 'withdrawals', max: MAX_WITHDRAWALS_A_DAY, windowMs: DAY };

interface Transfer {
  id: string;
  amountCents: Cents;
  to: { paymentId: string } | { phone: string };
}

/** It looks before it sends, since an earlier try may have arrived and lost only its answer. */
export const sendTransfer: Task<Transfer> = {
  kind: 'sendTransfer',
  async run({ world, familyId }, { id, amountCents, to }) {
    const booked = await new Reader(world, familyId).get(Transactions, id);
    if (booked?.status !== 'pending') {
      return;
    }
    const payments = needGateway(world, 'payments');
    const tag = { familyId, recordId: id };
    const status =
      (await payments.lookUpTransfer(tag)) ??
      (await ('phone' in to
        ? payments.payOut(tag, { ...to, amountCents })
        : payments.refund(tag, { ...to, amountCents })));
    if (status === 'pending') {
      return { againAt: world.now() + HOUR };
    }
    await bookEvent(world, { ...tag, kind: 'transferChanged', status });
  },
};

async function startTransfer(
  work: Work,
  actor: Actor,
  transfer: Transfer,
  linkedId: string | null,
) {
  const { id, amountCents } = transfer;
  await post(work, {
    id,
    type: 'withdrawal',
    status: 'pending',
    childId: null,
    amountCents,
    actor,
    linkedId,
    legs: { family: -amountCents, payments: amountCents },
  });
  enqueue(work, sendTransfer, transfer);
}

export const withdrawFunds: Handler<'withdrawFunds'> = {
  async transact({ work, actor }, { operationId, amountCents }) {
    needGateway(work.world, 'payments');
    const [{ balanceCents }, parent, payments, limited] = await Promise.all([
      familyFunds(work),
      work.need(Parents, actor.id),
      work.list(refundablePayments()),
      countUse(work, RATE, work.familyId),
    ]);
    if (limited) {
      refuse('tooManyWithdrawals', { max: MAX_WITHDRAWALS_A_DAY });
    }
    if (amountCents > balanceCents) {
      const shortCents = amountCents - balanceCents;
      refuse('insufficientFamily', { shortCents }, 'amountCents');
    }
    const { refunds, payoutCents } = planWithdrawal(amountCents, payments);
    const refundCents = cents(amountCents - payoutCents);
    if (payoutCents > 0) {
      // Older payments, beyond those read, could still take a refund.
      if (payments.length === MAX_REFUNDS_AT_ONCE) {
        refuse('withdrawInParts', { refundCents }, 'amountCents');
      }
      if (parent.phoneLostAt !== null) {
        refuse('payoutPhoneLost');
      }
      const payout = {
        id: `${operationId}_payout`,
        amountCents: payoutCents,
        to: { phone: parent.phone },
      };
      await startTransfer(work, actor, payout, null);
    }
    for (const [index, { payment, amountCents: part }] of refunds.entries()) {
      const refund = {
        id: `${operationId}_${index}`,
        amountCents: part,
        to: { paymentId: payment.processorId },
      };
      await startTransfer(work, actor, refund, payment.id);
      const refundedCents = cents(payment.refundedCents + part);
      const refundable = refundedCents < payment.amountCents;
      work.put(Payments, { ...payment, refundedCents, refundable });
    }
    return { refundCents, payoutCents };
  },
};
