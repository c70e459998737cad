import { weekTally } from '../../domain/chores/tally';
import { useChartInstances } from './useChartInstances';
import { useToday } from './useClock';
import { useFamily } from './useFamily';

/** How a child's Saturday-to-Friday week is going. */
export function useWeekTally(childId: string) {
  const { data, failed, retry, streak } = useChartInstances(childId);
  const today = useToday();
  const { nextBuild } = useFamily();
  const tally = data && { ...weekTally(data, today, nextBuild), streak };
  return { data: tally, failed, retry };
}
