import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { canRelease, canUndo, isDone } from '../../../domain/chores/states';
import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space, TOUCH_TARGET } from '../../theme/scales';
import { useLargeText } from '../../theme/useLargeText';
import { pictureOf } from './choreIcons';
import type { TodayChoreProps } from './ChoreRow';
import { ChoreState } from './ChoreState';
import { GiveJobBack } from './GiveJobBack';
import { useTicks } from './useTicks';

const SIGNS = {
  open: undefined,
  missed: undefined,
  submitted: { icon: 'timer-sand', tone: 'amber' },
  approved: { icon: 'thumb-up', tone: 'emerald' },
  rejected: { icon: 'restore', tone: 'red' },
} as const;

/** One of today's chores for a child who can't read yet: the whole picture is the check. */
export const ChoreTile = memo(({ instance, onNote }: TodayChoreProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tick, undo } = useTicks(instance);
  const { title, status, valueCents } = instance;
  const largeText = useLargeText();
  const done = isDone(instance);
  const sign = SIGNS[status];
  return (
    <Card
      variant={done ? 'tinted' : 'plain'}
      tone="emerald"
      accessibilityLabel={title}
      style={[styles.tile, !largeText && styles.half]}
    >
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={done}
        disabled={done}
        onPress={tick}
        style={styles.face}
      >
        <View>
          <IconBadge {...pictureOf(instance)} size={104} />
          <View style={[styles.corner, styles.check]}>
            <CheckMark checked={done} size={40} />
          </View>
          {sign && (
            <View style={[styles.corner, styles.sign]}>
              <IconBadge {...sign} size={40} />
            </View>
          )}
        </View>
        <Text variant="strong" align="center">
          {title}
        </Text>
      </Touchable>
      <Stack gap="xxs" align="center">
        <ChoreState instance={instance} align="center" />
      </Stack>
      <Row gap="sm" justify="center" style={styles.foot}>
        {canUndo(instance) ? (
          <>
            <IconButton
              icon="message-text-outline"
              label={t(instance.note ? 'chores.note.edit' : 'chores.note.add')}
              onPress={() => onNote(instance)}
            />
            <IconButton
              icon="undo-variant"
              label={t('chores.undo')}
              onPress={undo}
            />
          </>
        ) : (
          valueCents > 0 && <Amount cents={valueCents} variant="heading" />
        )}
      </Row>
      {canRelease(instance) && <GiveJobBack job={instance} />}
    </Card>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    width: '100%',
    gap: 0,
    padding: space.sm,
    paddingBottom: 0,
    borderRadius: radius.xl,
  },
  half: { width: '47.5%' },
  face: { alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  corner: {
    position: 'absolute',
    padding: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  check: { right: -space.md, bottom: -space.xs },
  sign: { left: -space.md, top: -space.xs },
  foot: { minHeight: TOUCH_TARGET, marginTop: 'auto' },
}));
