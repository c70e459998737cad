import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { instantField } from '../fields';

export const Devices = familyCollection('devices', 'parents', {
  name: z.string(),
  kind: z.enum(['parent', 'child']),
  /** A token is honoured only while its user is listed here. */
  userIds: z.array(z.string()),
  /** When wrong PINs last locked it, oldest first. */
  recentLocks: z.array(instantField),
  lockedUntil: instantField.nullable(),
  createdAt: instantField,
});
export type Device = RecordOf<typeof Devices>;

/** Has the id of its paired device. */
export const DeviceSecrets = familyCollection('deviceSecrets', 'server', {
  secretHash: z.string(),
});

/** The id is the code's keyed hash. */
export const PairingCodes = familyCollection('pairingCodes', 'server', {
  childIds: z.array(z.string()),
  /** The parent's device that asked for it. The code ends when that device's access does. */
  issuedOn: z.string(),
  purgeAt: instantField,
});
