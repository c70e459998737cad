import type { Routes } from '../../navigation/route';

export type GoalsParams = {
  Goals: { childId: string };
  Report: { childId: string };
};

export const goalsRoutes: Routes<GoalsParams> = {};
