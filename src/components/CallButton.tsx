import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '../hooks/useOfflineReason';
import { Button, type ButtonProps } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Text } from './Text';

interface Props extends ButtonProps {
  /** A failure that belongs to no one field. */
  error?: string;
  /** For a long form, whose marked field may have scrolled out of view. */
  fieldErrors?: object;
}

/** A button that needs the server, under the reason why it last failed. See also MoneyButton. */
export function CallButton({
  error,
  fieldErrors = {},
  disabledReason,
  ...button
}: Props) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorBanner text={error} />
      {!error && Object.keys(fieldErrors).length > 0 && (
        <Text variant="caption" tone="red" align="center">
          {t('common.fixFields')}
        </Text>
      )}
      <Button
        {...button}
        disabledReason={useOfflineReason() ?? disabledReason}
      />
    </>
  );
}
