import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { delay, once } from 'es-toolkit';
import type { Firebase } from '../api/firebase';
import type { Platform } from '../services/platform';
import { keepAsOfCurrent } from './asOf';
import { connectionChanged } from './connection';
import { recoverConnection, saveChanges } from './effects';
import { clearRemindersOnLeaving } from './reminders';
import { rootReducer } from './rootReducer';
import { restore } from './signIn';
import { replayTicks } from './tickQueue';
import type { Dispatch, RootState, Services, Thunk } from './types';

export function createStore(
  platform: Platform,
  connect: () => Promise<Firebase>,
) {
  const services: Services = {
    platform,
    subscriptions: new Map(),
    api: once(async () => {
      // Loading Firebase blocks the thread, so the first screen is drawn from the cache before it.
      await delay(0);
      const [{ openApi }, firebase] = await Promise.all([
        import('../api/openApi'),
        connect(),
      ]);
      return openApi(firebase);
    }),
  };

  const effects = createListenerMiddleware<RootState, Dispatch, Services>({
    extra: services,
    onError: platform.reportCrash,
  });
  saveChanges(effects.startListening);
  recoverConnection(effects.startListening);
  replayTicks(effects.startListening);
  clearRemindersOnLeaving(effects.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      defaults({ thunk: { extraArgument: services } }).prepend(
        effects.middleware,
      ),
  });
}

/** Restores the last session and follows the network, until the returned function is called. */
export const start =
  (): Thunk<() => void> =>
  (dispatch, getState, { platform }) => {
    dispatch(restore()).catch(platform.reportCrash);
    const stops = [
      platform.watchNetwork(network =>
        dispatch(connectionChanged({ network })),
      ),
      dispatch(keepAsOfCurrent()),
    ];
    return () => stops.forEach(stop => stop());
  };
