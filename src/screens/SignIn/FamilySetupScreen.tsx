import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { familyCalls } from '../../../domain/calls/family';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { TextField } from '../../components/form/TextField';
import { TimeZoneField } from '../../components/form/TimeZoneField';
import { usePlatform } from '../../hooks/usePlatform';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { EntryForm } from './EntryForm';
import { NewParentFields } from './NewParentFields';
import { useEntryCall } from './useEntryCall';

const schema = familyCalls.createFamily.input.omit({
  proof: true,
  deviceName: true,
});

export default function FamilySetupScreen({
  route,
  navigation,
}: ScreenProps<'FamilySetup'>) {
  const { t } = useTranslation();
  const { deviceName, timeZone } = usePlatform();
  const { proof } = route.params;
  const call = useEntryCall('createFamily');
  const form = useSchemaForm(schema, {
    name: '',
    displayName: '',
    timezone: timeZone(),
  });
  return (
    <EntryForm
      title={t('family.setup.title')}
      icon="home-heart"
      text={t('family.setup.text')}
      call={call}
      error={form.error}
      submitLabel={t('family.setup.submit')}
      onSubmit={form.submit(details =>
        call.run({ ...details, proof, deviceName }),
      )}
    >
      <TextField
        control={form.control}
        name="name"
        icon="account-group"
        autoCapitalize="words"
        label={t('family.setup.name')}
        hint={t('family.setup.nameHint')}
      />
      <FormProvider {...form}>
        <NewParentFields phone={proof.phone} />
      </FormProvider>
      <TimeZoneField
        control={form.control}
        name="timezone"
        label={t('family.zone.label')}
        hint={t('family.zone.hint')}
      />
      <Button
        variant="quiet"
        label={t('family.setup.recover')}
        onPress={() => navigation.navigate('Recover', { proof })}
      />
      <DiscardGuard control={form.control} />
    </EntryForm>
  );
}
