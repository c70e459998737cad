import type { Routes } from '../../navigation/route';

export type SignInParams = {
  Welcome: undefined;
};

export const signInRoutes: Routes<SignInParams> = {};
