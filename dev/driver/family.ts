import { pick } from 'es-toolkit';
import type { CallInput } from '../../domain/calls';
import { addDays, localDay } from '../../domain/days';
import { newId } from '../../domain/ids';
import { cents } from '../../domain/money';
import { phoneField } from '../../domain/phone';
import { Children, Families } from '../../domain/records/family';
import type { SignIn } from '../../domain/session';
import type { Driver } from './driver';

export interface StartedFamily {
  familyId: string;
  familyCode: string;
  phone: string;
  owner: SignIn;
}

type ChildDetails<N extends 'addChild' | 'updateChild'> = Partial<
  Omit<CallInput<N>, 'allowanceCents'> & { allowanceCents: number }
>;

const deviceName = 'Phone';
let phonesMade = 0;
let pinsMade = 0;

/** A US number that this process has not used yet. */
export const newPhone = () => `+1${6465550100 + phonesMade++}`;

const newPin = () => String(5000 + (pinsMade++ % 4000));

/** The code in the last sign-in text that the number got. */
export async function textedCode(driver: Driver, phone: string) {
  const texts = await driver.controls.sms.inbox(phoneField.parse(phone));
  const code = texts.flatMap(({ body }) => body.match(/^\d{6}\b/) ?? []).pop();
  if (!code) {
    throw new Error('The number has not been sent a code');
  }
  return code;
}

export async function requestCode(driver: Driver, phone: string) {
  await driver.call(null, 'requestCode', { phone });
  return textedCode(driver, phone);
}

export async function verifyPhone(driver: Driver, phone: string) {
  const code = await requestCode(driver, phone);
  return driver.call(null, 'verifyCode', { phone, code, deviceName });
}

/** For a number that does not sign anybody in. */
export async function provePhone(driver: Driver, phone: string) {
  const verified = await verifyPhone(driver, phone);
  if (verified.kind === 'signedIn') {
    throw new Error('The number already belongs to a parent');
  }
  return verified.proof;
}

/** Signs a parent in on one more device. */
export async function signInParent(driver: Driver, phone: string) {
  const verified = await verifyPhone(driver, phone);
  if (verified.kind !== 'signedIn') {
    throw new Error(`The number signs nobody in: ${verified.kind}`);
  }
  return verified.signIn;
}

export async function startFamily(
  driver: Driver,
  {
    phone = newPhone(),
    ...details
  }: Partial<CallInput<'createFamily'> & { phone: string }> = {},
): Promise<StartedFamily> {
  const proof = await provePhone(driver, phone);
  const owner = await driver.call(null, 'createFamily', {
    proof,
    deviceName,
    name: 'The Parkers',
    displayName: 'Dana',
    timezone: 'America/New_York',
    smsOptIn: true,
    ...details,
  });
  await driver.sweep();
  const { familyId } = owner.session;
  const { familyCode } = await driver.read(familyId).need(Families, familyId);
  return { familyId, familyCode, phone: proof.phone, owner };
}

export async function pairDevice(
  driver: Driver,
  { owner, familyCode }: StartedFamily,
  childIds: string[],
) {
  const { code } = await driver.call(owner, 'createPairingCode', { childIds });
  return driver.call(null, 'pairDevice', {
    familyCode,
    code,
    deviceName: 'Tablet',
  });
}

/** A nine-year-old on 5.00 a week, split 50/20/30, signed in on a tablet of their own. */
export async function addChild(
  driver: Driver,
  family: StartedFamily,
  {
    pin = newPin(),
    allowanceCents = 500,
    ...details
  }: ChildDetails<'addChild'> = {},
) {
  const reader = driver.read(family.familyId);
  const { utcOffsets } = await reader.need(Families, family.familyId);
  const { childId: id } = await driver.call(family.owner, 'addChild', {
    operationId: newId(),
    displayName: 'Maya',
    birthDate: addDays(localDay(utcOffsets, reader.now), -9 * 366 - 60),
    allowanceCents: cents(allowanceCents),
    splitSave: 50,
    splitShare: 20,
    splitSpend: 30,
    pin,
    consent: true,
    ...details,
  });
  const pairing = await pairDevice(driver, family, [id]);
  const signIn = await driver.call(null, 'signInChild', { ...pairing, pin });
  return { id, pin, pairing, signIn };
}
export type AddedChild = Awaited<ReturnType<typeof addChild>>;

/** Changes some of a child's details, and keeps the rest. */
export async function updateChild(
  driver: Driver,
  { familyId, owner }: StartedFamily,
  childId: string,
  changes: ChildDetails<'updateChild'>,
) {
  const child = await driver.read(familyId).need(Children, childId);
  await driver.call(owner, 'updateChild', {
    childId,
    ...pick(child, [
      'displayName',
      'birthDate',
      'splitSave',
      'splitShare',
      'splitSpend',
    ]),
    ...changes,
    allowanceCents: cents(changes.allowanceCents ?? child.allowanceCents),
  });
}

export const inviteCoParent = (
  driver: Driver,
  { owner }: StartedFamily,
  phone: string,
) => driver.call(owner, 'inviteCoParent', { operationId: newId(), phone });

export async function addCoParent(
  driver: Driver,
  family: StartedFamily,
  { phone = newPhone(), displayName = 'Sam', smsOptIn = true } = {},
) {
  await inviteCoParent(driver, family, phone);
  const signIn = await driver.call(null, 'joinFamily', {
    proof: await provePhone(driver, phone),
    familyId: family.familyId,
    deviceName,
    displayName,
    smsOptIn,
  });
  await driver.settle();
  return { id: signIn.session.userId, phone, signIn };
}
