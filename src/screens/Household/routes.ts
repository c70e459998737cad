import type { Routes } from '../../navigation/route';

export type HouseholdParams = {
  Settings: undefined;
  DeleteChild: { childId: string };
};

export const householdRoutes: Routes<HouseholdParams> = {};
