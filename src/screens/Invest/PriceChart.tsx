import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  CHART_RANGES,
  type ChartRange,
  type PricePoint,
  type Quote,
} from '../../../domain/catalogs';
import { localDay } from '../../../domain/days';
import { Answered } from '../../components/Answered';
import { LineChart } from '../../components/LineChart';
import { Segmented } from '../../components/Segmented';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { useAnswer } from '../../hooks/useAnswer';
import { useFamily } from '../../hooks/useFamily';
import { formatMonthDay, formatShortMonth } from '../../i18n/dates';
import { trendOf } from './words';

interface PlotProps {
  quote: Quote;
  range: ChartRange;
  closes: PricePoint[];
}

/** The line ends at the quote, so that it agrees with the price above it. */
function Plot({ quote, range, closes }: PlotProps) {
  const { t } = useTranslation();
  const lastCents = quote.priceCents;
  const lastDay = localDay(useFamily().utcOffsets, quote.quotedAt);
  const earlier = closes.filter(({ day }) => day < lastDay);
  const firstCents = earlier[0]?.priceCents ?? lastCents;
  const { way, icon, tone, changeCents } = trendOf(firstCents, lastCents);
  const facts = {
    range: t(`spend.invest.ranges.${range}`),
    percent: ((100 * changeCents) / firstCents).toFixed(1),
    changeCents,
    firstCents,
    lastCents,
  };
  return (
    <>
      <Tag
        icon={icon}
        tone={tone}
        label={t(`spend.invest.moved.${way}`, facts)}
      />
      <LineChart
        summary={t('spend.invest.chart', facts)}
        tone={tone}
        points={[...earlier, { day: lastDay, priceCents: lastCents }].map(
          ({ day, priceCents }) => ({
            label: (range === '1Y' ? formatShortMonth : formatMonthDay)(day),
            value: priceCents,
          }),
        )}
      />
    </>
  );
}

export function PriceChart({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const [range, setRange] = useState<ChartRange>('1M');
  const history = useAnswer('chartStock', { symbol: quote.symbol, range });
  return (
    <Stack>
      <Segmented<ChartRange>
        label={t('spend.invest.rangeLabel')}
        options={CHART_RANGES.map(value => ({
          value,
          label: value,
          accessibilityLabel: `${value}, ${t(`spend.invest.ranges.${value}`)}`,
        }))}
        value={range}
        onChange={setRange}
      />
      <Stack style={styles.plot}>
        <Answered answer={history} rows={2}>
          {closes => <Plot quote={quote} range={range} closes={closes} />}
        </Answered>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // What is beneath stays still while another range loads.
  plot: { minHeight: 212 },
});
