import * as z from 'zod';
import { pinField } from '../codes';
import {
  amountField,
  dayField,
  idField,
  operationIdField,
  textField,
} from '../fields';
import { phoneField } from '../phone';
import { cause } from '../refusal';
import type { SignIn } from '../session';
import { ANYONE, defineCalls, OWNER, PARENTS, returns } from './define';
import { deviceNameField, proofField } from './signIn';

export const MAX_NAME_LENGTH = 40;
export const MAX_ALLOWANCE_CENTS = 100_00;
export const INVITE_DAYS = 7;
export const MAX_INVITES_DAILY = 5;

export const nameField = textField(MAX_NAME_LENGTH);

function isTimezone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** A named zone. A bare offset such as "+05:00" would never follow the clocks' changes. */
export const timezoneField = z
  .string()
  .refine(
    name => /^[A-Z]/.test(name) && isTimezone(name),
    cause('badTimezone'),
  );

const badPercent = cause('badPercent');

export const percentField = z
  .int(badPercent)
  .min(0, badPercent)
  .max(100, badPercent);
export const allowanceField = amountField(0, MAX_ALLOWANCE_CENTS);
export const consentField = z.boolean().refine(Boolean, cause('consentNeeded'));

export const wholeSplit = z.refine<
  Record<'splitSave' | 'splitShare' | 'splitSpend', number>
>(child => child.splitSave + child.splitShare + child.splitSpend === 100, {
  error: cause('splitTotal'),
  path: ['splitSpend'],
});

const childFields = {
  displayName: nameField,
  birthDate: dayField,
  allowanceCents: allowanceField,
  splitSave: percentField,
  splitShare: percentField,
  splitSpend: percentField,
};

const newParentFields = {
  proof: proofField,
  deviceName: deviceNameField,
  displayName: nameField,
  smsOptIn: z.boolean(cause('chooseOne')),
};

export const familyCalls = defineCalls({
  createFamily: {
    roles: ANYONE,
    input: z.strictObject({
      ...newParentFields,
      name: nameField,
      timezone: timezoneField,
    }),
    result: returns<SignIn>(),
    refusals: ['proofExpired', 'phoneTaken'],
  },
  addChild: {
    roles: PARENTS,
    input: z
      .strictObject({
        operationId: operationIdField,
        ...childFields,
        pin: pinField,
        consent: consentField,
      })
      .check(wholeSplit),
    result: returns<{ childId: string }>(),
    refusals: ['ageRange', 'pinTaken'],
  },
  updateChild: {
    roles: PARENTS,
    input: z
      .strictObject({
        childId: idField,
        ...childFields,
        pin: pinField.optional(),
      })
      .check(wholeSplit),
    result: returns(),
    refusals: ['ageRange', 'pinTaken'],
  },
  resetPin: {
    roles: PARENTS,
    input: z.strictObject({ childId: idField, pin: pinField }),
    result: returns(),
    refusals: ['pinTaken'],
  },
  inviteCoParent: {
    roles: OWNER,
    input: z.strictObject({ operationId: operationIdField, phone: phoneField }),
    result: returns(),
    refusals: ['countryNotServed', 'ownNumber', 'hasCoParent', 'tooOften'],
  },
  withdrawInvite: {
    roles: OWNER,
    input: z.strictObject({}),
    result: returns(),
    refusals: [],
  },
  joinFamily: {
    roles: ANYONE,
    input: z.strictObject({ ...newParentFields, familyId: idField }),
    result: returns<SignIn>(),
    refusals: ['proofExpired', 'inviteGone', 'phoneTaken'],
  },
  removeCoParent: {
    roles: OWNER,
    input: z.strictObject({ parentId: idField }),
    result: returns(),
    refusals: [],
  },
  handOverOwnership: {
    roles: OWNER,
    input: z.strictObject({ parentId: idField }),
    result: returns(),
    refusals: [],
  },
  leaveFamily: {
    roles: ['coparent'],
    input: z.strictObject({}),
    result: returns(),
    refusals: [],
  },
});
