import { cents } from '../../../domain/money';
import { Payments } from '../../../domain/records/funding';
import { Transactions } from '../../../domain/records/ledger';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import type { TransferStatus } from '../gateways/payments';
import { creditFamily } from '../ledger/balances';
import { conclude, post } from '../ledger/post';
import { notifyParents } from '../notices/notify';

/** A rejection is final, and puts the money back once, even if it follows a success. */
export async function followTransfer(
  work: Work,
  id: string,
  status: TransferStatus,
) {
  const transfer = await work.need(Transactions, id);
  if (transfer.type !== 'withdrawal') {
    refuse('notFound');
  }
  if (status === 'pending' || transfer.status === 'failed') {
    return;
  }
  if (status === 'succeeded') {
    await conclude(work, id, { status: 'posted' });
    return;
  }
  const { amountCents, linkedId: paymentId } = transfer;
  const reason = paymentId ? 'refundRejected' : 'payoutRejected';
  await conclude(work, id, { status: 'failed', reason });
  await post(work, {
    id: `${id}_back`,
    type: 'refund',
    childId: null,
    amountCents,
    actor: null,
    linkedId: id,
    legs: {
      payments: -amountCents,
      ...(await creditFamily(work, amountCents)),
    },
  });
  notifyParents(work, { kind: 'withdrawalFailed', amountCents });
  if (paymentId) {
    const payment = await work.need(Payments, paymentId);
    const refundedCents = cents(payment.refundedCents - amountCents);
    work.put(Payments, { ...payment, refundedCents, refundable: false });
  }
}
