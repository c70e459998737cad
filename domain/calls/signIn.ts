import * as z from 'zod';
import { oneTimeCodeField, pinField, recoveryCodeField } from '../codes';
import { idField, textField } from '../fields';
import { phoneField } from '../phone';
import { pairingSchema, type SignIn } from '../session';
import { ANYONE, defineCalls, PARENTS, returns } from './define';

export const MAX_CODES_PER_NUMBER_HOURLY = 5;
export const MAX_CODES_PER_NUMBER_DAILY = 15;
export const MAX_CODES_PER_CALLER_HOURLY = 20;
export const MAX_RECOVERY_CODES_DAILY = 5;

export const deviceNameField = textField(60);

/** Shows that the caller has just proven the number with a code. */
export const proofField = z.strictObject({
  phone: phoneField,
  ticket: idField,
});
export type Proof = z.infer<typeof proofField>;

export interface Invitation {
  familyId: string;
  familyName: string;
  invitedBy: string;
}

export type Verified =
  | { kind: 'signedIn'; signIn: SignIn }
  | { kind: 'newcomer'; proof: Proof; invitations: Invitation[] }
  | { kind: 'phoneLost'; proof: Proof };

const codeFields = { phone: phoneField, code: oneTimeCodeField };

export const signInCalls = defineCalls({
  requestCode: {
    roles: ANYONE,
    input: z.strictObject({ phone: phoneField }),
    result: returns(),
    refusals: ['countryNotServed', 'tooOften'],
  },
  verifyCode: {
    roles: ANYONE,
    input: z.strictObject({ ...codeFields, deviceName: deviceNameField }),
    result: returns<Verified>(),
    refusals: ['wrongCode', 'lockedOut'],
  },
  signInChild: {
    roles: ANYONE,
    input: pairingSchema.extend({ pin: pinField }),
    result: returns<SignIn>(),
    refusals: ['notPaired', 'wrongPin', 'lockedOut'],
  },
  changePhone: {
    roles: PARENTS,
    input: z.strictObject(codeFields),
    result: returns(),
    refusals: ['wrongCode', 'lockedOut', 'phoneTaken'],
  },
  // It takes no operationId, since an operation's result is stored and this one is a secret.
  createRecoveryCode: {
    roles: PARENTS,
    input: z.strictObject({}),
    result: returns<{ recoveryCode: string }>(),
    refusals: ['tooOften'],
  },
  declineRecoveryCode: {
    roles: PARENTS,
    input: z.strictObject({}),
    result: returns(),
    refusals: [],
  },
  recoverAccount: {
    roles: ANYONE,
    input: z.strictObject({
      proof: proofField,
      deviceName: deviceNameField,
      recoveryCode: recoveryCodeField,
    }),
    result: returns<SignIn>(),
    refusals: ['proofExpired', 'wrongRecoveryCode', 'lockedOut', 'phoneTaken'],
  },
});
