import type { ButtonProps } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { MoneyButton } from '../../components/MoneyButton';

interface Props extends ButtonProps {
  call: { busy: boolean; checking?: boolean };
  /** A failure that belongs to no one field. */
  error: string | undefined;
}

export function MoneyFooter({ call, error, ...button }: Props) {
  return (
    <>
      <ErrorBanner text={error} />
      <MoneyButton {...button} busy={call.busy} checking={call.checking} />
    </>
  );
}
