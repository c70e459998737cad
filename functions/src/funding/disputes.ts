import { cents } from '../../../domain/money';
import { Payments, type Payment } from '../../../domain/records/funding';
import { Transactions } from '../../../domain/records/ledger';
import type { Work } from '../core/work';
import type { Dispute } from '../gateways/payments';
import { chargeFamily, creditFamily } from '../ledger/balances';
import { post } from '../ledger/post';
import { notifyParents } from '../notices/notify';
import { derivedId } from './payments';

/**
 * Any news of a dispute means that the bank took the money, and a win that it gave it back. Each
 * is posted once, so the order of the news does not matter. No child's money is touched.
 */
export async function followDispute(
  work: Work,
  payment: Payment,
  { disputeId, status, amountCents }: Dispute,
) {
  const takenId = derivedId('dispute', disputeId);
  const wonId = derivedId('disputeWon', disputeId);
  const [taken, won] = await Promise.all([
    work.get(Transactions, takenId),
    work.get(Transactions, wonId),
  ]);
  const entry = {
    type: 'dispute',
    childId: null,
    amountCents: cents(amountCents),
    actor: null,
    externalRef: disputeId,
  } as const;
  if (!taken) {
    await post(work, {
      ...entry,
      id: takenId,
      linkedId: payment.id,
      legs: {
        payments: amountCents,
        ...(await chargeFamily(work, amountCents)),
      },
    });
    work.put(Payments, { ...payment, refundable: false });
    notifyParents(work, { kind: 'topUpDisputed', amountCents });
  }
  if (status === 'won' && !won) {
    await post(work, {
      ...entry,
      id: wonId,
      linkedId: takenId,
      legs: {
        payments: -amountCents,
        ...(await creditFamily(work, amountCents)),
      },
    });
    const refundable = payment.refundedCents < payment.amountCents;
    work.put(Payments, { ...payment, refundable });
  }
}
