import { MINUTE } from '../../domain/days';
import { selectConnection } from './connection';
import { stillCurrent } from './live';
import type { Thunk } from './types';

/** The clock ticks more often than this unless the app is asleep. */
const SLEEP_MS = 3 * MINUTE;

/**
 * Moves the "as of" time on each minute while listeners are quiet, until the returned function is
 * called. An app that has just woken may not know yet that it is offline, so it waits a minute.
 */
export const keepAsOfCurrent =
  (): Thunk<() => void> =>
  (dispatch, getState, { platform: { clock } }) => {
    let lookedAt = clock.now();
    return clock.watch(() => {
      const gap = Math.abs(clock.now() - lookedAt);
      if (gap < MINUTE) {
        return;
      }
      lookedAt = clock.now();
      if (gap < SLEEP_MS && selectConnection(getState()) === 'online') {
        dispatch(stillCurrent(lookedAt));
      }
    });
  };
