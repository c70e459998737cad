import type { Routes } from '../../navigation/route';

export type GoalsParams = {
  Goals: { childId: string };
  GoalForm: { goalId?: string };
};

export const goalsRoutes: Routes<GoalsParams> = {
  Goals: { for: ['parent', 'child'], load: () => import('./GoalsScreen') },
  GoalForm: { for: ['child'], load: () => import('./GoalFormScreen') },
};
