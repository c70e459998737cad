import { useTranslation } from 'react-i18next';
import { signInCalls } from '../../../domain/calls/signIn';
import { Button } from '../../components/Button';
import { PhoneField } from '../../components/form/PhoneField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { EntryForm } from './EntryForm';
import { useEntryCall } from './useEntryCall';

export default function ParentPhoneScreen({
  route,
  navigation,
}: ScreenProps<'ParentPhone'>) {
  const { t } = useTranslation();
  const { recovering } = route.params;
  const job = recovering ? 'newNumber' : 'phone';
  const call = useEntryCall('requestCode');
  const form = useSchemaForm(signInCalls.requestCode.input, { phone: '' });
  const submit = form.submit(
    call.run,
    (_, { phone }) =>
      navigation.isFocused() &&
      navigation.navigate('ParentCode', { phone, recovering }),
  );
  return (
    <EntryForm
      title={t(`signIn.${job}.title`)}
      icon={recovering ? 'lifebuoy' : 'message-lock'}
      text={t(`signIn.${job}.text`)}
      call={call}
      error={form.error}
      submitLabel={t('signIn.phone.submit')}
      onSubmit={submit}
    >
      <PhoneField
        autoFocus
        control={form.control}
        name="phone"
        label={t(`signIn.${job}.label`)}
        hint={t('signIn.phone.hint')}
        onSubmitEditing={submit}
      />
      {!recovering && (
        <Button
          variant="quiet"
          label={t('signIn.phone.lostNumber')}
          onPress={() => navigation.push('ParentPhone', { recovering: true })}
        />
      )}
    </EntryForm>
  );
}
