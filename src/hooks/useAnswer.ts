import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import type { CallInput, CallName, CallResult } from '../../domain/calls';
import type { Cause } from '../../domain/refusal';
import type { Outcome } from '../api/api';
import { send } from '../store/send';
import type { Live } from './useLive';
import { useOnline } from './useOnline';
import { useAppDispatch } from './useStore';

export interface Answer<Data> extends Live<Data> {
  /** Why it failed. */
  cause?: Cause;
}

/**
 * The result of a call that only reads, kept in memory for as long as the component is mounted. It
 * asks again when the input or `edition` changes and when the connection returns, and asks nothing
 * while the input is null. An answer that could not be renewed stays.
 */
export function useAnswer<N extends CallName>(
  name: N,
  input: CallInput<N> | null,
  edition?: unknown,
): Answer<CallResult<N>> {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [attempt, tryAgain] = useReducer(count => count + 1, 0);
  const [outcomes, setOutcomes] = useState<
    Record<string, Outcome<CallResult<N>> | undefined>
  >({});
  const key = JSON.stringify(input);

  const keep = (outcome?: Outcome<CallResult<N>>) =>
    setOutcomes(known =>
      known[key]?.ok && !outcome?.ok ? known : { ...known, [key]: outcome },
    );
  const ask = useEffectEvent(() => {
    if (online && input) {
      dispatch(send(name, input)).then(keep);
    }
  });
  useEffect(() => ask(), [key, online, attempt, edition]);

  const outcome = outcomes[key];
  return {
    data: outcome?.ok ? outcome.result : undefined,
    cause: outcome?.ok ? undefined : outcome?.cause,
    failed: outcome?.ok === false,
    retry() {
      keep(undefined);
      tryAgain();
    },
  };
}
