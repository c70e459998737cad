import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { familyCalls } from '../../../domain/calls/family';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { usePlatform } from '../../hooks/usePlatform';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { EntryForm } from './EntryForm';
import { NewParentFields } from './NewParentFields';
import { useEntryCall } from './useEntryCall';

const schema = familyCalls.joinFamily.input.omit({
  proof: true,
  deviceName: true,
});

export default function InvitationScreen({
  route,
  navigation,
}: ScreenProps<'Invitation'>) {
  const { t } = useTranslation();
  const { deviceName } = usePlatform();
  const { proof, invitations } = route.params;
  const call = useEntryCall('joinFamily');
  const form = useSchemaForm(schema, {
    familyId: invitations[0]?.familyId,
    displayName: '',
  });
  const { field: chosen } = useController({
    control: form.control,
    name: 'familyId',
  });
  return (
    <EntryForm
      title={t('family.join.title')}
      icon="email-heart-outline"
      text={t('family.join.text')}
      call={call}
      error={form.error}
      submitLabel={t('family.join.submit')}
      onSubmit={form.submit(details =>
        call.run({ ...details, proof, deviceName }),
      )}
    >
      <View role="radiogroup" aria-label={t('family.join.which')}>
        <Card variant="list">
          {invitations.map(({ familyId, familyName, invitedBy }) => (
            <CheckRow
              key={familyId}
              role="radio"
              icon="home-heart"
              tone="emerald"
              title={familyName}
              description={t('family.join.invitedBy', { name: invitedBy })}
              checked={chosen.value === familyId}
              onChange={() => chosen.onChange(familyId)}
            />
          ))}
        </Card>
      </View>
      <FormProvider {...form}>
        <NewParentFields phone={proof.phone} />
      </FormProvider>
      <Button
        variant="quiet"
        label={t('family.join.startOwn')}
        onPress={() => navigation.navigate('FamilySetup', { proof })}
      />
      <DiscardGuard control={form.control} />
    </EntryForm>
  );
}
