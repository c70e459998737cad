import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Api } from '../api/api';
import type { Platform } from '../services/platform';
import type { rootReducer } from './rootReducer';

export interface Subscription {
  users: number;
  stop(): void;
}

/** What thunks are given besides the state. */
export interface Services {
  platform: Platform;
  /** Loads the Firebase SDK the first time. */
  api(): Promise<Api>;
  subscriptions: Map<string, Subscription>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type Dispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
