import { useTranslation } from 'react-i18next';
import type { Verified } from '../../../domain/calls/signIn';
import { formatPhone } from '../../../domain/phone';
import { usePlatform } from '../../hooks/usePlatform';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { EntryForm } from './EntryForm';
import { TextedCodeField, textedCodeSchema } from './TextedCodeField';
import { useEntryCall } from './useEntryCall';

export default function ParentCodeScreen({
  route,
  navigation,
}: ScreenProps<'ParentCode'>) {
  const { t } = useTranslation();
  const { deviceName } = usePlatform();
  const { phone, recovering } = route.params;
  const call = useEntryCall('verifyCode');
  const form = useSchemaForm(textedCodeSchema, { code: '' });

  function leadOn(verified: Verified) {
    if (verified.kind === 'signedIn' || !navigation.isFocused()) {
      return;
    }
    const { kind, proof } = verified;
    if (kind === 'phoneLost' || recovering) {
      navigation.replace('Recover', { proof, phoneLost: kind === 'phoneLost' });
    } else if (verified.invitations.length > 0) {
      navigation.replace('Invitation', {
        proof,
        invitations: verified.invitations,
      });
    } else {
      navigation.replace('FamilySetup', { proof });
    }
  }

  const submit = form.submit(
    ({ code }) => call.run({ phone, code, deviceName }),
    leadOn,
  );
  return (
    <EntryForm
      title={t('signIn.code.title')}
      icon="message-text"
      text={t('signIn.code.text', { phone: formatPhone(phone) })}
      call={call}
      error={form.error}
      submitLabel={t('signIn.code.submit')}
      onSubmit={submit}
    >
      <TextedCodeField
        control={form.control}
        phone={phone}
        onComplete={submit}
      />
    </EntryForm>
  );
}
