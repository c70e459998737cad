import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { REMINDER_MINUTES } from '../../../domain/chores/limits';
import { SHARINGS } from '../../../domain/records/chores';
import { Card } from '../../components/Card';
import { childOptions } from '../../components/ChildPicker';
import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { MultiChoiceField } from '../../components/form/MultiChoiceField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { IconPicker } from '../../components/IconPicker';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { useToday } from '../../hooks/useClock';
import { useChildren } from '../../hooks/useFamily';
import { weekdayName } from '../../i18n/dates';
import { CHORE_ICONS, pictureOf } from './choreIcons';
import {
  REPEATS,
  sharingOf,
  type CheckedChore,
  type TypedChore,
} from './choreSchema';
import { EVERY_DAY } from './suggestions';

const USUAL_CENTS = [25, 50, 100, 200];

interface Props {
  control: Control<TypedChore, unknown, CheckedChore>;
}

function Picture({ control }: Props) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'icon' });
  const [choosing, setChoosing] = useState(false);
  const title = t('chores.form.picture');
  return (
    <>
      <Card variant="list">
        <ListRow
          {...pictureOf({ icon: field.value })}
          title={title}
          description={t('chores.form.pictureHint')}
          onPress={() => setChoosing(true)}
        />
      </Card>
      <Sheet
        visible={choosing}
        title={title}
        onClose={() => setChoosing(false)}
      >
        <IconPicker
          label={title}
          options={CHORE_ICONS.map(value => ({
            value,
            label: t(`chores.icons.${value}`),
          }))}
          value={field.value}
          onChange={icon => {
            field.onChange(icon);
            setChoosing(false);
          }}
        />
      </Sheet>
    </>
  );
}

function When({ control }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const repeat = useWatch({ control, name: 'repeat' });
  return (
    <>
      <ChoiceField
        control={control}
        name="repeat"
        label={t('chores.form.repeat')}
        options={REPEATS.map(value => ({
          value,
          label: t(`chores.repeat.${value}`),
        }))}
      />
      {repeat === 'chosen' && (
        <MultiChoiceField
          control={control}
          name="days"
          label={t('chores.form.days')}
          options={EVERY_DAY.map(value => ({
            value,
            label: weekdayName(value, 'short'),
            accessibilityLabel: weekdayName(value),
          }))}
        />
      )}
      {repeat === 'once' && (
        <DateField
          control={control}
          name="onceOn"
          label={t('chores.form.date')}
          min={today}
        />
      )}
    </>
  );
}

function Who({ control }: Props) {
  const { t } = useTranslation();
  const children = useChildren().data ?? [];
  const [childIds, chosen] = useWatch({
    control,
    name: ['childIds', 'sharing'],
  });
  const possible = SHARINGS.filter(
    sharing =>
      sharing === chosen || sharing === sharingOf({ sharing, childIds }),
  );
  return (
    <>
      <MultiChoiceField
        control={control}
        name="childIds"
        label={t('common.who')}
        options={childOptions(children)}
      />
      <ChoiceField
        control={control}
        name="sharing"
        label={t('chores.form.sharing')}
        hint={t(`chores.sharing.${chosen}.hint`)}
        options={possible.map(value => ({
          value,
          label: t(`chores.sharing.${value}.label`),
        }))}
      />
    </>
  );
}

function Extras({ control }: Props) {
  const { t } = useTranslation();
  const timed = useWatch({ control, name: 'timed' });
  return (
    <Stack gap="xs">
      <SwitchField
        control={control}
        name="timed"
        icon="alarm"
        tone="amber"
        label={t('chores.form.timed')}
        hint={t('chores.form.timedHint', { minutes: REMINDER_MINUTES })}
      />
      {timed && (
        <DateField
          control={control}
          name="dueTime"
          mode="time"
          label={t('chores.form.dueTime')}
        />
      )}
      <SwitchField
        control={control}
        name="trusted"
        icon="shield-check"
        tone="emerald"
        label={t('chores.form.trusted')}
        hint={t('chores.form.trustedHint')}
      />
    </Stack>
  );
}

export function ChoreFields({ control }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="title"
        icon="pencil-outline"
        label={t('chores.form.title')}
      />
      <AmountField
        control={control}
        name="valueCents"
        label={t('chores.form.value')}
        hint={t('chores.form.valueHint')}
        quickPicks={USUAL_CENTS}
      />
      <Picture control={control} />
      <When control={control} />
      <Who control={control} />
      <Extras control={control} />
    </>
  );
}
