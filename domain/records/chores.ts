import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { weekEndingOf, type Day } from '../days';
import { centsField, dayField, instantField } from '../fields';
import { actorField } from './family';

export const Chores = familyCollection('chores', 'parents', {
  familyId: z.string(),
  title: z.string(),
  icon: z.string(),
  valueCents: centsField,
  ageBand: z.enum(['5-7', '8-10', '11-13', '14-16']).nullable(),
  days: z.array(z.int()),
  childIds: z.array(z.string()),
  active: z.boolean(),
});
export type Chore = RecordOf<typeof Chores>;

export const Instances = familyCollection('choreInstances', 'child', {
  choreId: z.string(),
  childId: z.string(),
  dueDate: dayField,
  title: z.string(),
  icon: z.string(),
  valueCents: centsField,
  status: z.enum(['open', 'submitted', 'approved', 'rejected', 'missed']),
  note: z.string(),
  submittedBy: actorField.nullable(),
  decidedBy: actorField.nullable(),
  decidedAt: instantField.nullable(),
  reason: z.string(),
  /** The payday that has taken it. */
  paydayId: z.string().nullable(),
  /** When it first left `open`. Activity sorts by it. */
  createdAt: instantField.nullable(),
});
export type ChoreInstance = RecordOf<typeof Instances>;

export const chartId = (childId: string, day: Day) =>
  `${childId}_${weekEndingOf(day)}`;

/** A copy of one child's instances for one week, so that a screen reads one document for them all. */
export const Charts = familyCollection('charts', 'child', {
  childId: z.string(),
  weekEnding: dayField,
  /** By instance id. Null marks one that was removed. */
  cells: z.record(z.string(), Instances.schema.nullable()),
});
export type Chart = RecordOf<typeof Charts>;
