import type { Routes } from '../../navigation/route';

export type FamilyParams = {
  ChildForm: { childId?: string };
};

export const familyRoutes: Routes<FamilyParams> = {};
