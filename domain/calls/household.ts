import * as z from 'zod';
import type { Stored } from '../collections';
import { idField, instantField, timeField } from '../fields';
import { defineCalls, OWNER, PARENTS, returns } from './define';
import { nameField, timezoneField } from './family';

export const MAX_ZONE_MOVES_DAILY = 10;

export const settingsSchema = z.strictObject({
  name: nameField,
  timezone: timezoneField,
  textTime: timeField,
  requireSaveApproval: z.boolean(),
  stockArea: z.enum(['save', 'spend']),
});

/** Some ids are made from a provider's, so they are longer and odder than those that a form sends. */
const recordIdField = z.string().regex(/^[A-Za-z0-9][^/]{0,1000}$/);

/** The time and id of the last row so far. */
const activityCursor = z.tuple([instantField, recordIdField]);
export type ActivityCursor = z.infer<typeof activityCursor>;

/** The last id so far, for each collection that has more. */
const recordsCursor = z.record(z.string(), recordIdField);
export type RecordsCursor = z.infer<typeof recordsCursor>;

export const householdCalls = defineCalls({
  /** It takes only what changed, so two parents' edits do not undo each other. */
  updateSettings: {
    roles: PARENTS,
    input: settingsSchema.partial(),
    result: returns(),
    refusals: ['tooOften'],
  },
  setMyTexts: {
    roles: PARENTS,
    input: z.strictObject({ smsOptIn: z.boolean() }),
    result: returns(),
    refusals: [],
  },
  exportActivity: {
    roles: PARENTS,
    input: z.strictObject({ after: activityCursor.nullable() }),
    result: returns<{ page: string; next: ActivityCursor | null }>(),
    refusals: [],
  },
  exportRecords: {
    roles: PARENTS,
    input: z.strictObject({ after: recordsCursor.nullable() }),
    result: returns<{
      page: Record<string, Stored[]>;
      next: RecordsCursor | null;
    }>(),
    refusals: [],
  },
  deleteChild: {
    roles: PARENTS,
    input: z.strictObject({ childId: idField }),
    result: returns(),
    refusals: ['stillInTheWay'],
  },
  deleteFamily: {
    roles: OWNER,
    input: z.strictObject({}),
    result: returns(),
    refusals: ['stillInTheWay'],
  },
});
