import * as z from 'zod';
import {
  allowanceField,
  consentField,
  nameField,
  percentField,
  wholeSplit,
} from '../../../domain/calls/family';
import { bareCode, pinField } from '../../../domain/codes';
import { dayField, typedAmount } from '../../../domain/fields';

/** An empty part is none. */
const typedPercent = z
  .string()
  .transform(text => Number(text.normalize('NFKC').replace(/%\s*$/, '')))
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
});
