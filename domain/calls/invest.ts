import * as z from 'zod';
import { CHART_RANGES, type PricePoint, type Quote } from '../catalogs';
import { areaField, noteField } from '../fields';
import { MAX_HOLDINGS_READ } from '../queries/invest';
import { defineCalls, MEMBERS, returns } from './define';
import { askingCall, LOOKUP_REFUSALS, requestAmountField } from './requests';

export const MAX_SEARCH_LENGTH = 40;
export const MAX_SEARCH_RESULTS = 20;

const symbolField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9][A-Z0-9./-]{0,15}$/);

export const investCalls = defineCalls({
  searchStocks: {
    roles: MEMBERS,
    input: z.strictObject({ text: noteField(MAX_SEARCH_LENGTH) }),
    result: returns<Quote[]>(),
    refusals: LOOKUP_REFUSALS,
  },
  quoteStocks: {
    roles: MEMBERS,
    input: z.strictObject({
      symbols: z.array(symbolField).max(MAX_HOLDINGS_READ),
    }),
    result: returns<Quote[]>(),
    refusals: LOOKUP_REFUSALS,
  },
  chartStock: {
    roles: MEMBERS,
    input: z.strictObject({ symbol: symbolField, range: z.enum(CHART_RANGES) }),
    result: returns<PricePoint[]>(),
    refusals: LOOKUP_REFUSALS,
  },
  requestStock: askingCall(
    { symbol: symbolField, amountCents: requestAmountField },
    ['tooManyHoldings'],
  ),
  /** A child's sale waits for a parent. A parent's goes to the broker at once. */
  sellStock: {
    ...askingCall(
      {
        symbol: symbolField,
        area: areaField,
        /** Null sells every share. */
        amountCents: requestAmountField.nullable(),
      },
      ['noShares', 'worthLess', 'saleUnderWay'],
    ),
    roles: MEMBERS,
  },
});
