import { Families } from '../../domain/records/family';
import type { Observer, Source } from '../api/api';
import { connectionChanged } from './connection';
import { keyOf, listenerFailed, rowsArrived, watchedChanged } from './live';
import { signOut } from './signIn';
import type { Subscription, Thunk } from './types';

/** A listener outlasts its screen by this long, so that going straight back reads nothing again. */
const LINGER_MS = 3000;

const subscribe =
  (familyId: string, source: Source, key: string): Thunk<Subscription> =>
  (dispatch, _, { api, platform, subscriptions }) => {
    // Every member may read the family, so its listener speaks for the connection and the sign-in.
    const isFamily = source.collection === Families;
    const observer: Observer = {
      onRows(rows) {
        dispatch(rowsArrived({ key, rows, at: platform.clock.now() }));
        if (isFamily) {
          dispatch(connectionChanged({ listening: true }));
        }
      },
      onStale() {
        if (isFamily) {
          dispatch(connectionChanged({ listening: false }));
        }
      },
      onError(denied) {
        subscriptions.delete(key);
        dispatch(listenerFailed(key));
        if (isFamily && denied) {
          dispatch(signOut({ revoked: true }));
        }
      },
    };
    const started = api().then(ready =>
      ready.listen(familyId, source, observer),
    );
    return { users: 0, stop: () => started.then(stop => stop()) };
  };

/** Keeps a source's rows in the store until the returned function is called. Watchers share a listener. */
export const watch =
  (familyId: string, source: Source): Thunk<() => void> =>
  (dispatch, _, { subscriptions }) => {
    const key = keyOf(source);
    const noteWatched = () =>
      dispatch(watchedChanged([...subscriptions.keys()]));
    const subscription =
      subscriptions.get(key) ?? dispatch(subscribe(familyId, source, key));
    subscription.users += 1;
    if (!subscriptions.has(key)) {
      subscriptions.set(key, subscription);
      noteWatched();
    }

    function release() {
      subscription.users -= 1;
      if (subscription.users === 0 && subscriptions.get(key) === subscription) {
        subscription.stop();
        subscriptions.delete(key);
        noteWatched();
      }
    }
    return () => {
      setTimeout(release, LINGER_MS);
    };
  };
