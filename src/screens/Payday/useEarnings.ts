import type { Earnings } from '../../../domain/payday/lines';
import { waitingInstances } from '../../../domain/queries/chores';
import { bonusesOfPayday, saveAreas } from '../../../domain/queries/payday';
import type { ChoreInstance } from '../../../domain/records/chores';
import { useChildren, useFamily } from '../../hooks/useFamily';
import { useLive, type Live } from '../../hooks/useLive';

/** All that the next payday would take if it were built now, given its approved chores. */
export function useEarnings(approved: Live<ChoreInstance[]>): Live<Earnings> {
  const family = useFamily();
  const children = useChildren();
  const waiting = useLive(waitingInstances());
  const bonuses = useLive(bonusesOfPayday(null));
  const paysInterest = children.data?.some(
    child => child.interestBasisPoints > 0,
  );
  const saves = useLive(paysInterest ? saveAreas() : null);
  const saved = paysInterest ? saves.data : [];
  const parts = [approved, children, waiting, bonuses, saves];
  return {
    data: approved.data &&
      children.data &&
      waiting.data &&
      bonuses.data &&
      saved && {
        family,
        children: children.data,
        approved: approved.data,
        waiting: waiting.data,
        bonuses: bonuses.data,
        saveAreas: saved,
      },
    failed: parts.some(part => part.failed),
    retry: () => parts.forEach(part => part.retry()),
  };
}
