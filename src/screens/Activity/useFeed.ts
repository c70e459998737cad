import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import {
  feedQueries,
  type ActivityFilter,
} from '../../../domain/activity/filter';
import { interleave, PAGE_SIZE } from '../../../domain/activity/paging';
import { useFamily } from '../../hooks/useFamily';
import { useOnline } from '../../hooks/useOnline';
import { useRun } from './useRun';

/** Transactions and chore events in one order. A new filter needs a new mount. */
export function useFeed(filter: ActivityFilter, pageSize = PAGE_SIZE) {
  const online = useOnline();
  const [count, setCount] = useState(pageSize);
  const [olderFailed, setOlderFailed] = useState(false);
  const queries = feedQueries(filter, useFamily().utcOffsets, pageSize);
  const money = useRun(queries[0], count > pageSize);
  const chores = useRun(queries[1], count > pageSize);
  const parts = [money, chores];
  const { rows, short, hasOlder } = useMemo(
    () => interleave([money.run, chores.run], count),
    [money.run, chores.run, count],
  );

  const extendShortRuns = useEffectEvent(() => {
    for (const part of parts.filter(({ run }) => short.includes(run))) {
      part.extend().catch(() => setOlderFailed(true));
    }
  });
  const loadingOlder = online && !olderFailed && short.length > 0;
  useEffect(() => {
    if (loadingOlder) {
      extendShortRuns();
    }
  }, [loadingOlder, short]);

  return {
    data: parts.every(part => part.ready) ? rows : undefined,
    failed: parts.some(part => part.failed),
    retry: () => parts.forEach(part => part.retry()),
    hasOlder,
    loadingOlder,
    olderFailed,
    showOlder() {
      setOlderFailed(false);
      if (online && hasOlder && rows.length === count) {
        setCount(count + pageSize);
      }
    },
  };
}
export type Feed = ReturnType<typeof useFeed>;
