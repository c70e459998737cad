import { useRef, useState } from 'react';
import type { CallInput, CallResult } from '../../../domain/calls';
import type { SignIn } from '../../../domain/session';
import type { Outcome } from '../../api/api';
import { useCall } from '../../hooks/useCall';
import { useAppDispatch } from '../../hooks/useStore';
import { signIn } from '../../store/signIn';

type EntryName =
  | 'requestCode'
  | 'verifyCode'
  | 'createFamily'
  | 'joinFamily'
  | 'recoverAccount'
  | 'pairDevice'
  | 'signInChild';

export interface EntryStatus {
  busy: boolean;
  /** The last try got no answer, from our server or from Firebase Auth. */
  outage?: boolean;
}

const NO_ANSWER = {
  ok: false,
  refused: false,
  cause: { code: 'unreachable' },
} as const;

/** A call answers with a sign-in itself, or with an object that may hold one. */
function signInFrom(result: unknown): SignIn | undefined {
  const answer = (result ?? {}) as SignIn | { signIn?: SignIn };
  return 'token' in answer ? answer : answer.signIn;
}

/** A call made before signing in. If it answers with a sign-in, the app opens as that person. */
export function useEntryCall<N extends EntryName>(name: N) {
  const dispatch = useAppDispatch();
  const call = useCall(name);
  const [status, setStatus] = useState<EntryStatus>({
    busy: false,
    outage: false,
  });
  const granted = useRef<{ asked: string; outcome: Outcome<CallResult<N>> }>(
    undefined,
  );

  async function enter(input: CallInput<N>): Promise<Outcome<CallResult<N>>> {
    const asked = JSON.stringify(input);
    // A code works once, so a retry goes on with the token that it has already bought.
    const outcome =
      granted.current?.asked === asked
        ? granted.current.outcome
        : await call.run(input);
    const grant = outcome.ok && signInFrom(outcome.result);
    if (!grant) {
      return outcome;
    }
    granted.current = { asked, outcome };
    return dispatch(signIn(grant)).then(
      () => outcome,
      () => NO_ANSWER,
    );
  }

  async function run(input: CallInput<N>) {
    setStatus({ busy: true, outage: false });
    const outcome = await enter(input);
    setStatus({ busy: false, outage: !outcome.ok && !outcome.refused });
    return outcome;
  }

  return { ...status, run };
}
