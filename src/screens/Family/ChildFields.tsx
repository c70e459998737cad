import type { PropsWithChildren } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_AGE, MIN_AGE } from '../../../domain/children';
import { type ButtonProps } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { AmountField } from '../../components/form/AmountField';
import { DateField } from '../../components/form/DateField';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { PinField } from '../../components/form/PinField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useClock';
import type { TypedChild } from './childSchemas';
import { SplitField } from './SplitField';

interface Props extends PropsWithChildren {
  job: 'add' | 'edit';
  error: string | undefined;
  save: Pick<ButtonProps, 'busy' | 'onPress'>;
}

/** What adding and editing a child have in common. */
export function ChildFields({ job, error, save, children }: Props) {
  const { t } = useTranslation();
  const { control, formState } = useFormContext<TypedChild>();
  // A phone's picker opens on the latest date that it allows.
  const youngestYear = Number(useToday().slice(0, 4)) - MIN_AGE;
  const footer = (
    <CallButton
      {...save}
      label={t(`family.child.${job}.submit`)}
      error={error}
      fieldErrors={formState.errors}
    />
  );
  return (
    <Screen title={t(`family.child.${job}.title`)} footer={footer}>
      <TextField
        control={control}
        name="displayName"
        icon="emoticon-happy-outline"
        autoCapitalize="words"
        autoComplete="off"
        label={t('family.child.name')}
      />
      <DateField
        control={control}
        name="birthDate"
        max={`${youngestYear}-12-31`}
        label={t('family.child.birthDate')}
        hint={t('family.child.birthDateHint', { min: MIN_AGE, max: MAX_AGE })}
      />
      <PinField
        control={control}
        name="pin"
        label={t(`family.child.${job}.pin`)}
        hint={t(`family.child.${job}.pinHint`)}
      />
      <AmountField
        control={control}
        name="allowanceCents"
        label={t('family.child.allowance')}
        hint={t('family.child.allowanceHint')}
      />
      <SplitField control={control} />
      {children}
      <DiscardGuard control={control} />
    </Screen>
  );
}
