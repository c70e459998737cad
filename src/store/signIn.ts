import { sessionSchema, type Session, type SignIn } from '../../domain/session';
import { deviceChanged, deviceSchema } from './device';
import {
  DEVICE_KEY,
  personalKey,
  readPersonal,
  readSaved,
  SESSION_KEY,
  writeSaved,
} from './saved';
import { signedIn, signedOut } from './session';
import type { Services, Thunk } from './types';

function stopListening({ subscriptions }: Services) {
  subscriptions.forEach(subscription => subscription.stop());
  subscriptions.clear();
}

const enter =
  (session: Session): Thunk<Promise<void>> =>
  async (dispatch, _, services) => {
    const saved = await readPersonal(services.platform, session.userId);
    stopListening(services);
    dispatch(signedIn({ session, saved }));
  };

/** Takes the result of a sign-in call. It throws if Firebase Auth cannot be reached. */
export const signIn =
  ({ token, session }: SignIn): Thunk<Promise<void>> =>
  async (dispatch, _, { api, platform }) => {
    await (await api()).signIn(token);
    await writeSaved(platform, SESSION_KEY, session);
    await dispatch(enter(session));
  };

/** Clears the cached records. What the person has queued stays, for their next sign-in. */
export const signOut =
  ({ revoked = false } = {}): Thunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const session = getState().session.current;
    if (!session) {
      // When a person gives up access, a refused listener can overtake the answer to their call.
      if (!revoked) {
        dispatch(signedOut({ revoked }));
      }
      return;
    }
    stopListening(services);
    dispatch(signedOut({ revoked }));
    const { storage } = services.platform;
    await Promise.all([
      storage.removeItem(SESSION_KEY),
      storage.removeItem(personalKey(session.userId, 'live')),
      services.api().then(ready => ready.signOut()),
    ]);
  };

/** Opens the app from the device's storage, and only then asks Firebase Auth whether it agrees. */
export const restore =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { api, platform }) => {
    const [device = {}, saved] = await Promise.all([
      readSaved(platform, DEVICE_KEY, deviceSchema),
      readSaved(platform, SESSION_KEY, sessionSchema),
    ]);
    dispatch(deviceChanged(device));
    if (saved) {
      await dispatch(enter(saved));
      const userId = await (await api()).currentUserId();
      if (userId !== saved.userId && getState().session.current === saved) {
        await dispatch(signOut({ revoked: true }));
      }
      return;
    }
    dispatch(signedOut({ revoked: false }));
    const remembered = await (await api()).currentSession();
    if (remembered && !getState().session.current) {
      await writeSaved(platform, SESSION_KEY, remembered);
      await dispatch(enter(remembered));
    }
  };
