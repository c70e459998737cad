import type { PropsWithChildren } from 'react';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Intro, type IntroProps } from '../../components/Intro';
import { Screen } from '../../components/Screen';
import { OutageBanner } from './OutageBanner';
import type { EntryStatus } from './useEntryCall';

interface Props extends PropsWithChildren<IntroProps> {
  title: string;
  call: EntryStatus;
  error: string | undefined;
  submitLabel: string;
  /** If set, the submit button is disabled and this text is rendered with it. */
  disabledReason?: string;
  onSubmit(): void;
}

/** One step on the way in. */
export function EntryForm({
  title,
  call,
  error,
  submitLabel,
  disabledReason,
  onSubmit,
  children,
  ...intro
}: Props) {
  const footer = call.outage ? (
    <OutageBanner onRetry={onSubmit} />
  ) : (
    <>
      <ErrorBanner text={call.busy ? undefined : error} />
      <Button
        label={submitLabel}
        busy={call.busy}
        disabledReason={disabledReason}
        onPress={onSubmit}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Intro {...intro} />
      {children}
    </Screen>
  );
}
