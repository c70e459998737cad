import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canRelease, canUndo, isDone } from '../../../domain/chores/states';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { RoundCheck } from '../../components/RoundCheck';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TitleLine } from '../../components/TitleLine';
import type { ShownInstance } from '../../store/withTicks';
import { space } from '../../theme/scales';
import { pictureOf } from './choreIcons';
import { ChoreState } from './ChoreState';
import { GiveJobBack } from './GiveJobBack';
import { useRoomy } from './useRoomy';
import { useTicks } from './useTicks';

export interface TodayChoreProps {
  instance: ShownInstance;
  onNote(instance: ShownInstance): void;
}

/** One of today's chores. Its check stays under the finger as the row grows. */
export const ChoreRow = memo(({ instance, onNote }: TodayChoreProps) => {
  const { t } = useTranslation();
  const { tick, undo } = useTicks(instance);
  const roomy = useRoomy();
  const { title, valueCents, status, note } = instance;
  const done = isDone(instance);
  return (
    <View role="group" aria-label={title}>
      <Row gap="sm" align="flex-start" style={styles.main}>
        <Row gap="xs">
          <RoundCheck
            label={title}
            checked={done}
            disabled={done}
            onPress={tick}
          />
          {roomy && (
            <IconBadge {...pictureOf(instance)} size={38} shape="tile" />
          )}
        </Row>
        <Stack grow gap="xxs" style={styles.words}>
          <TitleLine title={title}>
            {valueCents > 0 && <Amount cents={valueCents} />}
          </TitleLine>
          <ChoreState instance={instance} />
          {status === 'rejected' && (
            <Text variant="caption" muted>
              {t('chores.today.redo')}
            </Text>
          )}
        </Stack>
      </Row>
      {canRelease(instance) && (
        <Row wrap style={styles.actions}>
          <GiveJobBack job={instance} />
        </Row>
      )}
      {canUndo(instance) && (
        <Row wrap gap="none" justify="flex-end" style={styles.actions}>
          <Button
            compact
            variant="quiet"
            icon="message-text-outline"
            label={t(note ? 'chores.note.edit' : 'chores.note.add')}
            onPress={() => onNote(instance)}
          />
          <Button
            compact
            variant="quiet"
            icon="undo-variant"
            label={t('chores.undo')}
            onPress={undo}
          />
        </Row>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  main: { paddingVertical: space.sm, marginLeft: -space.xs },
  words: { paddingVertical: 3, paddingLeft: space.xxs },
  actions: { marginTop: -space.md, marginRight: -space.md },
});
