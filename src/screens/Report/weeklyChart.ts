import { t } from 'i18next';
import type { Measure, ReportWeek } from '../../../domain/report';
import { formatMonthDay } from '../../i18n/dates';

/** One figure of each week as a chart's points, and in words for those who can't see them. */
export function weeklyChart(
  title: string,
  weeks: ReportWeek[],
  figure: Measure | 'done',
  format: (value: number) => string,
) {
  const points = weeks.map(week => ({
    label: formatMonthDay(week.weekEnding),
    value: week[figure],
  }));
  const figures = points
    .map(({ label, value }) => `${label}: ${format(value)}`)
    .join(', ');
  return { points, summary: t('report.chartSummary', { title, figures }) };
}
