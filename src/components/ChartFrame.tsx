import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { formatMoney } from '../../domain/money';
import type { Tone } from '../theme/tones';
import { useAppTheme } from '../theme/useAppTheme';

const HEIGHT = 176;

export interface ChartProps {
  /** What the chart shows, in a sentence, for those who can't see it. */
  summary: string;
  /** Oldest first. Labels may repeat; those that don't fit the axis are left out. */
  points: readonly { label: string; value: number }[];
  tone?: Tone;
  /** Values are cents, unless this labels them as something else. */
  formatValue?(value: number): string;
}

interface Plot {
  data: { position: string; value: number }[];
  xKey: 'position';
  width: number;
  height: number;
  theme: CartesianChartTheme;
  legend: false;
  showHorizontalGridLines: true;
  formatXLabel(position: unknown): string;
  formatYLabel(value: number): string;
}

const shortMoney = (cents: number) =>
  formatMoney(Math.round(cents)).replace(/\.00$/, '');

/** Measures the room for a chart, and gives it the app's colours, font and money labels. */
export function ChartFrame({
  summary,
  points,
  tone = 'primary',
  formatValue = shortMoney,
  children,
}: ChartProps & { children(plot: Plot): ReactNode }) {
  const { colors, tones, fonts } = useAppTheme();
  const [width, setWidth] = useState(0);
  const plot: Plot = {
    data: points.map(({ value }, index) => ({
      position: String(index),
      value,
    })),
    xKey: 'position',
    width,
    height: HEIGHT,
    theme: {
      background: 'transparent',
      plotBackground: 'transparent',
      grid: colors.hairline,
      axis: colors.hairline,
      text: colors.text,
      mutedText: colors.muted,
      series: [tones[tone].ink],
      typography: { fontFamily: fonts.default.fontFamily, axisLabelSize: 11 },
    },
    legend: false,
    showHorizontalGridLines: true,
    formatXLabel: position => points[Number(position)]?.label ?? '',
    formatYLabel: formatValue,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      <View aria-hidden style={styles.plot}>
        {width > 0 && points.length > 0 && children(plot)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, alignSelf: 'stretch' },
  plot: { position: 'absolute' },
});
