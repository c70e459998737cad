import * as z from 'zod';
import { dayField, idField, noteField, operationIdField } from '../fields';
import { MAX_INTEREST_BASIS_POINTS } from '../payday/interest';
import type { Payday } from '../records/payday';
import { CHILD, defineCalls, PARENTS, returns } from './define';

export const MAX_DECLINE_REASON = 140;
export const MAX_REBUILDS_A_DAY = 10;

export const declineReasonField = noteField(MAX_DECLINE_REASON);

/** A decision names the build that it was made on. */
const asSeen = { paydayId: dayField, revision: z.int().positive() };

const STALE = ['paydayRebuilt', 'paydayCancelled'] as const;

export const paydayCalls = defineCalls({
  approvePayday: {
    roles: PARENTS,
    input: z.strictObject({ operationId: operationIdField, ...asSeen }),
    result: returns<Pick<Payday, 'status' | 'heldReason'>>(),
    refusals: STALE,
  },
  declinePayday: {
    roles: PARENTS,
    input: z.strictObject({
      ...asSeen,
      reason: declineReasonField.default(''),
    }),
    result: returns(),
    refusals: [...STALE, 'paydayPaid'],
  },
  cancelPayday: {
    roles: PARENTS,
    input: z.strictObject(asSeen),
    result: returns(),
    refusals: [...STALE, 'paydayPaid'],
  },
  /** For one that is cancelled or still pending, so that it undoes nobody's decision. */
  rebuildPayday: {
    roles: PARENTS,
    input: z.strictObject({
      operationId: operationIdField,
      paydayId: dayField,
    }),
    result: returns(),
    refusals: ['paydayNotCancelled', 'nothingToPay', 'tooManyRebuilds'],
  },
  setInterest: {
    roles: PARENTS,
    input: z.strictObject({
      childId: idField,
      basisPoints: z.int().min(0).max(MAX_INTEREST_BASIS_POINTS),
    }),
    result: returns(),
    refusals: [],
  },
  openPaySlip: {
    roles: CHILD,
    input: z.strictObject({ paydayId: dayField }),
    result: returns(),
    refusals: [],
  },
});
