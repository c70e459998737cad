import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signInCalls } from '../../../domain/calls/signIn';
import { formatPhone } from '../../../domain/phone';
import { cause } from '../../../domain/refusal';
import { Button } from '../../components/Button';
import { PhoneField } from '../../components/form/PhoneField';
import { useCall } from '../../hooks/useCall';
import { useFinish } from '../../hooks/useFinish';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useParents } from '../../hooks/useParents';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { EntryForm } from '../SignIn/EntryForm';
import { TextedCodeField, textedCodeSchema } from '../SignIn/TextedCodeField';

function ProveNumber({ phone, onRetype }: { phone: string; onRetype(): void }) {
  const { t } = useTranslation();
  const finish = useFinish();
  const call = useCall('changePhone');
  const offlineReason = useOfflineReason();
  const form = useSchemaForm(textedCodeSchema, { code: '' });
  const shown = { phone: formatPhone(phone) };
  const submit = form.submit(
    ({ code }) => call.run({ phone, code }),
    () => finish(t('account.phone.done', shown)),
  );
  return (
    <EntryForm
      title={t('signIn.code.title')}
      icon="message-text"
      tone="cyan"
      text={t('signIn.code.text', shown)}
      call={call}
      error={form.error}
      submitLabel={t('account.phone.submit')}
      disabledReason={offlineReason}
      onSubmit={submit}
    >
      <TextedCodeField
        control={form.control}
        phone={phone}
        onComplete={submit}
      />
      <Button
        variant="quiet"
        label={t('account.phone.retype')}
        onPress={onRetype}
      />
    </EntryForm>
  );
}

export default function ChangePhoneScreen() {
  const { t } = useTranslation();
  const current = useParents().data?.me.phone;
  const call = useCall('requestCode');
  const offlineReason = useOfflineReason();
  const [texted, setTexted] = useState<string>();
  const form = useSchemaForm(
    signInCalls.requestCode.input.refine(({ phone }) => phone !== current, {
      error: cause('ownNumber'),
      path: ['phone'],
    }),
    { phone: '' },
  );
  const submit = form.submit(call.run, (_, { phone }) => setTexted(phone));
  return texted ? (
    <ProveNumber phone={texted} onRetype={() => setTexted(undefined)} />
  ) : (
    <EntryForm
      title={t('account.rows.ChangePhone.title')}
      icon="phone-sync"
      tone="cyan"
      text={t('account.phone.text')}
      call={call}
      error={form.error}
      submitLabel={t('signIn.phone.submit')}
      disabledReason={offlineReason}
      onSubmit={submit}
    >
      <PhoneField
        control={form.control}
        name="phone"
        label={t('signIn.newNumber.label')}
        hint={t('signIn.phone.hint')}
        onSubmitEditing={submit}
      />
    </EntryForm>
  );
}
