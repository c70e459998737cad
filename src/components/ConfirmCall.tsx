import type { ComponentProps } from 'react';
import type { CallInput, CallName, CallResult } from '../../domain/calls';
import { useCall } from '../hooks/useCall';
import { useOfflineReason } from '../hooks/useOfflineReason';
import { useWhileMounted } from '../hooks/useWhileMounted';
import { ConfirmSheet } from './ConfirmSheet';

interface Props<N extends CallName>
  extends Omit<
    ComponentProps<typeof ConfirmSheet>,
    'visible' | 'onConfirm' | 'busy' | 'error'
  > {
  name: N;
  input: CallInput<N>;
  onDone?(result: CallResult<N>): void;
}

/** Asks before it makes one call. It closes when the call goes through, and shows why if not. */
export function ConfirmCall<N extends CallName>({
  name,
  input,
  onDone,
  ...sheet
}: Props<N>) {
  const { run, busy, error } = useCall(name);
  const close = useWhileMounted(sheet.onClose);
  const offline = useOfflineReason();

  async function confirm() {
    const outcome = await run(input);
    if (outcome.ok) {
      close();
      onDone?.(outcome.result);
    }
  }

  return (
    <ConfirmSheet
      disabledReason={offline}
      {...sheet}
      visible
      busy={busy}
      error={error}
      onConfirm={confirm}
    />
  );
}
