import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ActivityFilter } from '../../../domain/activity/filter';
import { timeOf, type ActivityEvent } from '../../../domain/activity/paging';
import { localDay, localTime } from '../../../domain/days';
import { Loaded } from '../../components/Loaded';
import { screenContent } from '../../components/Screen';
import { useToday } from '../../hooks/useClock';
import { useFamily } from '../../hooks/useFamily';
import { formatClockTime, formatRelativeDay } from '../../i18n/dates';
import { space } from '../../theme/scales';
import { EventSheet } from './EventSheet';
import { FeedEnd } from './FeedEnd';
import { FeedRow } from './FeedRow';
import { useFeed } from './useFeed';

/** Rows stay mounted for this many screens' height, however many have been read. */
const MOUNTED_SCREENS = 7;

export interface FeedListProps {
  filter: ActivityFilter;
  empty: ReactElement;
  nameOf?(event: ActivityEvent): string | undefined;
}

export function FeedList({ filter, empty, nameOf }: FeedListProps) {
  const feed = useFeed(filter);
  const { utcOffsets } = useFamily();
  const today = useToday();
  const [openId, setOpenId] = useState<string>();
  const rows = feed.failed ? [] : feed.data ?? [];
  const opened = rows.find(({ id }) => id === openId);
  const dayOf = (event?: ActivityEvent) =>
    event && localDay(utcOffsets, timeOf(event));

  function headingAt(index: number) {
    const day = dayOf(rows[index]);
    return day && day !== dayOf(rows[index - 1])
      ? formatRelativeDay(day, today)
      : undefined;
  }

  return (
    <>
      <FlatList
        testID="activity-list"
        data={rows}
        renderItem={({ item, index }) => (
          <FeedRow
            event={item}
            heading={headingAt(index)}
            whose={nameOf?.(item)}
            when={formatClockTime(localTime(utcOffsets, timeOf(item)))}
            onOpen={setOpenId}
          />
        )}
        windowSize={MOUNTED_SCREENS}
        onEndReached={feed.showOlder}
        onEndReachedThreshold={1}
        ListEmptyComponent={
          <Loaded live={feed} rows={5}>
            {() => empty}
          </Loaded>
        }
        ListFooterComponent={rows.length > 0 ? <FeedEnd feed={feed} /> : null}
        ListFooterComponentStyle={styles.end}
        contentContainerStyle={[screenContent, styles.list]}
      />
      {opened && (
        <EventSheet
          event={opened}
          whose={nameOf?.(opened)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
  end: { paddingTop: space.sm },
});
