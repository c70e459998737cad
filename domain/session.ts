import * as z from 'zod';
import { idField } from './fields';

/**
 * What a sign-in token says. Claims never refresh, so whether a parent is the owner is read from
 * their record instead.
 */
const claimsSchema = z.object({
  familyId: idField,
  role: z.enum(['parent', 'child']),
  childId: idField.optional(),
  deviceId: idField,
});

/** `userId` is the Auth user's id, and that of their Parent or Child record. */
export const sessionSchema = claimsSchema.extend({ userId: idField });
export type Session = z.infer<typeof sessionSchema>;

/** The result of every call that signs somebody in. */
export interface SignIn {
  token: string;
  session: Session;
}

/** What a paired device keeps. Without it, no PIN is checked. */
export const pairingSchema = z.strictObject({
  familyCode: idField,
  deviceId: idField,
  secret: idField,
});
export type Pairing = z.infer<typeof pairingSchema>;
