import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks/usePlatform';
import { useToast } from '../../hooks/useToast';

export function useOpenCheckout() {
  const { t } = useTranslation();
  const toast = useToast();
  const platform = usePlatform();
  return (url: string) =>
    platform.openUrl(url).catch(() => toast.show(t('money.topUp.noBrowser')));
}
