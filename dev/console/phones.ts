import { FORMAT_VERSION } from '../../domain/collections';
import type { Session } from '../../domain/session';
import { DEVICE_KEY, SESSION_KEY } from '../../src/store/saved';
import type { DemoSignIn } from '../demo/logins';

/** The console's two phones, which share its page's storage. */
export type Device = Session['role'];

export const sessionOn = (device: Device): Session | undefined =>
  JSON.parse(localStorage.getItem(`${device}/${SESSION_KEY}`) ?? '{}').data;

function erase(device: Device) {
  // Firebase Auth ends its keys with the device's name.
  Object.keys(localStorage)
    .filter(key => key.startsWith(`${device}/`) || key.endsWith(`:${device}`))
    .forEach(key => localStorage.removeItem(key));
}

export function resetPhone(device: Device) {
  erase(device);
  window.open(`/?device=${device}`, device);
}

export function signInOnPhone({ session, token, pairing }: DemoSignIn) {
  const device = session.role;
  erase(device);
  localStorage.setItem(
    `${device}/${DEVICE_KEY}`,
    JSON.stringify({
      version: FORMAT_VERSION,
      data: { appearance: 'system', pairing },
    }),
  );
  window.open(`/?${new URLSearchParams({ device, token })}`, device);
}
