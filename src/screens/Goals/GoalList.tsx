import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Goal } from '../../../domain/records/goals';
import { Section } from '../../components/Section';
import { useIsParent } from '../../hooks/useSession';
import { GoalCard } from './GoalCard';
import { GoalSheet } from './GoalSheet';
import type { Saving } from './useGoalProgress';
import { useOutlook } from './useOutlook';

export function GoalList({
  childId,
  saveCents,
  goals,
}: Saving & { childId: string }) {
  const { t } = useTranslation();
  const isParent = useIsParent();
  const outlook = useOutlook(childId, saveCents);
  const [chosen, setChosen] = useState<Goal>();
  return (
    <Section
      title={t('goals.savingFor')}
      hint={goals.length > 1 ? t('goals.inOrder') : undefined}
    >
      {goals.map(progress => (
        <GoalCard
          key={progress.goal.id}
          progress={progress}
          outlook={outlook(progress.neededCents)}
          onPress={isParent ? undefined : () => setChosen(progress.goal)}
        />
      ))}
      {chosen && (
        <GoalSheet
          goal={chosen}
          goals={goals.map(({ goal }) => goal)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Section>
  );
}
