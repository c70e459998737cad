import type { Routes } from '../../navigation/route';

export type PaydayParams = {
  PaydayPreview: { paydayId?: string };
  PaySlips: { childId: string };
  PaySlip: { childId: string; paydayId: string };
};

export const paydayRoutes: Routes<PaydayParams> = {};
