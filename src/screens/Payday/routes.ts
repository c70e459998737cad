import type { Routes } from '../../navigation/route';

export type PaydayParams = {
  PaydayPreview: { paydayId?: string };
  PaySlips: { childId: string };
  PaySlip: { childId: string; paydayId: string };
  Interest: { childId?: string };
};

const MEMBERS = ['parent', 'child'] as const;

export const paydayRoutes: Routes<PaydayParams> = {
  PaydayPreview: {
    for: ['parent'],
    load: () => import('./PaydayPreviewScreen'),
  },
  PaySlips: { for: MEMBERS, load: () => import('./PaySlipsScreen') },
  PaySlip: { for: MEMBERS, load: () => import('./PaySlipScreen') },
  Interest: { for: MEMBERS, load: () => import('./InterestScreen') },
};
