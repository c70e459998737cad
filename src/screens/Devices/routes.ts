import type { Routes } from '../../navigation/route';

export type DevicesParams = {
  Devices: undefined;
  PairDevice: { childId?: string } | undefined;
};

export const devicesRoutes: Routes<DevicesParams> = {
  Devices: { for: ['parent'], load: () => import('./DevicesScreen') },
  PairDevice: { for: ['parent'], load: () => import('./PairDeviceScreen') },
};
