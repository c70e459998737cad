import type { Routes } from '../../navigation/route';

export type DevicesParams = {
  Devices: undefined;
  PairDevice: { childId?: string };
};

export const devicesRoutes: Routes<DevicesParams> = {};
