import * as z from 'zod';
import {
  amountField,
  areaField,
  idField,
  noteField,
  operationIdField,
} from '../fields';
import type { Cents } from '../money';
import { BONUS_MODES } from '../records/money';
import { defineCalls, MEMBERS, PARENTS, returns } from './define';

export const MIN_BONUS_CENTS = 50;
export const MAX_BONUS_CENTS = 10_000;
export const MAX_MOVE_CENTS = 10_000_000;
export const MAX_MESSAGE_LENGTH = 140;

export const bonusAmount = amountField(MIN_BONUS_CENTS, MAX_BONUS_CENTS);
export const moveAmount = amountField(1, MAX_MOVE_CENTS);
export const messageField = noteField(MAX_MESSAGE_LENGTH);

export const areaPart = amountField(0, MAX_MOVE_CENTS);

export const moneyCalls = defineCalls({
  payBonus: {
    roles: PARENTS,
    input: z.strictObject({
      operationId: operationIdField,
      childId: idField,
      amountCents: bonusAmount,
      message: messageField.default(''),
      mode: z.enum(BONUS_MODES).default('spend'),
    }),
    result: returns<{ bonusId: string }>(),
    refusals: ['tooManyQueuedBonuses'],
  },
  takeBackBonus: {
    roles: PARENTS,
    input: z.strictObject({ operationId: operationIdField, bonusId: idField }),
    result: returns<{ takenBackCents: Cents }>(),
    refusals: ['bonusTakenBack', 'bonusTooOld', 'bonusInPayday', 'bonusSpent'],
  },
  moveMoney: {
    roles: MEMBERS,
    input: z.strictObject({
      operationId: operationIdField,
      childId: idField,
      from: areaField,
      to: areaField,
      amountCents: moveAmount,
    }),
    /** A request's id means that nothing moves until a parent approves. */
    result: returns<{ requestId: string | null }>(),
    refusals: ['sameArea', 'tooManyRequests', 'askedTooOften'],
  },
  cashOut: {
    roles: PARENTS,
    input: z.strictObject({
      operationId: operationIdField,
      childId: idField,
      parts: z.strictObject({
        save: areaPart,
        share: areaPart,
        spend: areaPart,
      }),
      note: messageField.default(''),
    }),
    result: returns(),
    refusals: ['nothingToPayOut'],
  },
});
