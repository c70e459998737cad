import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';

/** A parent's changes are not queued, so their controls wait for a connection. */
export function useOfflineReason() {
  const { t } = useTranslation();
  return useOnline() ? undefined : t('chores.offline');
}
