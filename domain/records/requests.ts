import * as z from 'zod';
import {
  familyCollection,
  rootCollection,
  type RecordOf,
} from '../collections';
import { areaField, centsField, instantField } from '../fields';
import { actorField } from './family';

export const Requests = familyCollection('requests', 'child', {
  childId: z.string(),
  kind: z.enum([
    'giftcard',
    'stock_buy',
    'stock_sell',
    'donation',
    'save_withdraw',
  ]),
  payload: z.object({
    /** A brand's or a charity's id, or a ticker. */
    item: z.string(),
    name: z.string(),
    sellAll: z.boolean(),
  }),
  /** Null for a sale. */
  fromArea: areaField.nullable(),
  /** Null when the money leaves the family. */
  toArea: areaField.nullable(),
  /** For "Sell all", what the shares were worth at the time of asking. */
  amountCents: centsField,
  /** `approved` lasts until the provider's order has ended. */
  status: z.enum([
    'pending',
    'approved',
    'rejected',
    'fulfilled',
    'failed',
    'withdrawn',
  ]),
  /** A parent's own sale, which the child did not ask for. */
  byParent: z.boolean(),
  /** The parent who answered, or the child who withdrew it. */
  decidedBy: actorField.nullable(),
  decidedAt: instantField.nullable(),
  reason: z.string(),
  /** While an order waits for the market: when it opens. */
  waitsUntil: instantField.nullable(),
  /** What a fulfilled request came to. */
  filledCents: centsField.nullable(),
  /** The order ended before all of it had traded. */
  filledInPart: z.boolean(),
  createdAt: instantField,
});
export type Request = RecordOf<typeof Requests>;
export type RequestKind = Request['kind'];

/** Providers' catalogs and quotes. They hold nothing of any family's, so all families share them. */
export const ProviderAnswers = rootCollection('providerAnswers', 'server', {
  json: z.string(),
  purgeAt: instantField,
});
