import { partition } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isDone } from '../../../domain/chores/states';
import type { ChoreInstance } from '../../../domain/records/chores';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useChartInstances } from '../../hooks/useChartInstances';
import { useToday } from '../../hooks/useClock';
import { useFamily } from '../../hooks/useFamily';
import { useAppDispatch } from '../../hooks/useStore';
import { describeCause } from '../../i18n/describeCause';
import { scheduleReminders } from '../../store/reminders';
import { queueTick } from '../../store/tickQueue';
import { ChoreRow } from './ChoreRow';
import { ChoreTile } from './ChoreTile';
import { DayProgress } from './DayProgress';
import { OpenJobs } from './OpenJobs';
import { RefusedTicks } from './RefusedTicks';
import { WordsSheet } from './WordsSheet';

interface Props {
  childId: string;
  /** Large pictures, for a child who goes by them alone. */
  pictures?: boolean;
}

function FreeDay({ away }: { away: boolean }) {
  const { t } = useTranslation();
  const why = away ? 'away' : 'free';
  return (
    <Card variant="list">
      <ListRow
        icon={away ? 'bag-suitcase' : 'weather-sunny'}
        tone={away ? 'cyan' : 'amber'}
        title={t(`chores.today.${why}.title`)}
        description={t(`chores.today.${why}.hint`)}
      />
    </Card>
  );
}

/** For the child whose chores they are. It also keeps the device's reminders up to date. */
export function TodayChores({ childId, pictures }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const { utcOffsets } = useFamily();
  const chart = useChartInstances(childId);
  const [noting, setNoting] = useState<ChoreInstance>();

  useEffect(() => {
    if (chart.data) {
      dispatch(scheduleReminders(childId, chart.data, utcOffsets));
    }
  }, [dispatch, childId, chart.data, utcOffsets]);

  const [jobs, due] = partition(
    chart.data?.filter(({ dueDate }) => dueDate === today) ?? [],
    ({ offered }) => offered,
  );
  const Chore = pictures ? ChoreTile : ChoreRow;
  const chores = due.map(instance => (
    <Chore key={instance.id} instance={instance} onNote={setNoting} />
  ));
  const list = (
    <>
      <DayProgress
        key={today}
        done={due.filter(isDone).length}
        total={due.length}
        streak={chart.streak}
        stars={pictures}
      />
      {pictures ? (
        <Row wrap align="stretch" justify="space-between">
          {chores}
        </Row>
      ) : (
        <Card variant="list">{chores}</Card>
      )}
    </>
  );
  const free = <FreeDay away={chart.awayDays.includes(today)} />;
  return (
    <>
      <Section title={t('chores.today.title')}>
        <RefusedTicks listed={due} />
        <Loaded live={chart}>{() => (due.length > 0 ? list : free)}</Loaded>
      </Section>
      <OpenJobs jobs={jobs} pictures={pictures} />
      {noting && (
        <WordsSheet
          kind="note"
          title={noting.title}
          initial={noting.note}
          onSend={async note => {
            const cause = await dispatch(queueTick('noteChore', noting, note));
            return cause && describeCause(cause);
          }}
          onClose={() => setNoting(undefined)}
        />
      )}
    </>
  );
}
