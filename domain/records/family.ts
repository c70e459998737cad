import * as z from 'zod';
import {
  familyCollection,
  rootCollection,
  type RecordOf,
} from '../collections';
import { centsField, dayField, instantField, timeField } from '../fields';

/** Who did something, with the name that they had then. */
export const actorField = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(['parent', 'child']),
});
export type Actor = z.infer<typeof actorField>;

export const Families = rootCollection('families', 'family', {
  formatVersion: z.int(),
  name: z.string(),
  /** Names the family when a child signs in. It is no secret. */
  familyCode: z.string(),
  timezone: z.string(),
  utcOffsets: z
    .array(z.object({ from: instantField, minutes: z.int() }))
    .min(1),
  textTime: timeField,
  requireSaveApproval: z.boolean(),
  stockArea: z.enum(['save', 'spend']),
  /** The Friday whose payday is built next, and so the one that new earnings join. */
  nextBuild: dayField,
  /** New whenever somebody loses access, which makes Firestore check each listener's rules again. */
  accessStamp: z.string(),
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
  /** While the phone is lost, its number is asked nothing and can neither approve nor sign in. */
  phoneLostAt: instantField.nullable(),
  /** The cards that were frozen when the phone was reported lost. */
  frozenWithPhone: z.array(z.string()),
  recovery: z.enum(['toOffer', 'none', 'saved']),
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
  /** The parent who agreed to the child's details being kept. */
  consent: z.object({ by: actorField, at: instantField }),
  createdAt: instantField,
  deletedAt: instantField.nullable(),
});
export type Child = RecordOf<typeof Children>;

export const splitOf = (
  child: Pick<Child, 'splitSave' | 'splitShare' | 'splitSpend'>,
) => ({
  save: child.splitSave,
  share: child.splitShare,
  spend: child.splitSpend,
});

export const INVITE_ID = 'coparent';

export const Invites = familyCollection('invites', 'parents', {
  phone: z.string(),
  purgeAt: instantField,
});
export type Invite = RecordOf<typeof Invites>;

/** The invite of the family with this id, where a number that signs in can find it. */
export const InvitedPhones = rootCollection('invitedPhones', 'server', {
  phoneKey: z.string(),
  familyName: z.string(),
  invitedBy: z.string(),
  purgeAt: instantField,
});
