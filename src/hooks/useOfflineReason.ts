import { useTranslation } from 'react-i18next';
import { useOnline } from './useOnline';

/** Why a control whose change cannot be queued is disabled, while it is. */
export function useOfflineReason() {
  const { t } = useTranslation();
  return useOnline() ? undefined : t('common.offline.needsConnection');
}
