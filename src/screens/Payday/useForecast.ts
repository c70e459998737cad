import { instancesOf } from '../../../domain/chores/charts';
import { addDays } from '../../../domain/days';
import { comingCosts, forecast } from '../../../domain/payday/forecast';
import { chartsFrom } from '../../../domain/queries/payday';
import { useFunds } from '../../hooks/useBalances';
import { useToday } from '../../hooks/useClock';
import { useFamily } from '../../hooks/useFamily';
import { useLive } from '../../hooks/useLive';
import { useEarnings } from './useEarnings';
import { useOpenPaydays } from './useOpenPaydays';

/** It runs at every launch, so it reads weekly charts and not each chore. */
export function useForecast() {
  const { nextBuild } = useFamily();
  const today = useToday();
  const funds = useFunds().data;
  const open = useOpenPaydays().data;
  const charts = useLive(chartsFrom(addDays(nextBuild, -7)));
  const planned = charts.data && instancesOf(charts.data);
  const approved = planned?.filter(
    ({ status, paydayId }) => status === 'approved' && !paydayId,
  );
  const earnings = useEarnings({ ...charts, data: approved }).data;
  return funds && open && planned && earnings
    ? forecast(
        comingCosts({ today, nextBuild }, earnings, planned),
        open,
        funds,
      )
    : undefined;
}
