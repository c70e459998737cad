import type { Day } from '../../domain/days';
import { newId } from '../../domain/ids';
import { paydaySeen } from '../../domain/payday/state';
import { Families } from '../../domain/records/family';
import { Paydays, type Payday } from '../../domain/records/payday';
import type { SignIn } from '../../domain/session';
import { timesOf } from '../../domain/payday/times';
import type { Driver } from './driver';

interface Household {
  familyId: string;
  phone: string;
  owner: SignIn;
}

/** What the app has texted to a number, oldest first. */
export const textsTo = async (driver: Driver, phone: string) =>
  (await driver.controls.sms.inbox(phone)).map(({ body }) => body);

export const lastText = async (driver: Driver, phone: string) =>
  (await textsTo(driver, phone)).at(-1);

/** Texts the app from a number. Gives the app's answer, or '' if none came. */
export async function replyByText(driver: Driver, phone: string, text: string) {
  await driver.settle();
  const before = await textsTo(driver, phone);
  const { status } = await driver.controls.sms.reply(phone, text);
  if (status !== 200) {
    throw new Error(`The reply webhook answered ${status}`);
  }
  await driver.settle();
  return (await textsTo(driver, phone)).slice(before.length).join('\n');
}

export const paydayOn = (
  driver: Driver,
  { familyId }: Household,
  friday: Day,
) => driver.read(familyId).need(Paydays, friday);

/** Goes to a moment of a payday's week: by default, of the one that is built next. Gives its Friday. */
export async function travelToMoment(
  driver: Driver,
  { familyId }: Household,
  moment: keyof ReturnType<typeof timesOf>,
  friday?: Day,
) {
  const family = await driver.read(familyId).need(Families, familyId);
  const weekEnding = friday ?? family.nextBuild;
  await driver.travelTo(timesOf(family, weekEnding)[moment]);
  return weekEnding;
}

/** Goes to the next Thursday's text, and gives the payday that it asks about. */
export const buildPayday = async (driver: Driver, family: Household) =>
  paydayOn(driver, family, await travelToMoment(driver, family, 'textAt'));

export const approvePayday = (driver: Driver, parent: SignIn, payday: Payday) =>
  driver.call(parent, 'approvePayday', {
    operationId: newId(),
    ...paydaySeen(payday),
  });

export const cancelPayday = (driver: Driver, parent: SignIn, payday: Payday) =>
  driver.call(parent, 'cancelPayday', paydaySeen(payday));

export const rebuildPayday = (driver: Driver, parent: SignIn, paydayId: Day) =>
  driver.call(parent, 'rebuildPayday', { operationId: newId(), paydayId });

/** Thursday's text, the owner's YES, then Friday 00:00. Gives the payday as it then stands. */
export async function runPayday(driver: Driver, family: Household) {
  const { weekEnding } = await buildPayday(driver, family);
  await replyByText(driver, family.phone, 'YES');
  await travelToMoment(driver, family, 'postAt', weekEnding);
  return paydayOn(driver, family, weekEnding);
}

/** 100 basis points is one percent a week. */
export const setInterest = (
  driver: Driver,
  { owner }: Household,
  childId: string,
  basisPoints: number,
) => driver.call(owner, 'setInterest', { childId, basisPoints });
