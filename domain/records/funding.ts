import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { centsField, dayField, instantField } from '../fields';
import { actorField } from './family';

/** A parent's visit to the processor's checkout page. */
export const TopUps = familyCollection('topUps', 'parents', {
  amountCents: centsField,
  /** `closed` means cancelled, or left unpaid until the page expired. */
  status: z.enum(['pending', 'paid', 'failed', 'closed']),
  checkoutUrl: z.string().nullable(),
  /** The part that went to what the family owed. */
  repaidCents: centsField,
  /** The Fridays of the approved paydays that were waiting for it. */
  releasedPaydays: z.array(dayField),
  startedBy: actorField,
  createdAt: instantField,
});
export type TopUp = RecordOf<typeof TopUps>;

/** Money that the processor has taken. It shares its id with its `fund` transaction. */
export const Payments = familyCollection('payments', 'parents', {
  processorId: z.string(),
  amountCents: centsField,
  refundedCents: centsField,
  /** False once it is used up, while it is disputed, and after a refund to it has failed. */
  refundable: z.boolean(),
  createdAt: instantField,
});
export type Payment = RecordOf<typeof Payments>;
