import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Routes } from '../../navigation/route';

export type ParentTabParams = {
  ParentHome: undefined;
  Chores: undefined;
  Approvals: undefined;
  Activity: { childId?: string } | undefined;
};

export type HomeParams = {
  ParentTabs: NavigatorScreenParams<ParentTabParams> | undefined;
  ChildHome: undefined;
  ChildDetail: { childId: string };
};

export const homeRoutes: Routes<HomeParams> = {
  ParentTabs: { for: ['parent'], load: () => import('./ParentTabs') },
  ChildHome: { for: ['child'], load: () => import('./ChildHomeScreen') },
  ChildDetail: { for: ['parent'], load: () => import('./ChildDetailScreen') },
};
