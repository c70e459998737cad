import type { Day } from '../../../domain/days';
import { paydayLines } from '../../../domain/payday/lines';
import { choresOfPayday } from '../../../domain/queries/payday';
import { useLive } from '../../hooks/useLive';
import { useEarnings } from './useEarnings';

/** Each child's line, from what no payday has taken yet. */
export function useEstimate(weekEnding: Day) {
  const earnings = useEarnings(useLive(choresOfPayday(null)));
  return {
    ...earnings,
    data: earnings.data && paydayLines(weekEnding, earnings.data),
  };
}
