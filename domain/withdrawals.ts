import { cents, type Cents } from './money';
import type { Payment } from './records/funding';

/** Refunds each payment in turn as far as it goes. The rest has to be paid out. */
export function planWithdrawal(amountCents: number, payments: Payment[]) {
  const refunds: { payment: Payment; amountCents: Cents }[] = [];
  let left = amountCents;
  for (const payment of payments) {
    const part = Math.min(left, payment.amountCents - payment.refundedCents);
    if (part > 0) {
      refunds.push({ payment, amountCents: cents(part) });
      left -= part;
    }
  }
  return { refunds, payoutCents: cents(left) };
}
