import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { centsField, instantField } from '../fields';

/** Has the id of the request that bought it. */
export const GiftCards = familyCollection('giftCards', 'child', {
  childId: z.string(),
  brand: z.string(),
  amountCents: centsField,
  used: z.boolean(),
  purchasedAt: instantField,
});
export type GiftCard = RecordOf<typeof GiftCards>;

/** Has its gift card's id. */
export const GiftCodes = familyCollection('giftCodes', 'server', {
  childId: z.string(),
  codeEncrypted: z.string(),
});
