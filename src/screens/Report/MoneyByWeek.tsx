import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../domain/money';
import {
  MEASURES,
  type Measure,
  type ReportWeek,
} from '../../../domain/report';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { measureLooks, MeasureTile } from './MeasureTile';
import { weeklyChart } from './weeklyChart';

export function MoneyByWeek({ weeks }: { weeks: ReportWeek[] }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState<Measure>('earned');
  const title = t('report.money');
  const name = t(`report.measures.${shown}.name`);
  const moved = weeks.some(week => week[shown] !== 0);
  return (
    <Section title={title}>
      <Row wrap gap="sm" align="stretch" role="radiogroup" aria-label={title}>
        {MEASURES.map(measure => (
          <MeasureTile
            key={measure}
            measure={measure}
            cents={sumBy(weeks, week => week[measure])}
            chosen={measure === shown}
            onPress={() => setShown(measure)}
          />
        ))}
      </Row>
      <Card>
        <Text variant="small" muted>
          {t(`report.measures.${shown}.${moved ? 'hint' : 'none'}`)}
        </Text>
        {moved && (
          <BarChart
            tone={measureLooks[shown].tone}
            {...weeklyChart(name, weeks, shown, formatMoney)}
          />
        )}
      </Card>
    </Section>
  );
}
