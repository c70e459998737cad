import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActivityFilter, Topic } from '../../../domain/activity/filter';
import { EmptyState } from '../../components/EmptyState';
import { FeedFilters } from './FeedFilters';
import { FeedList, type FeedListProps } from './FeedList';

interface Props extends PropsWithChildren<Omit<FeedListProps, 'filter'>> {
  childId: string | null;
  /** The first is the widest, and is chosen to begin with. */
  topics: readonly [Topic, ...Topic[]];
}

/** A feed under its filters. Children are further filters. */
export function FilteredFeed({
  childId,
  topics,
  empty,
  nameOf,
  children,
}: Props) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Partial<ActivityFilter>>({});
  const filter = { childId, topic: topics[0], ...chosen };
  const narrowed =
    filter.topic !== topics[0] || filter.firstDay || filter.lastDay;
  const noMatch = (
    <EmptyState
      icon="filter-variant-remove"
      tone="neutral"
      title={t('activity.noMatch.title')}
      hint={t('activity.noMatch.hint')}
      action={{
        label: t('activity.noMatch.clear'),
        onPress: () => setChosen({}),
      }}
    />
  );
  return (
    <>
      <FeedFilters
        filter={filter}
        topics={topics}
        onChange={changes => setChosen({ ...chosen, ...changes })}
      >
        {children}
      </FeedFilters>
      <FeedList
        key={JSON.stringify(filter)}
        filter={filter}
        nameOf={nameOf}
        empty={narrowed ? noMatch : empty}
      />
    </>
  );
}
