import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { instantField } from '../fields';

export const Devices = familyCollection('devices', 'parents', {
  name: z.string(),
  kind: z.enum(['parent', 'child']),
  /** A token is honoured only while its user is listed here. */
  userIds: z.array(z.string()),
  createdAt: instantField,
});
export type Device = RecordOf<typeof Devices>;
