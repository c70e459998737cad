import { useTranslation } from 'react-i18next';
import { CHILD_TOPICS } from '../../../domain/activity/filter';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { FilteredFeed } from './FilteredFeed';

export default function MoneyHistoryScreen({
  route,
}: ScreenProps<'MoneyHistory'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('activity.history.title')} scroll={false}>
      <FilteredFeed
        childId={route.params.childId}
        topics={['money', ...CHILD_TOPICS]}
        empty={
          <EmptyState
            icon="piggy-bank-outline"
            title={t('activity.history.emptyTitle')}
            hint={t('activity.history.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
