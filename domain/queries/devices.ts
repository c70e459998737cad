import { select } from '../query';
import { Devices } from '../records/devices';
import { MAX_PARENTS } from './family';

export const MAX_DEVICES_PER_PARENT = 5;
export const MAX_PAIRED_DEVICES = 20;
export const MAX_DEVICES =
  MAX_PARENTS * MAX_DEVICES_PER_PARENT + MAX_PAIRED_DEVICES;

export const familyDevices = () =>
  select(Devices, { orderBy: [['createdAt', 'asc']], limit: MAX_DEVICES });

/** Those with a lock, running or over, that no parent has cleared. */
export const lockedDevices = () =>
  select(Devices, {
    where: [['lockedUntil', '>', 0]],
    limit: MAX_PAIRED_DEVICES,
  });

export const parentDevices = () =>
  select(Devices, { where: [['kind', '==', 'parent']], limit: MAX_DEVICES });

export const devicesOf = (userId: string) =>
  select(Devices, {
    where: [['userIds', 'array-contains', userId]],
    limit: MAX_DEVICES,
  });
