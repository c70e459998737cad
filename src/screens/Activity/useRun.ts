import { useRef, useState } from 'react';
import {
  EMPTY_RUN,
  pageAfter,
  withFirstPage,
  withNextPage,
  type ActivityEvent,
} from '../../../domain/activity/paging';
import type { Query } from '../../../domain/query';
import { useLive } from '../../hooks/useLive';
import { useRecords } from '../../hooks/useRecords';

/**
 * One collection's part of a feed: a live first page, and older pages that are read once. Until
 * the feed is `paged`, nothing below the first page is kept, since it may be from an old cache.
 */
export function useRun(query: Query<ActivityEvent> | null, paged: boolean) {
  const records = useRecords();
  const live = useLive(query);
  const [run, setRun] = useState(EMPTY_RUN);
  const [firstPage, setFirstPage] = useState<ActivityEvent[]>();
  const reading = useRef(new Set<string>());
  if (query && live.data && live.data !== firstPage) {
    setFirstPage(live.data);
    setRun(withFirstPage(paged ? run : EMPTY_RUN, live.data, query.limit));
  }

  async function extend() {
    const last = run.rows.at(-1);
    if (query && last && !reading.current.has(last.id)) {
      reading.current.add(last.id);
      const page = await records
        .fetch(pageAfter(query, last))
        .finally(() => reading.current.delete(last.id));
      setRun(latest => withNextPage(latest, last, page, query.limit));
    }
  }

  return { ...live, run, extend, ready: !query || firstPage !== undefined };
}
