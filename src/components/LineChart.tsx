import { LineChart as KitLineChart } from 'react-native-chart-kit/v2';
import { ChartFrame, type ChartProps } from './ChartFrame';

export function LineChart(props: ChartProps) {
  return (
    <ChartFrame {...props}>
      {plot => (
        <KitLineChart
          {...plot}
          series={[{ yKey: 'value', strokeWidth: 2, area: true }]}
          yDomain={{ min: 'dataMin', max: 'dataMax', nice: true }}
          showDots={plot.data.length === 1}
        />
      )}
    </ChartFrame>
  );
}
