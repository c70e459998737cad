import type { Day } from '../days';
import type { Chart, ChoreInstance } from '../records/chores';

export const instancesOf = (charts: readonly Chart[]): ChoreInstance[] =>
  charts.flatMap(({ cells = {} }) =>
    Object.values(cells).flatMap(cell => cell ?? []),
  );

export const awayDaysOf = (charts: readonly Chart[]): Day[] =>
  charts.flatMap(({ away = {} }) => Object.keys(away).filter(day => away[day]));

const END_OF_DAY = '24:00';

/** By day, then by due time, then by title. A tick never changes a row's place. */
export const inChartOrder = (a: ChoreInstance, b: ChoreInstance) =>
  a.dueDate.localeCompare(b.dueDate) ||
  (a.dueTime ?? END_OF_DAY).localeCompare(b.dueTime ?? END_OF_DAY) ||
  a.title.localeCompare(b.title) ||
  a.id.localeCompare(b.id);
