import type { ErrorEvent } from '@sentry/react-native';
import { omit, pick } from 'es-toolkit';

/** Keeps what kind of error it was, where, and on what phone. Its message may quote what was typed. */
export const withoutPersonalData = (event: ErrorEvent): ErrorEvent => ({
  ...pick(event, [
    'type',
    'event_id',
    'timestamp',
    'level',
    'platform',
    'release',
    'dist',
    'environment',
    'sdk',
    'debug_meta',
  ]),
  contexts: {
    os: event.contexts?.os,
    device: { model: event.contexts?.device?.model },
  },
  exception: {
    values: event.exception?.values?.map(each => omit(each, ['value'])),
  },
});
