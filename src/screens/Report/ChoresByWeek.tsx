import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { ReportWeek } from '../../../domain/report';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { weeklyChart } from './weeklyChart';

const wholeCount = (count: number) =>
  Number.isInteger(count) ? String(count) : '';

export function ChoresByWeek({ weeks }: { weeks: ReportWeek[] }) {
  const { t } = useTranslation();
  const title = t('report.chores.title');
  return (
    <Section title={title}>
      <Card>
        <Text variant="strong">
          {t('report.chores.total', {
            done: sumBy(weeks, week => week.done),
            count: sumBy(weeks, week => week.due),
          })}
        </Text>
        {weeks.some(week => week.done > 0) && (
          <BarChart
            tone="emerald"
            formatValue={wholeCount}
            {...weeklyChart(title, weeks, 'done', wholeCount)}
          />
        )}
      </Card>
    </Section>
  );
}
