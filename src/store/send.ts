import type { CallInput, CallName, CallResult } from '../../domain/calls';
import { newId } from '../../domain/ids';
import type { Outcome } from '../api/api';
import { connectionChanged } from './connection';
import { expected, unexpected, type Expectation } from './live';
import { operationBegan, operationEnded } from './operations';
import { signOut } from './signIn';
import type { Thunk } from './types';

export const RETRY_MS = 2000;
/** How long a confirmed change waits for its snapshot, which may come after the answer. */
const SNAPSHOT_WAIT_MS = 5000;
const MAX_SERVER_FAULTS = 3;

export type Sending<N extends CallName> = Thunk<
  Promise<Outcome<CallResult<N>>>
>;

/** The calls that carry an `operationId`. */
export type OperationName = {
  [N in CallName]: CallInput<N> extends { operationId: string }
    ? string extends keyof CallInput<N>
      ? never
      : N
    : never;
}[CallName];

/** One try of one call. */
export const send =
  <N extends CallName>(name: N, input: CallInput<N>): Sending<N> =>
  async (dispatch, getState, { api }) => {
    const sender = getState().session.current;
    const outcome = await (await api()).call(name, input);
    const code = outcome.ok ? undefined : outcome.cause.code;
    dispatch(connectionChanged({ answering: code !== 'unreachable' }));
    if (code === 'signedOut' && getState().session.current === sender) {
      await dispatch(signOut({ revoked: true }));
    }
    return outcome;
  };

/** Shows a call's result at once, and takes it back if the call fails. */
export const optimistically =
  <N extends CallName>(
    expectations: Expectation[],
    sending: Sending<N>,
  ): Sending<N> =>
  async dispatch => {
    const callId = newId();
    dispatch(expected({ callId, expectations }));
    const outcome = await dispatch(sending);
    const forget = () => dispatch(unexpected(callId));
    if (outcome.ok && expectations.length > 0) {
      setTimeout(forget, SNAPSHOT_WAIT_MS);
    } else {
      forget();
    }
    return outcome;
  };

/** Sends a money call again and again, with the same id, until the server says what became of it. */
export const sendUntilKnown =
  <N extends OperationName>(
    name: N,
    input: CallInput<N> & { operationId: string },
    summary: string,
    onUnknown?: () => void,
  ): Sending<N> =>
  async (dispatch, getState) => {
    const sender = getState().session.current;
    dispatch(operationBegan({ name, input, summary }));
    for (let faults = 0; ; ) {
      const outcome = await dispatch(send(name, input));
      if (outcome.ok || outcome.refused) {
        dispatch(operationEnded(input.operationId));
        return outcome;
      }
      onUnknown?.();
      await new Promise(resolve => setTimeout(resolve, RETRY_MS));
      faults += Number(outcome.cause.code === 'serverFault');
      if (
        faults === MAX_SERVER_FAULTS ||
        getState().session.current !== sender
      ) {
        return outcome;
      }
    }
  };
