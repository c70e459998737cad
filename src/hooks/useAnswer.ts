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

/** The last answers that are nobody's own and seldom change, so that a second visit does not wait. */
const remembered: Partial<Record<CallName, object>> = {
  listBrands: {},
  listCharities: {},
  chartStock: {},
};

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
  >({ ...remembered[name] });
  const key = JSON.stringify(input);

  const keep = (outcome?: Outcome<CallResult<N>>) =>
    setOutcomes(known =>
      known[key]?.ok && !outcome?.ok ? known : { ...known, [key]: outcome },
    );
  const ask = useEffectEvent(() => {
    if (online && input) {
      dispatch(send(name, input)).then(outcome => {
        if (outcome.ok && name in remembered) {
          remembered[name] = { [key]: outcome };
        }
        keep(outcome);
      });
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
