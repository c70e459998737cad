import { useMemo } from 'react';
import { awayDaysOf, instancesOf } from '../../domain/chores/charts';
import { streakOn } from '../../domain/chores/streak';
import { weekEndingOf, type Day } from '../../domain/days';
import { latestCharts } from '../../domain/queries/chores';
import { Instances } from '../../domain/records/chores';
import { withTicks, type ShownInstance } from '../store/withTicks';
import { useToday } from './useClock';
import { useExpected, useLive, type Live } from './useLive';
import { useAppSelector } from './useStore';

/** Last week, this one and the next. */
const WEEKS = 3;

interface LiveChart extends Live<ShownInstance[]> {
  awayDays: Day[];
  /** Scheduled days in a row with every chore done, however far back that goes. */
  streak: number;
}

/** A child's chores in chart order, with the ticks and decisions that are still on their way. */
export function useChartInstances(childId: string): LiveChart {
  const { data: charts, ...live } = useLive(latestCharts(childId, WEEKS));
  const ticks = useAppSelector(state => state.ticks);
  const today = useToday();
  const stored = useExpected(
    Instances,
    useMemo(() => charts && instancesOf(charts), [charts]),
  );
  const chart = useMemo(() => {
    const { streakBefore = 0, weekEnding: firstWeek = '' } =
      charts?.at(-1) ?? {};
    const recent = ticks.filter(
      ({ instance }) => weekEndingOf(instance.dueDate) >= firstWeek,
    );
    const data = stored && withTicks(stored, recent, today);
    const awayDays = awayDaysOf(charts ?? []);
    const history = { instances: data ?? [], awayDays, streakBefore };
    return { data, awayDays, streak: streakOn(today, history) };
  }, [charts, stored, ticks, today]);
  return { ...live, ...chart };
}
