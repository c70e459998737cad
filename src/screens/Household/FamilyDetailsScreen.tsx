import { useTranslation } from 'react-i18next';
import { settingsSchema } from '../../../domain/calls/household';
import { CallButton } from '../../components/CallButton';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { TextField } from '../../components/form/TextField';
import { TimeZoneField } from '../../components/form/TimeZoneField';
import { Screen } from '../../components/Screen';
import { useCall } from '../../hooks/useCall';
import { useFamily } from '../../hooks/useFamily';
import { useFinish } from '../../hooks/useFinish';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const schema = settingsSchema.pick({ name: true, timezone: true });

export default function FamilyDetailsScreen() {
  const { t } = useTranslation();
  const { name, timezone } = useFamily();
  const finish = useFinish();
  const { run, busy } = useCall('updateSettings');
  const { control, submit, error } = useSchemaForm(schema, { name, timezone });
  const save = submit(run, () => finish());
  return (
    <Screen
      title={t('household.details.title')}
      footer={
        <CallButton
          label={t('household.save')}
          busy={busy}
          error={error}
          onPress={save}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        icon="home-heart"
        label={t('household.details.name')}
        autoCapitalize="words"
      />
      <TimeZoneField
        control={control}
        name="timezone"
        label={t('family.zone.label')}
        hint={t('household.details.zoneHint')}
      />
      <DiscardGuard control={control} />
    </Screen>
  );
}
