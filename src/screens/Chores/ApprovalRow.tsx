import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../domain/money';
import type { ChoreInstance } from '../../../domain/records/chores';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClock';
import { formatRelativeDay } from '../../i18n/dates';
import { space, TOUCH_TARGET } from '../../theme/scales';
import { pictureOf } from './choreIcons';
import { LateTag } from './LateTag';
import { STATUS_LOOKS } from './StatusMark';
import type { Decide } from './useDecisions';
import { useRoomy } from './useRoomy';

interface Props {
  instance: ChoreInstance;
  disabled: boolean;
  decide: Decide;
  onReject(instance: ChoreInstance): void;
}

export const ApprovalRow = memo(
  ({ instance, disabled, decide, onReject }: Props) => {
    const { t } = useTranslation();
    const { title, status, dueDate, valueCents, note, syncedLate } = instance;
    const day = formatRelativeDay(dueDate, useToday());
    const picture = useRoomy() && (
      <IconBadge {...pictureOf(instance)} size={38} shape="tile" />
    );
    const controls =
      status === 'submitted' ? (
        <>
          <IconButton
            icon="close"
            variant="tinted"
            tone="red"
            label={t('chores.approvals.reject', { title })}
            disabled={disabled}
            onPress={() => onReject(instance)}
          />
          <IconButton
            icon="check-bold"
            variant="filled"
            tone="emerald"
            label={t('chores.approvals.approve', { title })}
            disabled={disabled}
            onPress={() => decide([instance], 'approved')}
          />
        </>
      ) : (
        <Tag {...STATUS_LOOKS[status]} label={t(`chores.status.${status}`)} />
      );
    return (
      <ListRow
        accessibilityLabel={title}
        title={title}
        description={`${day} · ${formatMoney(valueCents)}`}
        leading={picture}
        trailing={
          <Row gap="sm" justify="flex-end" style={styles.controls}>
            {controls}
          </Row>
        }
      >
        {note ? (
          <Text variant="small">{t('chores.quote', { words: note })}</Text>
        ) : null}
        {syncedLate && <LateTag />}
      </ListRow>
    );
  },
);

const styles = StyleSheet.create({
  // A decided row keeps its size, so the rows beneath it stay where they are.
  controls: { minWidth: 2 * TOUCH_TARGET + space.sm, minHeight: TOUCH_TARGET },
});
