import { delay } from 'es-toolkit';
import { httpsCallable, type FunctionsError } from 'firebase/functions';
import type { CallInput, CallName, CallResult } from '../../domain/calls';
import { callPath } from '../../domain/calls/path';
import type { Cause } from '../../domain/refusal';
import type { Outcome } from './api';
import type { Firebase } from './firebase';

const TIMEOUT_MS = 30_000;

export async function call<N extends CallName>(
  { auth, functions }: Firebase,
  name: N,
  input: CallInput<N>,
): Promise<Outcome<CallResult<N>>> {
  const callable = httpsCallable<unknown, CallResult<N>>(
    functions,
    callPath(name),
    { timeout: TIMEOUT_MS },
  );
  // What the tap changed is drawn before the work of sending begins.
  await delay(0);
  try {
    // If it cannot renew the token, the SDK calls without one, which the server reads as signed out.
    await auth.authStateReady();
    await auth.currentUser?.getIdToken();
    // The SDK would send an undefined field as null, which is a different input.
    const { data } = await callable(JSON.parse(JSON.stringify(input)));
    return { ok: true, result: data };
  } catch (error) {
    const { code, details } = error as FunctionsError;
    if (code === 'functions/failed-precondition') {
      return { ok: false, refused: true, cause: details as Cause };
    }
    const fault = code === 'functions/unknown' ? 'serverFault' : 'unreachable';
    return { ok: false, refused: false, cause: { code: fault } };
  }
}
