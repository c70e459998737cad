import type { Routes } from '../../navigation/route';

export type MoneyParams = {
  Fund: { amountCents?: number };
  Bonus: { childId?: string };
  MoveMoney: { childId?: string };
  CashOut: { childId?: string };
  Withdraw: undefined;
};

export const moneyRoutes: Routes<MoneyParams> = {
  Fund: { for: ['parent'], load: () => import('./FundScreen') },
  Bonus: { for: ['parent'], load: () => import('./BonusScreen') },
  MoveMoney: {
    for: ['parent', 'child'],
    load: () => import('./MoveMoneyScreen'),
  },
  CashOut: { for: ['parent'], load: () => import('./CashOutScreen') },
  Withdraw: { for: ['parent'], load: () => import('./WithdrawScreen') },
};
