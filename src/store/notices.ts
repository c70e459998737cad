import * as z from 'zod';
import { newId } from '../../domain/ids';
import { NOTICE_KINDS, type PushMessage } from '../../domain/notices';
import { wordNotice } from '../i18n/wordNotice';
import type { Platform } from '../services/platform';
import { readSaved, writeSaved } from './saved';
import { send } from './send';
import type { Thunk } from './types';

const REGISTRATION_KEY = 'pushRegistration';

/** The app says everything that a notice does, so a failure here is reported and breaks nothing. */
export async function harmlessly<T>(
  platform: Platform,
  act: () => T | Promise<T>,
) {
  try {
    return await act();
  } catch (error) {
    platform.reportCrash(error);
  }
}

/** Gives undefined when the device cannot say. */
export const askToShowNotices =
  (): Thunk<Promise<boolean | undefined>> =>
  (_, __, { platform }) =>
    harmlessly(platform, () => platform.notifier.requestPermission());

export const openNoticeSettings =
  (): Thunk =>
  (_, __, { platform }) =>
    harmlessly(platform, () => platform.notifier.openSettings());

/** Tells the server where this device can be reached, unless it already knows. */
export const registerForPush =
  (deviceId: string): Thunk<Promise<void>> =>
  (dispatch, _, { platform }) =>
    harmlessly(platform, async () => {
      if (!platform.push) {
        return;
      }
      const address = await platform.push.register();
      const registration = `${deviceId} ${address}`;
      const last = await readSaved(platform, REGISTRATION_KEY, z.string());
      if (last === registration) {
        return;
      }
      const outcome = await dispatch(send('registerPush', { address }));
      if (outcome.ok) {
        await writeSaved(platform, REGISTRATION_KEY, registration);
      }
    });

/** Shows one person's notices and reports their taps, until the returned function is called. */
export const followNotices =
  (userId: string, onTap: (message: PushMessage) => void): Thunk<() => void> =>
  (_, __, { platform }) => {
    const { push, notifier } = platform;
    const ifTheirs =
      (act: (message: PushMessage) => unknown) => (message: PushMessage) => {
        // A newer server may send a kind that this build has no words for.
        if (message.userId === userId && NOTICE_KINDS.includes(message.kind)) {
          harmlessly(platform, () => act(message));
        }
      };
    const show = (message: PushMessage) =>
      notifier.show({ id: newId(), ...wordNotice(message), message });
    const listeners = [
      harmlessly(platform, () => push?.onMessage(ifTheirs(show))),
      harmlessly(platform, () => notifier.onOpen(ifTheirs(onTap))),
    ];
    return () =>
      listeners.forEach(stop =>
        harmlessly(platform, async () => (await stop)?.()),
      );
  };
