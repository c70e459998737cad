import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOnline } from '../hooks/useOnline';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { ErrorBanner } from './ErrorBanner';

interface Props extends ButtonProps {
  /** The call's outcome is unknown, and the app is finding out. */
  checking?: boolean;
  /** A failure that belongs to no one field. */
  error?: string;
}

/** A button that moves money. Without the server it is disabled, and says why. */
export function MoneyButton({
  checking,
  error,
  disabledReason,
  ...button
}: Props) {
  const { t } = useTranslation();
  const usable = useOnline() || button.busy;
  useAnnouncement(checking ? t('common.checking') : undefined);
  return (
    <>
      <ErrorBanner text={error} />
      {checking && <Banner icon="sync" text={t('common.checking')} />}
      <Button
        {...button}
        disabledReason={
          usable ? disabledReason : t('common.offline.moneyDisabled')
        }
      />
    </>
  );
}
