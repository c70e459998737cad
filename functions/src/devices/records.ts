import { newId } from '../../../domain/ids';
import { devicesOf } from '../../../domain/queries/devices';
import {
  Devices,
  DeviceSecrets,
  type Device,
} from '../../../domain/records/devices';
import { Families } from '../../../domain/records/family';
import { PushAddresses } from '../../../domain/records/notices';
import type { Work } from '../core/work';

export const addDevice = (
  work: Work,
  device: Pick<Device, 'name' | 'kind' | 'userIds'>,
) =>
  work.add(Devices, {
    ...device,
    id: newId(),
    recentLocks: [],
    lockedUntil: null,
    createdAt: work.now,
  });

/**
 * Every open app listens to the family's document. Changing it has the rules checked again, so an
 * app that has lost access learns of it now rather than at its next read.
 */
async function recheckListeners(work: Work) {
  if (await work.get(Families, work.familyId)) {
    work.merge(Families, { id: work.familyId, accessStamp: newId() });
  }
}

export async function removeDevice(work: Work, id: string) {
  for (const collection of [Devices, DeviceSecrets, PushAddresses]) {
    work.remove(collection, id);
  }
  await recheckListeners(work);
}

export async function setDeviceUsers(
  work: Work,
  device: Device,
  userIds: string[],
) {
  if (userIds.length === 0) {
    return removeDevice(work, device.id);
  }
  work.put(Devices, { ...device, userIds });
  await recheckListeners(work);
}

export async function signOutEverywhere(work: Work, userId: string) {
  for (const device of await work.list(devicesOf(userId))) {
    const others = device.userIds.filter(other => other !== userId);
    await setDeviceUsers(work, device, others);
  }
}
