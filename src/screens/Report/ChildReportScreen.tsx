import { useTranslation } from 'react-i18next';
import {
  MEASURES,
  REPORT_WEEKS,
  type ReportWeek,
} from '../../../domain/report';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useChildName } from '../../hooks/useFamily';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { ChoresByWeek } from './ChoresByWeek';
import { MoneyByWeek } from './MoneyByWeek';
import { StreakCard } from './StreakCard';
import { useReport } from './useReport';

const isBlank = (week: ReportWeek) =>
  week.due === 0 && MEASURES.every(measure => week[measure] === 0);

export default function ChildReportScreen({ route }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { role } = useSession();
  const name = useChildName(childId);
  return (
    <Screen title={t(`report.title.${role}`, { name })}>
      <Loaded live={useReport(childId)}>
        {({ weeks, streaks, cutShort }) =>
          weeks.every(isBlank) ? (
            <EmptyState
              icon="chart-bar"
              tone="indigo"
              title={t('report.empty.title')}
              hint={t('report.empty.hint')}
            />
          ) : (
            <>
              <Text variant="small" muted>
                {t('report.span', { count: REPORT_WEEKS })}
              </Text>
              <StreakCard {...streaks} />
              <ChoresByWeek weeks={weeks} />
              <MoneyByWeek weeks={weeks} />
              {cutShort && <Banner text={t('report.cutShort')} />}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
