import type { Routes } from '../../navigation/route';

export type CardParams = {
  SpendCard: { childId: string };
  OrderCard: {
    childId: string;
    replaces?: { id: string; dailyLimitCents: number };
  };
};

export const cardRoutes: Routes<CardParams> = {
  SpendCard: {
    for: ['parent', 'child'],
    load: () => import('./SpendCardScreen'),
  },
  OrderCard: { for: ['parent'], load: () => import('./OrderCardScreen') },
};
