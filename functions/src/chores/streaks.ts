import { awayDaysOf, instancesOf } from '../../../domain/chores/charts';
import { MAX_EXCUSED_DAYS } from '../../../domain/chores/limits';
import { streakOn } from '../../../domain/chores/streak';
import { addDays } from '../../../domain/days';
import { latestCharts } from '../../../domain/queries/chores';
import type { Work } from '../core/work';
import { mergeChart } from './saveInstance';

/** Next week, this one, and all that can still be excused. */
const WEEKS = 2 + MAX_EXCUSED_DAYS / 7;

/** Carries a streak from chart to chart, so that the app needs only the latest, however long it is. */
export async function carryStreak(work: Work, childId: string) {
  const charts = (await work.list(latestCharts(childId, WEEKS))).reverse();
  let streakBefore = charts[0]?.streakBefore ?? 0;
  for (const chart of charts) {
    if ((chart.streakBefore ?? 0) !== streakBefore) {
      mergeChart(work, childId, chart.weekEnding, { streakBefore });
    }
    streakBefore = streakOn(addDays(chart.weekEnding, 1), {
      instances: instancesOf([chart]),
      awayDays: awayDaysOf([chart]),
      streakBefore,
    });
  }
}
