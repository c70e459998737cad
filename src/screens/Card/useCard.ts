import { latestCardOf } from '../../../domain/queries/card';
import type { SpendCard } from '../../../domain/records/card';
import { useLive, type Live, type Shown } from '../../hooks/useLive';

/** A child's latest card, open or closed. Null if they never had one. */
export function useCard(childId: string): Live<Shown<SpendCard> | null> {
  const live = useLive(latestCardOf(childId));
  return { ...live, data: live.data && (live.data[0] ?? null) };
}
