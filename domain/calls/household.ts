import * as z from 'zod';
import { timeField } from '../fields';
import { defineCalls, PARENTS, returns } from './define';
import { nameField, timezoneField } from './family';

export const settingsSchema = z.strictObject({
  name: nameField,
  timezone: timezoneField,
  textTime: timeField,
  requireSaveApproval: z.boolean(),
  stockArea: z.enum(['save', 'spend']),
});

export const householdCalls = defineCalls({
  /** It takes only what changed, so two parents' edits do not undo each other. */
  updateSettings: {
    roles: PARENTS,
    input: settingsSchema.partial(),
    result: returns(),
    refusals: [],
  },
  setMyTexts: {
    roles: PARENTS,
    input: z.strictObject({ smsOptIn: z.boolean() }),
    result: returns(),
    refusals: [],
  },
});
