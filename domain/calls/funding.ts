import * as z from 'zod';
import { amountField, idField, operationIdField } from '../fields';
import type { Cents } from '../money';
import { defineCalls, PARENTS, returns } from './define';
import { moveAmount } from './money';

export const MIN_TOP_UP_CENTS = 1000;
export const MAX_TOP_UP_CENTS = 100_000;
export const MAX_TOP_UPS_A_DAY = 20;
export const MAX_WITHDRAWALS_A_DAY = 20;

export const topUpAmount = amountField(MIN_TOP_UP_CENTS, MAX_TOP_UP_CENTS);

export const fundingCalls = defineCalls({
  fundFamily: {
    roles: PARENTS,
    input: z.strictObject({
      operationId: operationIdField,
      amountCents: topUpAmount,
    }),
    result: returns<{ topUpId: string; checkoutUrl: string }>(),
    refusals: ['checkoutUnavailable', 'tooManyTopUps'],
  },
  cancelTopUp: {
    roles: PARENTS,
    input: z.strictObject({ topUpId: idField }),
    result: returns(),
    refusals: ['cancelUnconfirmed'],
  },
  withdrawFunds: {
    roles: PARENTS,
    input: z.strictObject({
      operationId: operationIdField,
      amountCents: moveAmount,
    }),
    result: returns<{ refundCents: Cents; payoutCents: Cents }>(),
    refusals: ['tooManyWithdrawals', 'withdrawInParts', 'payoutPhoneLost'],
  },
});
