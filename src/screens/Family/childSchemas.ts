import * as z from 'zod';
import { parseAmount } from '../../../domain/amounts';
import {
  allowanceField,
  consentField,
  interestField,
  nameField,
  percentField,
  wholeSplit,
} from '../../../domain/calls/family';
import { bareCode, pinField } from '../../../domain/codes';
import { dayField, typedAmount } from '../../../domain/fields';

/** "12.5 %" is 1250. What is no percentage is NaN, which the field's own limits then refuse. */
function hundredthsOf(percentage: string): number {
  const parsed = parseAmount(percentage.replace(/%\s*$/, '').trim() || '0');
  return parsed.ok ? parsed.cents : NaN;
}

const typedPercent = z
  .string()
  .transform(text => hundredthsOf(text) / 100)
  .pipe(percentField);

export const typedSplit = z
  .object({
    splitSave: typedPercent,
    splitShare: typedPercent,
    splitSpend: typedPercent,
  })
  .check(wholeSplit);

export const typedAllowance = typedAmount(allowanceField);

const childSchema = z.object({
  displayName: nameField,
  birthDate: dayField,
  pin: pinField,
  allowanceCents: typedAllowance,
  split: typedSplit,
});
export type TypedChild = z.input<typeof childSchema>;

export const newChildSchema = childSchema.extend({ consent: consentField });

export const editedChildSchema = childSchema.extend({
  pin: z
    .string()
    .transform(text => bareCode(text) || undefined)
    .pipe(pinField.optional()),
  interestBasisPoints: z.string().transform(hundredthsOf).pipe(interestField),
});
