import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { areaField, centsField, dayField, instantField } from '../fields';
import { ZERO, type AreaKind } from '../money';
import { actorField } from './family';

export const FUNDS_ID = 'balance';

/** The family balance, kept off the family's document because children may not see it. */
export const Funds = familyCollection('funds', 'parents', {
  balanceCents: centsField,
  /** What a dispute or a forced capture took beyond the balance. */
  owedCents: centsField,
});
export type FamilyFunds = RecordOf<typeof Funds>;

/** A balance has no document until its first leg. */
export const NO_FUNDS: FamilyFunds = {
  id: FUNDS_ID,
  balanceCents: ZERO,
  owedCents: ZERO,
};

export const areaId = (childId: string, kind: AreaKind) => `${childId}_${kind}`;

export const Areas = familyCollection('areas', 'child', {
  childId: z.string(),
  kind: areaField,
  balanceCents: centsField,
});
export type Area = RecordOf<typeof Areas>;

const legField = z.object({
  /** An area of the transaction's child, the family's balance or debt, or an outside provider. */
  account: z.enum([
    ...areaField.options,
    'family',
    'owed',
    'payments',
    'giftCards',
    'broker',
    'giving',
    'cards',
  ]),
  cents: centsField,
});
export type Leg = z.infer<typeof legField>;
export type Account = Leg['account'];

export const TRANSACTION_TYPES = [
  'fund',
  'payday',
  'bonus',
  'transfer',
  'giftcard',
  'stock_buy',
  'stock_sell',
  'donation',
  'card_spend',
  'refund',
  'bonus_takeback',
  'dividend',
  'cash_out',
  'withdrawal',
  'dispute',
] as const;

export const Transactions = familyCollection('transactions', 'child', {
  familyId: z.string(),
  childId: z.string().nullable(),
  type: z.enum(TRANSACTION_TYPES),
  fromArea: areaField.nullable(),
  toArea: areaField.nullable(),
  amountCents: centsField,
  status: z.enum(['pending', 'posted', 'failed']),
  /** They sum to zero, count from the moment they are written, and never change. */
  legs: z.array(legField),
  /** A brand, ticker, charity or shop, or a parent's message. */
  memo: z.string(),
  /** Why it failed, as a refusal code. */
  reason: z.string().nullable(),
  /** The transaction that this one corrects. */
  linkedId: z.string().nullable(),
  externalRef: z.string().nullable(),
  /** Null when the schedule or a provider did it. */
  actor: actorField.nullable(),
  day: dayField,
  createdAt: instantField,
  audited: z.boolean(),
});
export type Transaction = RecordOf<typeof Transactions>;
