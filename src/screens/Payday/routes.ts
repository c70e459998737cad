import type { Routes } from '../../navigation/route';

export type PaydayParams = {
  PaydayPreview: { paydayId?: string };
  PaySlips: { childId: string };
  PaySlip: { childId: string; paydayId: string };
  Interest: { childId?: string };
};

export const paydayRoutes: Routes<PaydayParams> = {};
