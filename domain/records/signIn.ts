import * as z from 'zod';
import { familyCollection, rootCollection } from '../collections';
import { instantField } from '../fields';
import { sessionSchema } from '../session';

/** Whose number it is. The id is the number's keyed hash, so a number has one parent. */
export const PhoneOwners = rootCollection('phoneOwners', 'server', {
  familyId: z.string(),
  parentId: z.string(),
});

/** The code last texted to the number whose keyed hash is the id. */
export const SignInCodes = rootCollection('signInCodes', 'server', {
  codeHash: z.string(),
  purgeAt: instantField,
});

/** A proven number that has no way into a family yet. The id is a keyed hash of it and its ticket. */
export const SignUps = rootCollection('signUps', 'server', {
  /** Set when the ticket is spent, so that a repeat of the call gets the same sign-in. */
  session: sessionSchema.nullable(),
  purgeAt: instantField,
});

export const SignInFailures = rootCollection('signInFailures', 'server', {
  count: z.int(),
  since: instantField,
  purgeAt: instantField,
});

/** The id is the family code. */
export const FamilyCodes = rootCollection('familyCodes', 'server', {
  familyId: z.string(),
});

/** Has its parent's id. */
export const RecoveryCodes = rootCollection('recoveryCodes', 'server', {
  familyId: z.string(),
  codeHash: z.string(),
});

/** Has its child's id. It is kept off the child's record, which the child can read. */
export const Pins = familyCollection('pins', 'server', {
  childId: z.string(),
  pinHash: z.string(),
});
