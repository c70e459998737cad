import type { Routes } from '../../navigation/route';

export type ChoresParams = {
  ChoreLibrary: { childId?: string };
  ChoreForm: { choreId?: string; childId?: string };
  MyWeek: undefined;
  AwayDays: { childId?: string };
};

export const choresRoutes: Routes<ChoresParams> = {};
