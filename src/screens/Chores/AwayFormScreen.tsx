import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  awayChecks,
  awayFields,
  type AwayInput,
} from '../../../domain/calls/chores';
import { MAX_EXCUSED_DAYS } from '../../../domain/chores/limits';
import { addDays } from '../../../domain/days';
import { AWAY_REASONS } from '../../../domain/records/chores';
import { Banner } from '../../components/Banner';
import { CallButton } from '../../components/CallButton';
import { childOptions } from '../../components/ChildPicker';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { SwitchField } from '../../components/form/SwitchField';
import { Screen } from '../../components/Screen';
import { useCall, useOperationId } from '../../hooks/useCall';
import { useToday } from '../../hooks/useClock';
import { useChildren } from '../../hooks/useFamily';
import { useFinish } from '../../hooks/useFinish';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { AWAY_ICONS } from './awayIcons';

const checked = z.object(awayFields).check(...awayChecks);
const schema = z
  .custom<AwayInput & { repeats: boolean }>()
  .transform(
    (typed): z.input<typeof checked> =>
      typed.repeats ? typed : { ...typed, repeatUntil: null },
  )
  .pipe(checked);

export default function AwayFormScreen({ route }: ScreenProps<'AwayForm'>) {
  const { t } = useTranslation();
  const finish = useFinish();
  const today = useToday();
  const children = useChildren().data ?? [];
  const operationId = useOperationId();
  const { run, busy } = useCall('markAway');
  const { control, submit, error, getValues, setValue } = useSchemaForm(
    schema,
    {
      childId: route.params.childId ?? null,
      reason: 'sick',
      firstDay: today,
      lastDay: today,
      repeats: false,
      repeatUntil: addDays(today, 365),
    },
  );
  const [firstDay, repeats] = useWatch({
    control,
    name: ['firstDay', 'repeats'],
  });
  useEffect(() => {
    if (getValues('lastDay') < firstDay) {
      setValue('lastDay', firstDay);
    }
  }, [firstDay, getValues, setValue]);

  const save = submit(
    values => run({ ...values, operationId }),
    (_, { lastDay }) =>
      finish(t(lastDay < today ? 'chores.away.excused' : 'chores.away.saved')),
  );
  const footer = (
    <CallButton
      label={t('chores.away.save')}
      busy={busy}
      error={error}
      onPress={save}
    />
  );
  const day = (name: 'firstDay' | 'lastDay' | 'repeatUntil', min: string) => (
    <DateField
      control={control}
      name={name}
      label={t(`chores.away.${name}`)}
      min={min}
    />
  );
  return (
    <Screen title={t('chores.away.add')} footer={footer}>
      <ChoiceField
        control={control}
        name="childId"
        label={t('chores.away.who')}
        options={[
          { value: null, label: t('chores.away.everyone') },
          ...childOptions(children),
        ]}
      />
      <ChoiceField
        control={control}
        name="reason"
        label={t('chores.away.why')}
        options={AWAY_REASONS.map(value => ({
          value,
          icon: AWAY_ICONS[value],
          label: t(`chores.away.reasons.${value}`),
        }))}
      />
      {day('firstDay', addDays(today, -MAX_EXCUSED_DAYS))}
      {day('lastDay', firstDay)}
      {firstDay !== '' && firstDay < today && (
        <Banner text={t('chores.away.excusing')} />
      )}
      <SwitchField
        control={control}
        name="repeats"
        icon="autorenew"
        tone="cyan"
        label={t('chores.away.repeats')}
        hint={t('chores.away.repeatsHint')}
      />
      {repeats && day('repeatUntil', today)}
      <DiscardGuard control={control} />
    </Screen>
  );
}
