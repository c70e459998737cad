import { waitsForParent } from '../../../domain/payday/state';
import { openPaydays } from '../../../domain/queries/payday';
import { useLive } from '../../hooks/useLive';

/** The paydays that are built and not yet paid, newest first, and how many wait for a parent. */
export function useOpenPaydays() {
  const live = useLive(openPaydays());
  const waiting = live.data?.filter(waitsForParent);
  return { ...live, waiting: waiting?.length ?? 0 };
}
