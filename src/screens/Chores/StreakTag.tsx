import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';

/** One day is not yet a streak. */
export function StreakTag({ days }: { days: number }) {
  const { t } = useTranslation();
  return days > 1 ? (
    <Tag icon="fire" tone="amber" label={t('chores.streak', { days })} />
  ) : null;
}
