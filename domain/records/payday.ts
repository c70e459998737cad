import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { byAreaField, centsField, dayField, instantField } from '../fields';
import { actorField } from './family';

const shareFields = {
  childId: z.string(),
  totalCents: centsField,
  parts: byAreaField(centsField),
};

/** Its id is its `weekEnding`. */
export const Paydays = familyCollection('paydays', 'parents', {
  familyId: z.string(),
  weekEnding: dayField,
  /** Counts builds. An approval names the one that it saw. */
  revision: z.int(),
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
  /** With `bonusIds`, all that posting needs, so that it reads no line. */
  shares: z.array(z.object(shareFields)),
  bonusIds: z.array(z.string()),
  builtAt: instantField,
  approvedVia: z.enum(['sms', 'app']).nullable(),
  approvedAt: instantField.nullable(),
  /** Who last approved, declined or cancelled it. */
  decidedBy: actorField.nullable(),
  /** Why it was declined, in that parent's words. */
  reason: z.string(),
  /** When its posting last met a fault. */
  failedAt: instantField.nullable(),
  /** The family's `nextBuild` when it was cancelled. Approvals offers a rebuild until then. */
  cancelledBefore: dayField.nullable(),
  paidAt: instantField.nullable(),
});
export type Payday = RecordOf<typeof Paydays>;
export type HeldReason = NonNullable<Payday['heldReason']>;

const slipChoreField = z.object({
  id: z.string(),
  title: z.string(),
  icon: z.string(),
  dueDate: dayField,
  valueCents: centsField,
});
export type SlipChore = z.infer<typeof slipChoreField>;

const rolloverField = z.enum([
  'beforeFirstPayday',
  'doneAfterBuild',
  'approvedAfterBuild',
  'notPaidThen',
]);
export type Rollover = z.infer<typeof rolloverField>;

export const lineId = (paydayId: string, childId: string) =>
  `${paydayId}_${childId}`;

/** One child's pay slip. It keeps its own copy of all that it explains. */
export const PaydayLines = familyCollection('paydayLines', 'child', {
  paydayId: z.string(),
  ...shareFields,
  choreCents: centsField,
  allowanceCents: centsField,
  bonusCents: centsField,
  interestCents: centsField,
  /** `rolledOver` says why a chore from an earlier week is paid in this one. */
  chores: z.array(
    slipChoreField.extend({ rolledOver: rolloverField.nullable() }),
  ),
  bonuses: z.array(
    z.object({ id: z.string(), message: z.string(), amountCents: centsField }),
  ),
  interestOn: z.object({ saveCents: centsField, basisPoints: z.int() }),
  split: byAreaField(z.int()),
  /** Done, but not yet decided, when the payday was built. */
  waiting: z.array(slipChoreField),
  paidAt: instantField.nullable(),
  /** When the child first looked at it after it was paid. */
  openedAt: instantField.nullable(),
});
export type PaydayLine = RecordOf<typeof PaydayLines>;

export const REMINDER_ID = 'last';

export const Reminders = familyCollection('reminders', 'server', {
  /** The last payday whose Wednesday reminder is done with. */
  weekEnding: dayField,
});
