import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { weekdayOf, type Day } from '../../../domain/days';
import type { ChoreInstance } from '../../../domain/records/chores';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../hooks/useClock';
import { weekdayName } from '../../i18n/dates';
import { makeStyles } from '../../theme/makeStyles';
import { centered, circle, radius, space } from '../../theme/scales';
import { pictureOf } from './choreIcons';
import { STATUS_LOOKS, StatusMark } from './StatusMark';

const STATUSES = Object.keys(STATUS_LOOKS) as ChoreInstance['status'][];

// Seven columns share a phone's width, whatever the text size.
const COLUMN_TEXT = { maxFontSizeMultiplier: 1.3, numberOfLines: 1 };

interface Props {
  days: Day[];
  awayDays: Day[];
  /** In chart order. */
  instances: ChoreInstance[];
  onOpen(instanceId: string): void;
}

/** Chores down, days across. A chore that was renamed goes by its latest title. */
export function WeekGrid({ days, awayDays, instances, onOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const byChore = groupBy(instances, ({ choreId }) => choreId);
  const latest = uniqBy([...instances].reverse(), ({ choreId }) => choreId);
  const suitcase = <Icon name="bag-suitcase" tone="cyan" size={18} />;

  function square(choreId: string, day: Day) {
    const instance = byChore[choreId]?.find(({ dueDate }) => dueDate === day);
    if (!instance) {
      return (
        <View key={day} style={styles.column}>
          {awayDays.includes(day) ? suitcase : <View style={styles.dot} />}
        </View>
      );
    }
    const { id, title, status } = instance;
    const name = t('chores.onDay', { title, dueDate: day });
    return (
      <Touchable
        key={day}
        aria-label={`${name}: ${t(`chores.status.${status}`)}`}
        onPress={() => onOpen(id)}
        style={styles.column}
      >
        <StatusMark status={status} size={day > today ? 20 : 32} />
      </Touchable>
    );
  }

  return (
    <View>
      <Row aria-hidden gap="none" style={styles.days}>
        {days.map(day => {
          const tone = day === today ? 'primary' : 'neutral';
          return (
            <View
              key={day}
              style={[styles.column, day === today && styles.today]}
            >
              <Text variant="tag" tone={tone} {...COLUMN_TEXT}>
                {weekdayName(weekdayOf(day), 'short')}
              </Text>
              <Text variant="caption" tone={tone} {...COLUMN_TEXT}>
                {Number(day.slice(-2))}
              </Text>
            </View>
          );
        })}
      </Row>
      {sortBy(latest, ['title', 'choreId']).map(chore => (
        <View key={chore.choreId}>
          <Divider />
          <Row gap="sm" style={styles.line}>
            <Icon
              name={pictureOf(chore).icon}
              tone={pictureOf(chore).tone}
              size={18}
            />
            <Text variant="label">{chore.title}</Text>
          </Row>
          <Row gap="none">{days.map(day => square(chore.choreId, day))}</Row>
        </View>
      ))}
      <Divider />
      <Row aria-hidden wrap style={styles.line}>
        {STATUSES.filter(status =>
          instances.some(one => one.status === status),
        ).map(status => (
          <Key key={status} label={t(`chores.status.${status}`)}>
            <StatusMark status={status} size={18} />
          </Key>
        ))}
        {days.some(day => awayDays.includes(day)) && (
          <Key label={t('chores.status.away')}>{suitcase}</Key>
        )}
      </Row>
    </View>
  );
}

const Key = ({ label, children }: PropsWithChildren<{ label: string }>) => (
  <Row gap="xs">
    {children}
    <Text variant="caption" muted>
      {label}
    </Text>
  </Row>
);

const useStyles = makeStyles(({ colors, tones }) => ({
  days: { marginBottom: space.sm },
  column: { ...centered, flex: 1, minWidth: 0, paddingVertical: space.xs },
  today: { borderRadius: radius.md, backgroundColor: tones.primary.tint },
  line: { paddingHorizontal: space.lg, paddingTop: space.md },
  dot: { ...circle(4), backgroundColor: colors.outlineVariant },
}));
