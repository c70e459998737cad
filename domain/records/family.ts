import * as z from 'zod';
import {
  familyCollection,
  rootCollection,
  type RecordOf,
} from '../collections';
import { centsField, dayField, instantField, timeField } from '../fields';

export const Families = rootCollection('families', 'family', {
  formatVersion: z.int(),
  name: z.string(),
  timezone: z.string(),
  utcOffsets: z
    .array(z.object({ from: instantField, minutes: z.int() }))
    .min(1),
  textTime: timeField,
  requireSaveApproval: z.boolean(),
  stockArea: z.enum(['save', 'spend']),
  /** The Friday whose payday is built next, and so the one that new earnings join. */
  nextBuild: dayField,
  createdAt: instantField,
});
export type Family = RecordOf<typeof Families>;

export const Parents = familyCollection('parents', 'parents', {
  familyId: z.string(),
  authSubject: z.string(),
  displayName: z.string(),
  phone: z.string(),
  role: z.enum(['owner', 'coparent']),
  smsOptIn: z.boolean(),
  /** While the phone is lost, its number gets no text and can neither approve nor sign in. */
  phoneLostAt: instantField.nullable(),
});
export type Parent = RecordOf<typeof Parents>;

export const Children = familyCollection('children', 'child', {
  familyId: z.string(),
  displayName: z.string(),
  birthDate: dayField,
  allowanceCents: centsField,
  splitSave: z.int(),
  splitShare: z.int(),
  splitSpend: z.int(),
  /** Weekly interest on Save that the parents pay, in hundredths of a percent. */
  interestBasisPoints: z.int(),
  firstPayday: dayField,
  createdAt: instantField,
  deletedAt: instantField.nullable(),
});
export type Child = RecordOf<typeof Children>;

export const splitOf = (child: Child) => ({
  save: child.splitSave,
  share: child.splitShare,
  spend: child.splitSpend,
});

/** Who did something, with the name that they had then. */
export const actorField = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(['parent', 'child']),
});
export type Actor = z.infer<typeof actorField>;
