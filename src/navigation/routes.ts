import { accountRoutes } from '../screens/Account/routes';
import { activityRoutes } from '../screens/Activity/routes';
import { cardRoutes } from '../screens/Card/routes';
import { choresRoutes } from '../screens/Chores/routes';
import { devicesRoutes } from '../screens/Devices/routes';
import { familyRoutes } from '../screens/Family/routes';
import { goalsRoutes } from '../screens/Goals/routes';
import { homeRoutes } from '../screens/Home/routes';
import { householdRoutes } from '../screens/Household/routes';
import { moneyRoutes } from '../screens/Money/routes';
import { paydayRoutes } from '../screens/Payday/routes';
import { reportRoutes } from '../screens/Report/routes';
import { signInRoutes } from '../screens/SignIn/routes';
import { spendRoutes } from '../screens/Spend/routes';
import type { Routes } from './route';
import type { RootParams } from './types';

export const routes: Routes<RootParams> = {
  ...signInRoutes,
  ...familyRoutes,
  ...devicesRoutes,
  ...accountRoutes,
  ...householdRoutes,
  ...choresRoutes,
  ...paydayRoutes,
  ...moneyRoutes,
  ...activityRoutes,
  ...spendRoutes,
  ...cardRoutes,
  ...homeRoutes,
  ...goalsRoutes,
  ...reportRoutes,
};
