import { cents, ZERO } from '../../../domain/money';
import { Payments, TopUps, type TopUp } from '../../../domain/records/funding';
import type { Work } from '../core/work';
import type { TakenPayment } from '../gateways/payments';
import { creditFamily } from '../ledger/balances';
import { post } from '../ledger/post';
import { releaseUnfunded } from '../payday/releaseUnfunded';

/** A record's id made from the processor's, which may hold any character. */
export const derivedId = (kind: string, processorId: string) =>
  `${kind}_${encodeURIComponent(processorId)}`;

/**
 * Credits a payment once, however often it is confirmed. The family gets what the processor took,
 * even if that is not what was asked for or the top-up had been given up.
 */
export async function creditPayment(
  work: Work,
  topUpId: string,
  taken: TakenPayment,
) {
  const id = derivedId('fund', taken.paymentId);
  const amountCents = cents(taken.amountCents);
  const [credited, topUp, legs] = await Promise.all([
    work.get(Payments, id),
    work.need(TopUps, topUpId),
    creditFamily(work, amountCents),
  ]);
  if (credited) {
    return credited;
  }
  if (amountCents !== topUp.amountCents) {
    work.world.report('topUpAmountDiffers', {
      familyId: work.familyId,
      topUpId,
      askedCents: topUp.amountCents,
      takenCents: amountCents,
    });
  }
  await post(work, {
    id,
    type: 'fund',
    childId: null,
    amountCents,
    actor: topUp.startedBy,
    externalRef: taken.paymentId,
    legs: { payments: -amountCents, ...legs },
  });
  const released = await releaseUnfunded(work);
  work.put(TopUps, {
    ...topUp,
    status: 'paid',
    amountCents,
    repaidCents: cents(legs.owed),
    releasedPaydays: released.map(payday => payday.weekEnding),
  });
  return work.add(Payments, {
    id,
    processorId: taken.paymentId,
    amountCents,
    refundedCents: ZERO,
    refundable: true,
    createdAt: work.now,
  });
}

/** News of a failure can arrive after the payment that followed it, so it ends only a pending top-up. */
export async function endUnpaid(
  work: Work,
  topUpId: string,
  status: Extract<TopUp['status'], 'failed' | 'closed'>,
) {
  const topUp = await work.get(TopUps, topUpId);
  if (topUp?.status === 'pending') {
    work.put(TopUps, { ...topUp, status });
  }
}
