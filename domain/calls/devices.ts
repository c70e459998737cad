import * as z from 'zod';
import { familyCodeField, oneTimeCodeField } from '../codes';
import { idField } from '../fields';
import { MAX_CHILDREN } from '../queries/family';
import { cause } from '../refusal';
import type { Pairing } from '../session';
import { ANYONE, defineCalls, PARENTS, returns } from './define';
import { deviceNameField } from './signIn';

export const MAX_PAIRING_CODES_HOURLY = 30;

export const deviceChildrenField = z
  .array(idField)
  .min(1, cause('nobodyChosen'))
  .max(MAX_CHILDREN, cause('tooMany', { max: MAX_CHILDREN }))
  .overwrite(ids => [...new Set(ids)]);

// The calls that give out a secret take no operationId, since an operation's result is stored.
export const devicesCalls = defineCalls({
  createPairingCode: {
    roles: PARENTS,
    input: z.strictObject({ childIds: deviceChildrenField }),
    result: returns<{ code: string; expiresAt: number }>(),
    refusals: ['tooOften'],
  },
  pairDevice: {
    roles: ANYONE,
    input: z.strictObject({
      familyCode: familyCodeField,
      code: oneTimeCodeField,
      deviceName: deviceNameField,
    }),
    result: returns<Pairing>(),
    refusals: ['wrongPairingCode', 'lockedOut', 'tooManyDevices'],
  },
  handOverDevice: {
    roles: PARENTS,
    input: z.strictObject({
      childIds: deviceChildrenField,
      /** The pairing that this device had before, which the new one replaces. */
      replaces: idField.optional(),
    }),
    result: returns<Pairing>(),
    refusals: ['tooManyDevices'],
  },
  setDeviceChildren: {
    roles: PARENTS,
    input: z.strictObject({ deviceId: idField, childIds: deviceChildrenField }),
    result: returns(),
    refusals: [],
  },
  revokeDevice: {
    roles: PARENTS,
    input: z.strictObject({ deviceId: idField }),
    result: returns(),
    refusals: [],
  },
  liftLock: {
    roles: PARENTS,
    input: z.strictObject({ deviceId: idField }),
    result: returns(),
    refusals: [],
  },
  reportLostPhone: {
    roles: PARENTS,
    input: z.strictObject({
      parentId: idField,
      /** Null when the phone is not signed in, and only gets the texts. */
      deviceId: idField.nullable(),
      freezeCards: z.boolean(),
    }),
    result: returns(),
    refusals: [],
  },
  undoLostPhone: {
    roles: PARENTS,
    input: z.strictObject({ parentId: idField, unfreezeCards: z.boolean() }),
    result: returns(),
    refusals: [],
  },
});
