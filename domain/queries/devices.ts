import { select } from '../query';
import { Devices } from '../records/devices';

export const MAX_DEVICES = 30;

export const familyDevices = () => select(Devices, { limit: MAX_DEVICES });

export const parentDevices = () =>
  select(Devices, { where: [['kind', '==', 'parent']], limit: MAX_DEVICES });

export const devicesOf = (userId: string) =>
  select(Devices, {
    where: [['userIds', 'array-contains', userId]],
    limit: MAX_DEVICES,
  });
