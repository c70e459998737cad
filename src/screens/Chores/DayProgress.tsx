import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Celebration } from '../../components/Celebration';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppTheme } from '../../theme/useAppTheme';
import { StreakTag } from './StreakTag';

interface Props {
  done: number;
  total: number;
  streak: number;
  /** A star for each chore, in place of the bar. */
  stars?: boolean;
}

export function DayProgress({ done, total, streak, stars }: Props) {
  const { t } = useTranslation();
  const gold = useAppTheme().tones.amber.accent;
  const finished = done === total;
  const [finishedEarlier] = useState(finished);
  const label = finished
    ? t('chores.today.allDone')
    : t('chores.progress', { done, total });
  return (
    <Stack gap="sm">
      <Row wrap justify="space-between" style={styles.words}>
        <Text variant="label" tone={finished ? 'emerald' : 'neutral'}>
          {label}
        </Text>
        <StreakTag days={streak} />
      </Row>
      {stars ? (
        <Row wrap gap="xs">
          {Array.from({ length: total }, (_, index) => (
            <Icon
              key={index}
              name={index < done ? 'star' : 'star-outline'}
              size={40}
              color={gold}
            />
          ))}
        </Row>
      ) : (
        <ProgressBar value={done} max={total} label={label} />
      )}
      {finished && !finishedEarlier && <Celebration />}
    </Stack>
  );
}

// As tall as the streak's tag, so that the last tick moves nothing.
const styles = StyleSheet.create({ words: { minHeight: 24 } });
