import * as z from 'zod';
import { parseAmount } from './amounts';
import type { Cents } from './money';
import { AREA_KINDS } from './money';
import { cause } from './refusal';

/** Safe as one segment of a Firestore path: no slash, and none of the reserved forms. */
export const idField = z.string().regex(/^[A-Za-z0-9][\w.-]{0,127}$/);

/** Has no underscore, so it can never be one of the ids that the server derives. */
export const operationIdField = z.string().regex(/^[A-Za-z0-9-]{16,40}$/);

export const centsField = z.custom<Cents>(Number.isSafeInteger);

/** Epoch milliseconds. */
export const instantField = z.int().nonnegative();

export const dayField = z.iso.date(cause('badDay'));

export const timeField = z.iso.time({ precision: -1, error: cause('badTime') });

export const areaField = z.enum(AREA_KINDS);

export const byAreaField = <T extends z.ZodType>(value: T) =>
  z.object({ save: value, share: value, spend: value });

export const amountField = (minCents: number, maxCents: number) =>
  centsField.refine(
    amount => amount >= minCents && amount <= maxCents,
    cause('amountRange', { minCents, maxCents }),
  );

/** The form's side of an amount: text as typed, held to the same limits as the call. */
export const typedAmount = (amount: z.ZodType<Cents, Cents>) =>
  z
    .string()
    .transform((text, context) => {
      const parsed = parseAmount(text);
      if (parsed.ok) {
        return parsed.cents;
      }
      context.addIssue(cause(parsed.reason));
      return z.NEVER;
    })
    .pipe(amount);

/** Pasted text brings line breaks, doubled spaces and invisible direction marks along. */
const tidy = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** One line of a person's own words, which may be empty. */
export const noteField = (max: number) =>
  z.string().overwrite(tidy).max(max, cause('tooLong', { max }));

export const textField = (max: number) =>
  noteField(max).min(1, cause('required'));
