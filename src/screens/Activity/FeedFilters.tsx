import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ActivityFilter, Topic } from '../../../domain/activity/filter';
import type { Day } from '../../../domain/days';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { useToday } from '../../hooks/useClock';
import { formatDayWithYear, formatMonthDay } from '../../i18n/dates';
import { contentColumn, space } from '../../theme/scales';
import { DatesSheet } from './DatesSheet';

function useDatesLabel({ firstDay, lastDay }: ActivityFilter) {
  const { t } = useTranslation();
  const year = useToday().slice(0, 4);
  const word = (day?: Day) =>
    day && (day.startsWith(year) ? formatMonthDay : formatDayWithYear)(day);
  const [first, last] = [word(firstDay), word(lastDay)];
  if (first && last) {
    return first === last
      ? first
      : t('activity.dates.between', { first, last });
  }
  if (first) {
    return t('activity.dates.since', { first });
  }
  return last ? t('activity.dates.until', { last }) : t('activity.dates.any');
}

interface Props extends PropsWithChildren {
  filter: ActivityFilter;
  /** The first is the widest. */
  topics: readonly Topic[];
  onChange(changes: Partial<ActivityFilter>): void;
}

/** The type and date filters. Children go above them. */
export function FeedFilters({ filter, topics, onChange, children }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'topic' | 'dates'>();
  const topicLabel = t(`activity.topics.${filter.topic}`);
  const datesLabel = useDatesLabel(filter);
  const close = () => setOpen(undefined);
  function choose(changes: Partial<ActivityFilter>) {
    close();
    onChange(changes);
  }
  return (
    <Stack gap="sm" style={styles.filters}>
      {children}
      <Row wrap gap="sm">
        <Chip
          grow
          icon="filter-variant"
          label={topicLabel}
          accessibilityLabel={t('activity.type.chosen', { label: topicLabel })}
          selected={filter.topic !== topics[0]}
          onPress={() => setOpen('topic')}
        />
        <Chip
          grow
          icon="calendar-range"
          label={datesLabel}
          accessibilityLabel={t('activity.dates.chosen', { label: datesLabel })}
          selected={Boolean(filter.firstDay || filter.lastDay)}
          onPress={() => setOpen('dates')}
        />
      </Row>
      <Sheet
        visible={open === 'topic'}
        title={t('activity.type.title')}
        onClose={close}
      >
        <ChipGroup
          label={t('activity.type.title')}
          options={topics.map(value => ({
            value,
            label: t(`activity.topics.${value}`),
          }))}
          value={filter.topic}
          onChange={topic => choose({ topic })}
        />
      </Sheet>
      {open === 'dates' && (
        <DatesSheet dates={filter} onChange={choose} onClose={close} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  filters: {
    ...contentColumn,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
});
