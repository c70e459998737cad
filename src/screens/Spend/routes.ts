import type { Routes } from '../../navigation/route';

export type SpendParams = {
  SpendHub: undefined;
  Wallet: { childId: string };
  MyRequests: undefined;
};

export const spendRoutes: Routes<SpendParams> = {};
