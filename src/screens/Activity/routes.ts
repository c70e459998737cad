import type { Routes } from '../../navigation/route';

export type ActivityParams = {
  MoneyHistory: { childId: string };
};

export const activityRoutes: Routes<ActivityParams> = {
  MoneyHistory: {
    for: ['parent', 'child'],
    load: () => import('./MoneyHistoryScreen'),
  },
};
