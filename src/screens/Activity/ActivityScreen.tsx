import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CHILD_TOPICS, FAMILY_TOPICS } from '../../../domain/activity/filter';
import type { ActivityEvent } from '../../../domain/activity/paging';
import { childOptions } from '../../components/ChildPicker';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useChildren } from '../../hooks/useFamily';
import type { ParentTabParams } from '../Home/routes';
import { FilteredFeed } from './FilteredFeed';

const TOPICS = [
  'everything',
  'chores',
  'money',
  ...CHILD_TOPICS,
  ...FAMILY_TOPICS,
] as const;

export default function ActivityScreen({
  route,
  navigation,
}: BottomTabScreenProps<ParentTabParams, 'Activity'>) {
  const { t } = useTranslation();
  const children = useChildren().data ?? [];
  const child = children.find(({ id }) => id === route.params?.childId);
  // A tab stays mounted behind the others, where its listeners would go on being billed.
  const showing = useNavigationState(
    ({ routes, index }) => routes[index]?.key === route.key,
  );
  const nameOf = ({ childId }: ActivityEvent) =>
    childId
      ? children.find(({ id }) => id === childId)?.displayName ??
        t('activity.formerChild')
      : undefined;
  const empty = (
    <EmptyState
      icon="history"
      title={t('activity.empty.title')}
      hint={t('activity.empty.hint')}
      action={{
        label: t('activity.empty.action'),
        onPress: () => navigation.navigate('Chores'),
      }}
    />
  );
  return (
    <Screen title={t('activity.title')} scroll={false}>
      {showing && (
        <FilteredFeed
          childId={child?.id ?? null}
          topics={TOPICS}
          nameOf={child ? undefined : nameOf}
          empty={empty}
        >
          {children.length > 0 && (
            <ChipGroup
              scroll
              label={t('activity.child')}
              options={[
                { value: null, label: t('activity.everyone') },
                ...childOptions(children),
              ]}
              value={child?.id ?? null}
              onChange={id =>
                navigation.setParams({ childId: id ?? undefined })
              }
            />
          )}
        </FilteredFeed>
      )}
    </Screen>
  );
}
