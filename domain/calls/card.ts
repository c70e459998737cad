import * as z from 'zod';
import { addressFields } from '../card/address';
import { amountField, idField, operationIdField, textField } from '../fields';
import { defineCalls, MEMBERS, PARENTS, returns } from './define';

export const MIN_DAILY_LIMIT_CENTS = 100;
export const MAX_DAILY_LIMIT_CENTS = 50_000;
/** For one child, in thirty days. */
export const MAX_CARD_ORDERS = 5;

export const dailyLimitField = amountField(
  MIN_DAILY_LIMIT_CENTS,
  MAX_DAILY_LIMIT_CENTS,
);

/** What the issuer needs to make a card and mail it. */
export const mailingFields = { holderName: textField(60), ...addressFields };

const oneCard = z.strictObject({ cardId: idField });

export const cardCalls = defineCalls({
  cardAvailability: {
    roles: MEMBERS,
    input: z.strictObject({}),
    result: returns<{ available: boolean }>(),
    refusals: [],
  },
  orderCard: {
    roles: PARENTS,
    input: z.strictObject({
      operationId: operationIdField,
      childId: idField,
      /** The open card that this order closes. */
      replacesId: idField.nullable(),
      dailyLimitCents: dailyLimitField,
      ...mailingFields,
    }),
    result: returns<{ cardId: string }>(),
    refusals: ['cardExists', 'tooManyCards'],
  },
  activateCard: {
    roles: PARENTS,
    input: oneCard,
    result: returns(),
    refusals: ['cardClosed', 'cardNotIssued'],
  },
  freezeCard: {
    roles: PARENTS,
    input: oneCard.extend({ frozen: z.boolean() }),
    result: returns(),
    refusals: ['cardClosed', 'cardNotActive'],
  },
  setCardLimit: {
    roles: PARENTS,
    input: oneCard.extend({ dailyLimitCents: dailyLimitField }),
    result: returns(),
    refusals: ['cardClosed'],
  },
  closeCard: {
    roles: PARENTS,
    input: oneCard,
    result: returns(),
    refusals: [],
  },
});
