import { sortBy } from 'es-toolkit';
import {
  devicesOf,
  MAX_DEVICES_PER_PARENT,
} from '../../../domain/queries/devices';
import type { Parent } from '../../../domain/records/family';
import type { Session, SignIn } from '../../../domain/session';
import type { Work } from '../core/work';
import type { World } from '../core/world';
import { addDevice, removeDevice } from '../devices/records';

export async function issueToken(
  world: World,
  session: Session,
): Promise<SignIn> {
  const { userId, ...claims } = session;
  return { token: await world.auth.createCustomToken(userId, claims), session };
}

/** At the limit the parent's oldest device makes way, since a refusal could shut them out. */
export async function openParentSession(
  work: Work,
  { id: userId }: Parent,
  name: string,
): Promise<Session> {
  const devices = sortBy(await work.list(devicesOf(userId)), ['createdAt']);
  for (const { id } of devices.slice(0, 1 - MAX_DEVICES_PER_PARENT)) {
    await removeDevice(work, id);
  }
  const device = addDevice(work, { name, kind: 'parent', userIds: [userId] });
  return {
    familyId: work.familyId,
    role: 'parent',
    userId,
    deviceId: device.id,
  };
}
