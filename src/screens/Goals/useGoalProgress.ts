import { goalProgress, type GoalProgress } from '../../../domain/goals';
import { goalsOf } from '../../../domain/queries/goals';
import { useAreas } from '../../hooks/useBalances';
import { useLive, type Live } from '../../hooks/useLive';

export interface Saving {
  saveCents: number;
  /** In the order in which Save fills them. */
  goals: GoalProgress[];
}

export function useGoalProgress(childId: string): Live<Saving> {
  const goals = useLive(goalsOf(childId));
  const areas = useAreas(childId);
  const saveCents = areas.data?.save.balanceCents;
  return {
    ...(areas.failed ? areas : goals),
    data:
      saveCents === undefined
        ? undefined
        : goals.data && {
            saveCents,
            goals: goalProgress(goals.data, saveCents),
          },
  };
}
