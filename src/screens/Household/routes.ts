import type { Routes } from '../../navigation/route';

export type HouseholdParams = {
  Settings: undefined;
  FamilyDetails: undefined;
  Help: undefined;
  Export: undefined;
  DeleteChild: { childId: string };
  DeleteFamily: undefined;
};

const PARENT = ['parent'] as const;

export const householdRoutes: Routes<HouseholdParams> = {
  Settings: { for: PARENT, load: () => import('./SettingsScreen') },
  FamilyDetails: { for: PARENT, load: () => import('./FamilyDetailsScreen') },
  Help: { for: PARENT, load: () => import('./HelpScreen') },
  Export: { for: PARENT, load: () => import('./ExportScreen') },
  DeleteChild: { for: PARENT, load: () => import('./DeleteChildScreen') },
  DeleteFamily: { for: PARENT, load: () => import('./DeleteFamilyScreen') },
};
