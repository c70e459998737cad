import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rankAheadOf } from '../../../domain/goals';
import type { Goal } from '../../../domain/records/goals';
import type { Outcome } from '../../api/api';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { useWhileMounted } from '../../hooks/useWhileMounted';
import { useGoalWrites } from './useGoalWrites';

interface Props {
  goal: Goal;
  /** In the order in which Save fills them. */
  goals: Goal[];
  onClose(): void;
}

/** What a child can do with one of their goals. */
export function GoalSheet({ goal, goals, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { save, remove, ...status } = useGoalWrites();
  const [removing, setRemoving] = useState(false);
  const close = useWhileMounted(onClose);
  const closeIfDone = ({ ok }: Outcome<void>) => ok && close();

  if (removing) {
    return (
      <ConfirmSheet
        visible
        danger
        {...status}
        title={t('goals.remove.title', { name: goal.name })}
        text={t('goals.remove.text')}
        confirmLabel={t('goals.remove.label')}
        onConfirm={() => remove(goal).then(closeIfDone)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={goal.name} onClose={onClose}>
      {goals[0]?.id !== goal.id && (
        <SheetRow
          icon="arrow-collapse-up"
          tone="emerald"
          label={t('goals.putFirst')}
          disabledReason={status.disabledReason}
          onPress={() =>
            save({ ...goal, rank: rankAheadOf(goals) }).then(closeIfDone)
          }
        />
      )}
      <SheetRow
        icon="pencil"
        label={t('goals.form.editTitle')}
        disabledReason={status.disabledReason}
        onPress={() => {
          onClose();
          navigation.navigate('GoalForm', { goalId: goal.id });
        }}
      />
      <SheetRow
        icon="trash-can"
        tone="red"
        label={t('goals.remove.label')}
        disabledReason={status.disabledReason}
        onPress={() => setRemoving(true)}
      />
      <ErrorBanner text={status.error} />
    </Sheet>
  );
}
