import type { TypedStartListening } from '@reduxjs/toolkit';
import {
  DEVICE_KEY,
  PERSONAL_SLICES,
  personalKey,
  writeSaved,
  type PersonalSlice,
} from './saved';
import { RETRY_MS, send } from './send';
import type { Dispatch, RootState, Services } from './types';

export type StartListening = TypedStartListening<RootState, Dispatch, Services>;

/** Snapshots come in bursts, and the cache is the one large slice. */
const CACHE_DELAY_MS = 200;
const MAX_PING_GAP_MS = 15_000;

export function saveChanges(startListening: StartListening) {
  startListening({
    predicate: (_, state, before) =>
      before.session.known && state.device !== before.device,
    effect: (_, { getState, extra }) =>
      writeSaved(extra.platform, DEVICE_KEY, getState().device),
  });

  for (const slice of Object.keys(PERSONAL_SLICES) as PersonalSlice[]) {
    startListening({
      predicate: (_, state, before) =>
        state.session === before.session && state[slice] !== before[slice],
      async effect(_, { getState, extra, cancelActiveListeners, delay }) {
        if (slice === 'live') {
          cancelActiveListeners();
          await delay(CACHE_DELAY_MS);
        }
        const { session, [slice]: data } = getState();
        if (session.current) {
          const key = personalKey(session.current.userId, slice);
          await writeSaved(extra.platform, key, data);
        }
      },
    });
  }
}

export function recoverConnection(startListening: StartListening) {
  startListening({
    predicate: (_, { connection }, before) =>
      connection.network && !before.connection.network,
    effect: async (_, { extra }) => (await extra.api()).reconnect(),
  });

  startListening({
    predicate: (_, { connection }, before) =>
      connection !== before.connection &&
      connection.network &&
      !connection.answering,
    async effect(_, { dispatch, getState, cancelActiveListeners, delay }) {
      cancelActiveListeners();
      const isWaiting = ({ connection }: RootState) =>
        connection.network && !connection.answering;
      for (let gap = RETRY_MS / 4; isWaiting(getState()); gap *= 2) {
        await delay(Math.min(gap, MAX_PING_GAP_MS));
        await dispatch(send('ping', {}));
      }
    },
  });
}
