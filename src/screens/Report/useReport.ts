import { useEffect, useReducer, useState } from 'react';
import { latestCharts } from '../../../domain/queries/chores';
import {
  MAX_REPORT_TRANSACTIONS,
  reportTransactions,
} from '../../../domain/queries/report';
import {
  REPORT_WEEKS,
  reportStart,
  reportStreaks,
  reportWeeks,
  type ReportWeek,
} from '../../../domain/report';
import { useToday } from '../../hooks/useClock';
import type { Live } from '../../hooks/useLive';
import { useOnline } from '../../hooks/useOnline';
import { useRecords } from '../../hooks/useRecords';

export interface Report {
  weeks: ReportWeek[];
  streaks: ReturnType<typeof reportStreaks>;
  /** There were more transactions than one report reads, so the oldest are left out. */
  cutShort: boolean;
}

/** Reads once, past the offline cache: weeks of history there would slow every launch. */
export function useReport(childId: string): Live<Report> {
  const { fetch } = useRecords();
  const today = useToday();
  const online = useOnline();
  const [attempt, retry] = useReducer(count => count + 1, 0);
  const [data, setData] = useState<Report>();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (!online) {
      return;
    }
    setFailed(false);
    Promise.all([
      // The latest chart is next week's.
      fetch(latestCharts(childId, REPORT_WEEKS + 1)),
      fetch(reportTransactions(childId, reportStart(today))),
    ]).then(
      ([charts, transactions]) =>
        setData({
          weeks: reportWeeks(today, charts, transactions),
          streaks: reportStreaks(today, charts),
          cutShort: transactions.length === MAX_REPORT_TRANSACTIONS,
        }),
      () => setFailed(true),
    );
  }, [fetch, childId, today, online, attempt]);

  return { data, failed, retry };
}
