import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canDecide, canUndo } from '../../../domain/chores/states';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { RowContent } from '../../components/RowContent';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClock';
import { useIsParent } from '../../hooks/useSession';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { formatRelativeDay } from '../../i18n/dates';
import type { ShownInstance } from '../../store/withTicks';
import { pictureOf } from './choreIcons';
import { ChoreState } from './ChoreState';
import { LateTag } from './LateTag';
import type { Decide } from './useDecisions';
import { useTicks } from './useTicks';
import { WordsSheet } from './WordsSheet';

interface Props {
  instance: ShownInstance;
  decide: Decide;
  onClose(): void;
}

/** One square of the week's chart, and what the person looking at it can still change. */
export function InstanceSheet({ instance, decide, onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const isParent = useIsParent();
  const offline = useOfflineReason();
  const { undo } = useTicks(instance);
  const [rejecting, setRejecting] = useState(false);
  const { title, status, valueCents, decidedBy } = instance;
  const closeAfter = (act: () => unknown) => () => {
    act();
    onClose();
  };

  if (rejecting) {
    return (
      <WordsSheet
        kind="reason"
        title={title}
        onSend={reason => decide([instance], 'rejected', reason)}
        onClose={onClose}
      />
    );
  }
  const parentsPart = (
    <>
      {instance.paydayId && <Text muted>{t('chores.week.settled')}</Text>}
      {status !== 'approved' && canDecide(instance, 'approved', today) && (
        <Button
          tone="emerald"
          label={t(`chores.decide.${status}`, { valueCents })}
          disabledReason={offline}
          onPress={closeAfter(() => decide([instance], 'approved'))}
        />
      )}
      {canDecide(instance, 'rejected', today) && (
        <Button
          variant="secondary"
          tone="red"
          label={t(
            status === 'approved'
              ? 'chores.decide.approved'
              : 'chores.reason.send',
          )}
          disabledReason={offline}
          onPress={() => setRejecting(true)}
        />
      )}
    </>
  );
  const childsPart = canUndo(instance) && (
    <Button
      variant="secondary"
      icon="undo-variant"
      label={t(instance.dueDate < today ? 'chores.undoPast' : 'chores.undo')}
      onPress={closeAfter(undo)}
    />
  );
  return (
    <Sheet visible title={title} onClose={onClose}>
      <RowContent
        dense
        {...pictureOf(instance)}
        title={formatRelativeDay(instance.dueDate, today)}
        trailing={<Amount cents={valueCents} />}
      >
        <ChoreState instance={instance} />
        {isParent && instance.syncedLate && <LateTag />}
      </RowContent>
      {decidedBy && (
        <DetailRow label={t('chores.week.decidedBy')} value={decidedBy.name} />
      )}
      {isParent ? parentsPart : childsPart}
    </Sheet>
  );
}
