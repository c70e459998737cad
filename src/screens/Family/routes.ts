import type { Routes } from '../../navigation/route';

export type FamilyParams = {
  ChildForm: { childId?: string };
  Parents: undefined;
};

export const familyRoutes: Routes<FamilyParams> = {
  ChildForm: { for: ['parent'], load: () => import('./ChildFormScreen') },
  Parents: { for: ['parent'], load: () => import('./ParentsScreen') },
};
