import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';

export function LateTag() {
  const { t } = useTranslation();
  return <Tag icon="sync-alert" tone="amber" label={t('chores.syncedLate')} />;
}
