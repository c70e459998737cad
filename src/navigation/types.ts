import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParams } from '../screens/Account/routes';
import type { ActivityParams } from '../screens/Activity/routes';
import type { CardParams } from '../screens/Card/routes';
import type { ChoresParams } from '../screens/Chores/routes';
import type { DevicesParams } from '../screens/Devices/routes';
import type { FamilyParams } from '../screens/Family/routes';
import type { GoalsParams } from '../screens/Goals/routes';
import type { HomeParams } from '../screens/Home/routes';
import type { HouseholdParams } from '../screens/Household/routes';
import type { MoneyParams } from '../screens/Money/routes';
import type { PaydayParams } from '../screens/Payday/routes';
import type { ReportParams } from '../screens/Report/routes';
import type { SignInParams } from '../screens/SignIn/routes';
import type { SpendParams } from '../screens/Spend/routes';

export type RootParams = SignInParams &
  FamilyParams &
  DevicesParams &
  AccountParams &
  HouseholdParams &
  ChoresParams &
  PaydayParams &
  MoneyParams &
  ActivityParams &
  SpendParams &
  CardParams &
  HomeParams &
  GoalsParams &
  ReportParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
