import type { Routes } from '../../navigation/route';

export type AccountParams = {
  ChangePhone: undefined;
  RecoveryCode: undefined;
  LostPhone: undefined;
};

export const accountRoutes: Routes<AccountParams> = {
  ChangePhone: { for: ['parent'], load: () => import('./ChangePhoneScreen') },
  RecoveryCode: { for: ['parent'], load: () => import('./RecoveryCodeScreen') },
  LostPhone: { for: ['parent'], load: () => import('./LostPhoneScreen') },
};
