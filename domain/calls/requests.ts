import * as z from 'zod';
import { amountField, idField, noteField, operationIdField } from '../fields';
import { CHILD, defineCalls, PARENTS, returns } from './define';

export const MIN_REQUEST_CENTS = 100;
export const MAX_REQUEST_CENTS = 1_000_000;
/** From this amount, parents are asked by text. */
export const TEXT_FROM_CENTS = 2000;
export const MAX_REQUESTS_A_DAY = 40;
export const MAX_REQUEST_REASON = 140;

export const requestAmountField = amountField(
  MIN_REQUEST_CENTS,
  MAX_REQUEST_CENTS,
);

/** A brand's or a charity's id, in whatever form its provider uses. */
export const itemField = z.string().min(1).max(128);

/** A call by which a child asks for something. The request gets the operation's id. */
export const askingCall = <
  Fields extends z.ZodRawShape,
  const Refusals extends readonly string[],
>(
  fields: Fields,
  refusals: Refusals,
) =>
  ({
    roles: CHILD,
    input: z.strictObject({
      operationId: operationIdField,
      childId: idField,
      ...fields,
    }),
    result: returns<{ requestId: string }>(),
    refusals: ['tooManyRequests', 'askedTooOften', 'providerDown', ...refusals],
  } as const);

const ALREADY_DECIDED = [
  'requestAlreadyApproved',
  'requestAlreadyRejected',
  'requestAlreadyWithdrawn',
] as const;

export const requestsCalls = defineCalls({
  approveRequest: {
    roles: PARENTS,
    input: z.strictObject({
      operationId: operationIdField,
      requestId: idField,
      decision: z.enum(['approve', 'reject']),
      reason: noteField(MAX_REQUEST_REASON).default(''),
    }),
    result: returns(),
    refusals: [
      ...ALREADY_DECIDED,
      'noShares',
      'saleUnderWay',
      'tooManyHoldings',
    ],
  },
  withdrawRequest: {
    roles: CHILD,
    input: z.strictObject({ requestId: idField }),
    result: returns(),
    refusals: ALREADY_DECIDED,
  },
});
