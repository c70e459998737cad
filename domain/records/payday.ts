import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { byAreaField, centsField, dayField, instantField } from '../fields';

/** Its id is its `weekEnding`. */
export const Paydays = familyCollection('paydays', 'parents', {
  familyId: z.string(),
  weekEnding: dayField,
  status: z.enum([
    'pending',
    'approved',
    'paid',
    'held',
    'failed',
    'cancelled',
  ]),
  heldReason: z.enum(['declined', 'unanswered', 'unfunded']).nullable(),
  totalCents: centsField,
  approvedVia: z.enum(['sms', 'app']).nullable(),
  approvedAt: instantField.nullable(),
});
export type Payday = RecordOf<typeof Paydays>;

export const PaydayLines = familyCollection('paydayLines', 'child', {
  paydayId: z.string(),
  childId: z.string(),
  choreCents: centsField,
  allowanceCents: centsField,
  bonusCents: centsField,
  interestCents: centsField,
  parts: byAreaField(centsField),
});
export type PaydayLine = RecordOf<typeof PaydayLines>;
