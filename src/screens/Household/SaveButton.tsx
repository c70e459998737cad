import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useOfflineReason } from '../../hooks/useOfflineReason';

interface Props {
  busy: boolean;
  error: string | undefined;
  onPress(): void;
}

export function SaveButton({ error, ...button }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorBanner text={error} />
      <Button
        {...button}
        label={t('household.save')}
        disabledReason={useOfflineReason()}
      />
    </>
  );
}
