import { omit } from 'es-toolkit';
import type { CallInput } from '../../domain/calls';
import { asSeen, type Verdict } from '../../domain/chores/states';
import { localDay, type Day } from '../../domain/days';
import { newId } from '../../domain/ids';
import { cents } from '../../domain/money';
import { waitingInstances } from '../../domain/queries/chores';
import {
  Chores,
  instanceId,
  Instances,
  type ChoreInstance,
} from '../../domain/records/chores';
import { Families } from '../../domain/records/family';
import type { SignIn } from '../../domain/session';
import type { Driver } from './driver';

type Family = { familyId: string; owner: SignIn };
type Child = { id: string; signIn: SignIn };

type ChoreDetails = Partial<
  Omit<CallInput<'createChore'>, 'valueCents'> & { valueCents: number }
>;

/** A daily chore worth 1.00, unless `details` says otherwise. Gives its id. */
export async function assignChore(
  driver: Driver,
  { owner }: Family,
  childIds: string[],
  { valueCents = 100, ...details }: ChoreDetails = {},
) {
  const { choreId } = await driver.call(owner, 'createChore', {
    operationId: newId(),
    title: 'Feed the cat',
    icon: 'paw',
    valueCents: cents(valueCents),
    days: [0, 1, 2, 3, 4, 5, 6],
    childIds,
    ...details,
  });
  return choreId;
}

/** Changes some of a chore's details, and keeps the rest. */
export async function editChore(
  driver: Driver,
  { familyId, owner }: Family,
  choreId: string,
  changes: ChoreDetails,
) {
  const chore = await driver.read(familyId).need(Chores, choreId);
  await driver.call(owner, 'editChore', {
    ...omit(chore, ['id', 'familyId', 'active', 'since']),
    ...changes,
    choreId,
    valueCents: cents(changes.valueCents ?? chore.valueCents),
  });
}

export const deleteChore = (
  driver: Driver,
  { owner }: Family,
  choreId: string,
) => driver.call(owner, 'deleteChore', { choreId });

async function instanceToday(driver: Driver, child: Child, choreId: string) {
  const { familyId } = child.signIn.session;
  const reader = driver.read(familyId);
  const { utcOffsets } = await reader.need(Families, familyId);
  const today = localDay(utcOffsets, reader.now);
  return reader.need(Instances, instanceId(choreId, child.id, today));
}

/** The child ticks today's instance of a chore. Gives the instance as it is afterwards. */
export async function tick(
  driver: Driver,
  child: Child,
  choreId: string,
  note = '',
) {
  await driver.call(child.signIn, 'tickChore', {
    ...asSeen(await instanceToday(driver, child, choreId)),
    childId: child.id,
    note,
    tickedAt: driver.world.now(),
  });
  return instanceToday(driver, child, choreId);
}

/** The child takes today's open job or, if it is not `wanted`, gives it back. */
export const claimJob = async (
  driver: Driver,
  child: Child,
  choreId: string,
  wanted = true,
) =>
  driver.call(child.signIn, 'claimJob', {
    childId: child.id,
    instanceId: (await instanceToday(driver, child, choreId)).id,
    wanted,
  });

export const decide = (
  driver: Driver,
  { owner }: Family,
  instances: ChoreInstance[],
  verdict: Verdict,
  reason = '',
) =>
  driver.call(owner, 'decideChores', {
    instances: instances.map(asSeen),
    verdict,
    reason,
  });

/** Approves `instances`, or else all that are waiting. */
export async function approve(
  driver: Driver,
  family: Family,
  instances?: ChoreInstance[],
) {
  const chosen =
    instances ?? (await driver.read(family.familyId).list(waitingInstances()));
  if (chosen.length > 0) {
    await decide(driver, family, chosen, 'approved');
  }
}

/** One sick day for the whole family, unless `details` says otherwise. Gives the spell's id. */
export async function markAway(
  driver: Driver,
  { owner }: Family,
  firstDay: Day,
  details: Partial<CallInput<'markAway'>> = {},
) {
  const { spellId } = await driver.call(owner, 'markAway', {
    operationId: newId(),
    childId: null,
    reason: 'sick',
    firstDay,
    lastDay: firstDay,
    ...details,
  });
  return spellId;
}
