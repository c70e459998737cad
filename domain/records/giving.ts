import * as z from 'zod';
import { familyCollection } from '../collections';
import { centsField } from '../fields';

/** All that one child has given, so that no screen adds up their history. Has the child's id. */
export const GivingTotals = familyCollection('givingTotals', 'child', {
  childId: z.string(),
  donations: z.int(),
  /** The one given to last comes first. */
  charities: z.array(
    z.object({ id: z.string(), name: z.string(), totalCents: centsField }),
  ),
});
