import { BarChart as KitBarChart } from 'react-native-chart-kit/v2';
import { ChartFrame, type ChartProps } from './ChartFrame';

export function BarChart(props: ChartProps) {
  return (
    <ChartFrame {...props}>
      {plot => (
        <KitBarChart
          {...plot}
          yKey="value"
          barRadius={6}
          barWidthRatio={0.6}
          yTickCount={4}
        />
      )}
    </ChartFrame>
  );
}
