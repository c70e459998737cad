import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { centsField, instantField } from '../fields';

/** Written by the child whose goal it is. It holds no money: Save is measured against it. */
export const Goals = familyCollection('goals', 'child', {
  childId: z.string(),
  name: z.string(),
  icon: z.string(),
  targetCents: centsField,
  /** Save fills the goal with the lowest rank first. */
  rank: z.int(),
  createdAt: instantField,
});
export type Goal = RecordOf<typeof Goals>;
