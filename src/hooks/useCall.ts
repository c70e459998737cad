import { useRef, useState } from 'react';
import type { CallInput, CallName, CallResult } from '../../domain/calls';
import { newId } from '../../domain/ids';
import type { Cause } from '../../domain/refusal';
import type { Outcome } from '../api/api';
import { describeCause } from '../i18n/describeCause';
import type { Expectation } from '../store/live';
import {
  optimistically,
  send,
  sendUntilKnown,
  type OperationName,
  type Sending,
} from '../store/send';
import { useAppDispatch } from './useStore';

/**
 * One call at a time. A second tap with the same `key` joins the first. Any other, such as a switch
 * that is flipped back, shows at once and is sent in its turn.
 */
function useSending<N extends CallName>() {
  const dispatch = useAppDispatch();
  const latest = useRef<{
    key: string;
    answer: Promise<Outcome<CallResult<N>>>;
  }>(undefined);
  const [{ busy, cause }, setStatus] = useState<{
    busy: boolean;
    cause?: Cause;
  }>({ busy: false });

  function launch(
    key: string,
    sending: Sending<N>,
    expect: Expectation[] = [],
  ) {
    const earlier = latest.current;
    if (earlier?.key === key) {
      return earlier.answer;
    }
    const inTurn: Sending<N> = earlier
      ? () => earlier.answer.then(() => dispatch(sending))
      : sending;
    setStatus({ busy: true });
    const answer: Promise<Outcome<CallResult<N>>> = dispatch(
      optimistically(expect, inTurn),
    ).then(outcome => {
      if (latest.current?.answer === answer) {
        latest.current = undefined;
        setStatus({
          busy: false,
          cause: outcome.ok ? undefined : outcome.cause,
        });
      }
      return outcome;
    });
    latest.current = { key, answer };
    return answer;
  }

  return {
    launch,
    /** `error` words the last failure, until the next try. */
    status: { busy, cause, error: cause && describeCause(cause) },
  };
}

export function useCall<N extends CallName>(name: N) {
  const { launch, status } = useSending<N>();
  return {
    ...status,
    run: (input: CallInput<N>, options?: { expect?: Expectation[] }) =>
      launch(JSON.stringify(input), send(name, input), options?.expect),
  };
}

/** An id made when the form opens, so that sending the form twice does its work once. */
export const useOperationId = () => useState(newId)[0];

/**
 * For a call that moves money. While its outcome is unknown it is `checking`, and is retried with
 * the same id. A form that stays open for a second operation calls `renew` first.
 */
export function useMoneyCall<N extends OperationName>(name: N) {
  const { launch, status } = useSending<N>();
  const [operationId, setOperationId] = useState(newId);
  const [unknown, setUnknown] = useState(false);

  function run(
    fields: Omit<CallInput<N>, 'operationId'>,
    { summary, expect }: { summary: string; expect?: Expectation[] },
  ) {
    const input = { ...fields, operationId } as CallInput<N> & {
      operationId: string;
    };
    return launch(
      operationId,
      sendUntilKnown(name, input, summary, () => setUnknown(true)),
      expect,
    ).finally(() => setUnknown(false));
  }

  return {
    ...status,
    checking: unknown,
    run,
    renew: () => setOperationId(newId()),
  };
}
