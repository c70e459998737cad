import { useMemo } from 'react';
import { inChartOrder } from '../../domain/chores/charts';
import { waitingInstances } from '../../domain/queries/chores';
import type { ChoreInstance } from '../../domain/records/chores';
import { useLive, type Live } from './useLive';

/** For parents. A chore leaves it as soon as it is decided, before the server has answered. */
export function useWaitingChores(): Live<ChoreInstance[]> {
  const live = useLive(waitingInstances());
  const rows = live.data;
  const data = useMemo(
    () =>
      rows?.filter(({ status }) => status === 'submitted').sort(inChartOrder),
    [rows],
  );
  return { ...live, data };
}
