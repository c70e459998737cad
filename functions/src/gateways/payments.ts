import type { ReadWebhook } from './webhook';

/** Ours, sent along as the processor's metadata and given back in its events. */
export interface PaymentTag {
  familyId: string;
  /** With `familyId`, the idempotency key. */
  recordId: string;
}

export interface TakenPayment {
  paymentId: string;
  amountCents: number;
}

export interface Dispute {
  disputeId: string;
  amountCents: number;
  status: 'open' | 'won' | 'lost';
}

/** Of a refund or a payout. One that has succeeded can still fail later, when the bank returns it. */
export type TransferStatus = 'pending' | 'succeeded' | 'rejected';

/** Events repeat, under new ids too, and arrive in any order. */
export type PaymentEvent = PaymentTag &
  (
    | { kind: 'paid'; payment: TakenPayment }
    | { kind: 'failed' | 'closed' }
    | { kind: 'disputed'; payment: TakenPayment; dispute: Dispute }
    | { kind: 'transferChanged'; status: TransferStatus }
  );

export interface PaymentsGateway {
  /** Gives the address of a page that the processor hosts, so card numbers never reach us. */
  openCheckout(
    tag: PaymentTag,
    checkout: { amountCents: number; returnUrl: string },
  ): Promise<{ url: string } | 'rejected'>;
  /** Stops the page from taking money, and gives the payment if it already has. Safe to repeat. */
  closeCheckout(tag: PaymentTag): Promise<TakenPayment | null>;
  refund(
    tag: PaymentTag,
    refund: { paymentId: string; amountCents: number },
  ): Promise<TransferStatus>;
  /** The processor asks the holder of `phone` where to send it, so bank details never reach us. */
  payOut(
    tag: PaymentTag,
    payout: { phone: string; amountCents: number },
  ): Promise<TransferStatus>;
  /** Null if the processor never got it. */
  lookUpTransfer(tag: PaymentTag): Promise<TransferStatus | null>;
  readEvent: ReadWebhook<PaymentEvent>;
}
