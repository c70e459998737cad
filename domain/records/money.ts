import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { centsField, instantField } from '../fields';
import { actorField } from './family';

export const Bonuses = familyCollection('bonuses', 'child', {
  childId: z.string(),
  amountCents: centsField,
  message: z.string(),
  mode: z.enum(['spend', 'split', 'payday']),
  /** `queued` lasts until a payday has paid it. */
  status: z.enum(['queued', 'paid', 'takenBack']),
  /** The payday that has taken it. */
  paydayId: z.string().nullable(),
  givenBy: actorField,
  createdAt: instantField,
});
export type Bonus = RecordOf<typeof Bonuses>;
