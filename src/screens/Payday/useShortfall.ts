import { shortfallOf } from '../../../domain/payday/funding';
import type { Payday } from '../../../domain/records/payday';
import { useFunds } from '../../hooks/useBalances';
import { useOpenPaydays } from './useOpenPaydays';

/** The top-up that a payday needs. Until the balance is known, that is all of it. */
export function useShortfall(payday: Payday) {
  const funds = useFunds().data;
  const open = useOpenPaydays().data ?? [];
  return funds ? shortfallOf(payday, open, funds) : payday.totalCents;
}
