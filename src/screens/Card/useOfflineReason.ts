import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';

/** Why the card's controls are disabled, while they are. */
export function useOfflineReason() {
  const { t } = useTranslation();
  return useOnline() ? undefined : t('card.offline');
}
