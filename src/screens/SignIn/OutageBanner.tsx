import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

export function OutageBanner({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Banner
      variant="error"
      icon="cloud-off-outline"
      title={t('signIn.outage.title')}
      text={t('signIn.outage.text')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
