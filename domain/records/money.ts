import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { byAreaField, centsField, instantField } from '../fields';
import { actorField } from './family';

export const BONUS_MODES = ['spend', 'split', 'payday'] as const;

/** One that is paid at once shares its id with its transaction. */
export const Bonuses = familyCollection('bonuses', 'child', {
  childId: z.string(),
  amountCents: centsField,
  parts: byAreaField(centsField),
  message: z.string(),
  mode: z.enum(BONUS_MODES),
  /** `queued` lasts until a payday has paid it. */
  status: z.enum(['queued', 'paid', 'takenBack']),
  /** The payday that has taken it. */
  paydayId: z.string().nullable(),
  takenBackCents: centsField,
  givenBy: actorField,
  createdAt: instantField,
  /** When it was given or, later, taken back. */
  changedAt: instantField,
});
export type Bonus = RecordOf<typeof Bonuses>;
