import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../domain/money';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/useSession';
import { useWeekTally } from '../../hooks/useWeekTally';
import { StreakTag } from './StreakTag';
import { WeekChart } from './WeekChart';

const AMOUNTS = ['earnedCents', 'laterCents', 'waitingCents'] as const;

function WeekSoFar({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const tally = useWeekTally(childId).data;
  if (!tally?.total) {
    return null;
  }
  const progress = t('chores.progress', tally);
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="headline">{progress}</Text>
        <StreakTag days={tally.streak} />
      </Row>
      <ProgressBar value={tally.done} max={tally.total} label={progress} />
      {AMOUNTS.filter(name => name === 'earnedCents' || tally[name] > 0).map(
        name => (
          <DetailRow
            key={name}
            label={t(`chores.myWeek.${name}`)}
            value={formatMoney(tally[name])}
          />
        ),
      )}
    </Card>
  );
}

export default function MyWeekScreen() {
  const { t } = useTranslation();
  const childId = useSession().userId;
  return (
    <Screen title={t('chores.myWeek.title')}>
      <WeekSoFar childId={childId} />
      <WeekChart childId={childId} />
    </Screen>
  );
}
