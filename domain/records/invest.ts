import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { areaField, centsField } from '../fields';
import type { AreaKind } from '../money';
import type { Shares } from '../shares';

/** A ticker may hold a slash, which an id may not, but never an underscore. */
export const holdingId = (childId: string, area: AreaKind, symbol: string) =>
  `${childId}_${area}_${symbol.replace(/\//g, '_')}`;

/** A holding exists only while it has shares. */
export const Holdings = familyCollection('holdings', 'child', {
  childId: z.string(),
  symbol: z.string(),
  name: z.string(),
  /** The area that bought the shares. Sales and dividends go back to it. */
  area: areaField,
  shares: z.custom<Shares>(Number.isSafeInteger),
  costCents: centsField,
  /** What the shares have paid out while they were held. */
  dividendCents: centsField,
});
export type Holding = RecordOf<typeof Holdings>;
