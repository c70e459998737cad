import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { goalForm, MAX_GOALS, placeForGoal } from '../../../domain/goals';
import { plainAmount } from '../../../domain/money';
import type { Goal } from '../../../domain/records/goals';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { AmountField } from '../../components/form/AmountField';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { TextField } from '../../components/form/TextField';
import { storedIcon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { useFinish } from '../../hooks/useFinish';
import { usePlatform } from '../../hooks/usePlatform';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useSession';
import { GoalPictureField } from './GoalPictureField';
import { useGoalWrites } from './useGoalWrites';

const QUICK_PICKS = [1000, 2500, 5000, 10000];

interface Props {
  title: string;
  goals: Goal[];
  /** The one being changed. */
  goal?: Goal;
}

export function GoalForm({ title, goals, goal }: Props) {
  const { t } = useTranslation();
  const finish = useFinish();
  const { clock } = usePlatform();
  const childId = useSession().userId;
  const { save, busy, disabledReason } = useGoalWrites();
  const form = useSchemaForm(goalForm, {
    name: goal?.name ?? '',
    targetCents: goal ? plainAmount(goal.targetCents) : '',
    icon: goal?.icon ?? 'star',
  });

  // A picture names the goal until the child does, so one who can't write yet needn't.
  const suggestedName = useRef('');
  function choosePicture(icon: string, name: string) {
    form.setValue('icon', icon, { shouldDirty: true });
    if (['', suggestedName.current].includes(form.getValues('name'))) {
      form.setValue('name', name, { shouldValidate: true });
      suggestedName.current = name;
    }
  }

  const submit = form.submit(
    async values => {
      const place = goal ?? placeForGoal(childId, goals);
      return place
        ? save({ childId, createdAt: clock.now(), ...place, ...values })
        : {
            ok: false,
            refused: true,
            cause: { code: 'tooManyGoals', params: { max: MAX_GOALS } },
          };
    },
    () => finish(),
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner text={form.error} />
          <Button
            label={t('goals.form.save')}
            busy={busy}
            disabledReason={disabledReason}
            onPress={submit}
          />
        </>
      }
    >
      <GoalPictureField value={form.watch('icon')} onChange={choosePicture} />
      <TextField
        control={form.control}
        name="name"
        label={t('goals.form.name')}
        icon={storedIcon(form.watch('icon'))}
      />
      <AmountField
        control={form.control}
        name="targetCents"
        label={t('goals.form.amount')}
        quickPicks={QUICK_PICKS}
      />
      <DiscardGuard control={form.control} />
    </Screen>
  );
}
