import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { dueInWeek } from '../../../domain/chores/tally';
import { addDays, daysOfWeek, weekEndingOf } from '../../../domain/days';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useChartInstances } from '../../hooks/useChartInstances';
import { useToday } from '../../hooks/useClock';
import { useIsParent } from '../../hooks/useSession';
import { formatWeekRange } from '../../i18n/dates';
import { space, TOUCH_TARGET } from '../../theme/scales';
import { InstanceSheet } from './InstanceSheet';
import { useDecisions } from './useDecisions';
import { WeekGrid } from './WeekGrid';

/** Narrower than this, the seven days need the screen's gutters too. */
const ROOMY_WIDTH = 7 * TOUCH_TARGET + 2 * (space.lg + 1);

/** A child's chores by day, this week or last. A parent decides any of them from here. */
export function WeekChart({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const narrow = useWindowDimensions().width < ROOMY_WIDTH;
  const chart = useChartInstances(childId);
  const { decide, error } = useDecisions();
  const [week, setWeek] = useState<'this' | 'last'>('this');
  const [openId, setOpenId] = useState<string>();
  const friday = addDays(weekEndingOf(useToday()), week === 'last' ? -7 : 0);
  const due = dueInWeek(chart.data ?? [], friday);
  const opened = due.find(({ id }) => id === openId);
  const assign = {
    label: t('chores.week.assign'),
    onPress: () => navigation.navigate('ChoreLibrary', { childId }),
  };

  const turnTo = (other: typeof week) => (
    <IconButton
      icon={other === 'last' ? 'chevron-left' : 'chevron-right'}
      label={t(`chores.week.${other}`)}
      disabled={week === other}
      onPress={() => setWeek(other)}
    />
  );
  const card = (
    <Card style={[styles.card, narrow && styles.edgeToEdge]}>
      <Row justify="space-between">
        {turnTo('last')}
        <Text variant="strong">{formatWeekRange(friday)}</Text>
        {turnTo('this')}
      </Row>
      {due.length > 0 ? (
        <WeekGrid
          days={daysOfWeek(friday)}
          awayDays={chart.awayDays}
          instances={due}
          onOpen={setOpenId}
        />
      ) : (
        <EmptyState
          icon="calendar-blank-outline"
          title={t(`chores.week.empty.${week}`)}
          hint={
            !isParent && week === 'this'
              ? t('chores.week.empty.hint')
              : undefined
          }
          action={isParent && week === 'this' ? assign : undefined}
        />
      )}
    </Card>
  );
  return (
    <Section
      title={t('chores.week.title')}
      hint={isParent && due.length > 0 ? t('chores.week.hint') : undefined}
    >
      <Loaded live={chart}>{() => card}</Loaded>
      <ErrorBanner text={error} />
      {opened && (
        <InstanceSheet
          instance={opened}
          decide={decide}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.xs, paddingHorizontal: 0 },
  edgeToEdge: {
    marginHorizontal: -space.lg,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
