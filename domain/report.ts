import { range, sumBy } from 'es-toolkit';
import { awayDaysOf, instancesOf } from './chores/charts';
import { isDone } from './chores/states';
import { streakOn } from './chores/streak';
import { addDays, eachDay, weekEndingOf, type Day } from './days';
import { AREA_KINDS } from './money';
import type { Chart } from './records/chores';
import type { Account, Transaction } from './records/ledger';

export const REPORT_WEEKS = 8;

export const MEASURES = ['earned', 'saved', 'given', 'spent'] as const;
export type Measure = (typeof MEASURES)[number];

export interface ReportWeek extends Record<Measure, number> {
  weekEnding: Day;
  done: number;
  due: number;
}

const EARNINGS: Transaction['type'][] = ['payday', 'bonus', 'bonus_takeback'];

/**
 * What a transaction adds to each measure. It goes by the legs, so a refund undoes its purchase
 * and a decline counts for nothing. Money in stock is still the child's, and is in no measure.
 */
function measure({ type, legs }: Transaction): Record<Measure, number> {
  const into = (accounts: readonly Account[]) =>
    sumBy(legs, leg => (accounts.includes(leg.account) ? leg.cents : 0));
  const gain = into(AREA_KINDS);
  const isSpending = type === 'cash_out' || into(['giftCards', 'cards']) !== 0;
  return {
    earned: EARNINGS.includes(type) ? gain : 0,
    saved: into(['broker']) === 0 ? into(['save']) : 0,
    given: into(['giving']),
    spent: isSpending ? -gain : 0,
  };
}

/** The Saturday on which a report that is read on `today` begins. */
export const reportStart = (today: Day) =>
  addDays(weekEndingOf(today), 1 - 7 * REPORT_WEEKS);

/** Oldest first, ending with this week so far. */
export function reportWeeks(
  today: Day,
  charts: readonly Chart[],
  transactions: readonly Transaction[],
): ReportWeek[] {
  const instances = instancesOf(charts).filter(
    ({ offered, dueDate }) => !offered && dueDate <= today,
  );
  return range(REPORT_WEEKS).map(index => {
    const weekEnding = weekEndingOf(addDays(reportStart(today), 7 * index));
    const isInWeek = (day: Day) => weekEndingOf(day) === weekEnding;
    const due = instances.filter(({ dueDate }) => isInWeek(dueDate));
    const moved = transactions.filter(({ day }) => isInWeek(day)).map(measure);
    const total = (name: Measure) => sumBy(moved, one => one[name]);
    return {
      weekEnding,
      done: due.filter(isDone).length,
      due: due.length,
      earned: total('earned'),
      saved: total('saved'),
      given: total('given'),
      spent: total('spent'),
    };
  });
}

/** The streak now, and the longest that it has been in the report's weeks. `charts` are newest first. */
export function reportStreaks(today: Day, charts: readonly Chart[]) {
  const history = {
    instances: instancesOf(charts),
    awayDays: awayDaysOf(charts),
    streakBefore: charts.at(-1)?.streakBefore ?? 0,
  };
  const daily = eachDay(reportStart(today), today).map(day =>
    streakOn(day, history),
  );
  return { current: streakOn(today, history), best: Math.max(...daily) };
}
