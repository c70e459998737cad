import { urlsFrom } from '../addresses';
import { createConsoleClient } from '../console/client';

export const appPort = Number(window.location.port);
export const backend = createConsoleClient(urlsFrom(appPort).functions);

/** Each `?device=` has its own storage and sign-in, so one browser can hold a whole family. */
export const device =
  new URLSearchParams(window.location.search).get('device') ?? 'phone';

/** Reads a setting from the address and removes it, so that a reload does not apply it again. */
export function takeParam(name: 'token' | 'clockOffset' | 'notifications') {
  const url = new URL(window.location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  window.history.replaceState(window.history.state, '', url);
  return value;
}
