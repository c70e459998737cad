import * as z from 'zod';
import { amountField, idField, noteField, operationIdField } from '../fields';
import { cents } from '../money';
import { CHILD, defineCalls, PARENTS, returns } from './define';

export const MIN_REQUEST_CENTS = cents(100);
export const MAX_REQUEST_CENTS = cents(1_000_000);
/** From this amount, parents are asked by text. */
export const TEXT_FROM_CENTS = 2000;
export const MAX_REQUESTS_A_DAY = 40;
export const MAX_REQUEST_REASON = 140;
/** For one family, counting only the searches, quotes and charts that have to go to a provider. */
export const MAX_LOOKUPS_AN_HOUR = 1000;

export const requestAmountField = amountField(
  MIN_REQUEST_CENTS,
  MAX_REQUEST_CENTS,
);

/** A brand's or a charity's id, in whatever form its provider uses. */
export const itemField = z.string().min(1).max(128);

/** Any call that needs a provider's catalog or quotes can end in these. */
export const LOOKUP_REFUSALS = ['providerDown', 'lookedTooOften'] as const;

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
    refusals: [
      'tooManyRequests',
      'askedTooOften',
      ...LOOKUP_REFUSALS,
      ...refusals,
    ],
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
      'tooManyGiftCards',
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
