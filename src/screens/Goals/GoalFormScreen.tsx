import { useTranslation } from 'react-i18next';
import { goalsOf } from '../../../domain/queries/goals';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useLive } from '../../hooks/useLive';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { GoalForm } from './GoalForm';

export default function GoalFormScreen({ route }: ScreenProps<'GoalForm'>) {
  const { t } = useTranslation();
  const { goalId } = route.params;
  const title = t(goalId ? 'goals.form.editTitle' : 'goals.new');
  const goals = useLive(goalsOf(useSession().userId));
  return goals.data ? (
    <GoalForm
      title={title}
      goals={goals.data}
      goal={goals.data.find(({ id }) => id === goalId)}
    />
  ) : (
    <Screen title={title}>
      <Loaded live={goals} />
    </Screen>
  );
}
