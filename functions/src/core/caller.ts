import type { Role } from '../../../domain/calls/define';
import { localDay, type Day } from '../../../domain/days';
import { Devices } from '../../../domain/records/devices';
import {
  Children,
  Families,
  Parents,
  type Actor,
  type Family,
} from '../../../domain/records/family';
import type { Session } from '../../../domain/session';
import type { Reader } from './reader';
import { refuse } from './refuse';

export interface Caller {
  actor: Actor;
  isOwner: boolean;
  deviceId: string;
  family: Family;
  today: Day;
}

/** A token outlives its revocation by up to an hour, so the records decide who is calling. */
export async function admitCaller(
  reader: Reader,
  { userId, deviceId, familyId, role: kind }: Session,
  roles: readonly Role[],
  childId: string | undefined,
): Promise<Caller> {
  const [device, family, person, child] = await Promise.all([
    reader.get(Devices, deviceId),
    reader.get(Families, familyId),
    kind === 'child'
      ? reader.get(Children, userId)
      : reader.get(Parents, userId),
    childId === undefined ? undefined : reader.get(Children, childId),
  ]);
  if (!family || !person || !device?.userIds.includes(userId)) {
    refuse('signedOut');
  }
  const role = 'role' in person ? person.role : 'child';
  if (!roles.includes(role)) {
    refuse('notAllowed');
  }
  if (childId !== undefined) {
    if (role === 'child' && childId !== userId) {
      refuse('notAllowed');
    }
    if (child?.deletedAt !== null) {
      refuse('notFound');
    }
  }
  return {
    actor: { id: userId, name: person.displayName, role: kind },
    isOwner: role === 'owner',
    deviceId,
    family,
    today: localDay(family.utcOffsets, reader.now),
  };
}
