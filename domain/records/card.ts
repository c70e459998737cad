import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { centsField, dayField, instantField } from '../fields';

export const Cards = familyCollection('cards', 'child', {
  childId: z.string(),
  /** Counts a child's cards from 1. Only the latest can be open. */
  serial: z.int(),
  /** The parent who is the cardholder of record. */
  holderId: z.string(),
  /** Both are null until the issuer has accepted the order. */
  processorCardId: z.string().nullable(),
  last4: z.string().nullable(),
  status: z.enum(['ordered', 'active', 'frozen', 'closed']),
  /** The issuer would not make the card, and so it is closed. */
  refused: z.boolean(),
  dailyLimitCents: centsField,
  /** The last day on which the card was used, and what counts toward that day's limit. */
  spentDay: dayField,
  spentCents: centsField,
  createdAt: instantField,
});
export type SpendCard = RecordOf<typeof Cards>;

/** Each is also a refusal code, so that Activity can word a failed transaction's reason. */
const declineReasonField = z.enum([
  'cardFrozen',
  'cardNotActive',
  'cardClosed',
  'cardOverLimit',
  'cardSpendShort',
  'cardWrongDetails',
  'cardSuspectedFraud',
  'cardShopBlocked',
  'cardNoAnswer',
  'cardIssuerDeclined',
]);
export type DeclineReason = z.infer<typeof declineReasonField>;

export const purchaseEventField = z.object({
  id: z.string(),
  /** `hold` and `refusal` are our answers to an authorization. The issuer tells us the rest. */
  kind: z.enum([
    'hold',
    'refusal',
    'capture',
    'reversal',
    'expiry',
    'refund',
    'decline',
  ]),
  amountCents: centsField,
  reason: declineReasonField.nullable(),
});
export type PurchaseEvent = z.infer<typeof purchaseEventField>;

export const CardPurchases = familyCollection('cardPurchases', 'child', {
  /** Null once the child is deleted. The record stays, so that a repeated event is still known. */
  childId: z.string().nullable(),
  cardId: z.string(),
  /** The issuer's id for it. */
  externalRef: z.string(),
  merchant: z.string(),
  events: z.array(purchaseEventField),
  /** Follows from `events`, and is stored so that open holds can be found. */
  status: z.enum(['held', 'paid', 'refunded', 'released', 'declined']),
  /** The part that Spend could not cover, and the family did. */
  familyCents: centsField,
  /** The transactions that it has made, oldest first. */
  transactionIds: z.array(z.string()),
  /** The one among them that is pending while the hold is open. */
  holdId: z.string().nullable(),
  /** The day whose limit it counts toward. */
  day: dayField,
  createdAt: instantField,
});
export type CardPurchase = RecordOf<typeof CardPurchases>;
