import type { Routes } from '../../navigation/route';

export type MoneyParams = {
  Fund: { amountCents?: number };
  Bonus: { childId?: string };
  MoveMoney: { childId?: string };
  CashOut: { childId?: string };
  Withdraw: undefined;
};

export const moneyRoutes: Routes<MoneyParams> = {};
