import type { Routes } from '../../navigation/route';

export type ChoresParams = {
  ChoreLibrary: { childId?: string };
  ChoreForm: { choreId?: string; childId?: string };
  MyWeek: undefined;
  AwayDays: { childId?: string };
  AwayForm: { childId?: string };
};

export const choresRoutes: Routes<ChoresParams> = {
  ChoreLibrary: { for: ['parent'], load: () => import('./ChoresScreen') },
  ChoreForm: { for: ['parent'], load: () => import('./ChoreFormScreen') },
  MyWeek: { for: ['child'], load: () => import('./MyWeekScreen') },
  AwayDays: { for: ['parent'], load: () => import('./AwayDaysScreen') },
  AwayForm: { for: ['parent'], load: () => import('./AwayFormScreen') },
};
