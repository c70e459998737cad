import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Stock } from '../../../domain/catalogs';
import type { Routes } from '../../navigation/route';

export type HubTabParams = {
  GiftCards: undefined;
  Invest: undefined;
  Donate: undefined;
};
export type HubTab = keyof HubTabParams;

export type SpendParams = {
  SpendHub: NavigatorScreenParams<HubTabParams> | undefined;
  Stock: Stock & { childId: string };
  Wallet: { childId: string };
  MyRequests: undefined;
};

export const spendRoutes: Routes<SpendParams> = {
  SpendHub: { for: ['child'], load: () => import('./SpendHub') },
  Stock: {
    for: ['parent', 'child'],
    load: () => import('../Invest/StockScreen'),
  },
  Wallet: {
    for: ['parent', 'child'],
    load: () => import('../Wallet/WalletScreen'),
  },
  MyRequests: {
    for: ['child'],
    load: () => import('../Requests/MyRequestsScreen'),
  },
};
