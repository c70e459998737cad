import { useTranslation } from 'react-i18next';
import { MAX_GOALS } from '../../../domain/goals';
import { AreaTile } from '../../components/AreaTile';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useChild } from '../../hooks/useFamily';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { GoalList } from './GoalList';
import { useGoalProgress } from './useGoalProgress';

export default function GoalsScreen({
  route,
  navigation,
}: ScreenProps<'Goals'>) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { role } = useSession();
  const child = useChild(childId).data;
  const name = child?.displayName ?? '';
  const saving = useGoalProgress(childId);
  const newGoal = role === 'child' && saving.data && (
    <Button
      icon="plus"
      label={t('goals.new')}
      disabledReason={
        saving.data.goals.length < MAX_GOALS
          ? undefined
          : t('goals.refusals.tooManyGoals', { max: MAX_GOALS })
      }
      onPress={() => navigation.navigate('GoalForm', {})}
    />
  );
  return (
    <Screen title={t(`goals.title.${role}`, { name })} footer={newGoal}>
      <Loaded live={saving}>
        {({ saveCents, goals }) => (
          <>
            <AreaTile wide area="save" cents={saveCents} />
            {goals.length > 0 ? (
              <GoalList childId={childId} saveCents={saveCents} goals={goals} />
            ) : (
              <EmptyState
                icon="flag-checkered"
                tone="emerald"
                title={t('goals.empty.title')}
                hint={t(`goals.empty.${role}`, { name })}
              />
            )}
            {child && child.interestBasisPoints > 0 && (
              <Card variant="list">
                <ListRow
                  icon="sprout"
                  tone="emerald"
                  title={t('goals.interest.title')}
                  description={t('goals.interest.hint')}
                  onPress={() => navigation.navigate('Interest', { childId })}
                />
              </Card>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
