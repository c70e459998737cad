import { useTranslation } from 'react-i18next';
import { signInCalls } from '../../../domain/calls/signIn';
import { formatPhone } from '../../../domain/phone';
import { Banner } from '../../components/Banner';
import { usePlatform } from '../../hooks/usePlatform';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { EntryForm } from './EntryForm';
import { LetterCodeField } from './LetterCodeField';
import { useEntryCall } from './useEntryCall';

const schema = signInCalls.recoverAccount.input.pick({ recoveryCode: true });

export default function RecoverScreen({ route }: ScreenProps<'Recover'>) {
  const { t } = useTranslation();
  const { deviceName } = usePlatform();
  const { proof, phoneLost } = route.params;
  const call = useEntryCall('recoverAccount');
  const form = useSchemaForm(schema, { recoveryCode: '' });
  const submit = form.submit(typed =>
    call.run({ ...typed, proof, deviceName }),
  );
  return (
    <EntryForm
      title={t('signIn.recover.title')}
      icon="lifebuoy"
      text={t('signIn.recover.text', { phone: formatPhone(proof.phone) })}
      call={call}
      error={form.error}
      submitLabel={t('signIn.recover.submit')}
      onSubmit={submit}
    >
      {phoneLost && (
        <Banner
          variant="warn"
          title={t('signIn.recover.lostTitle')}
          text={t('signIn.recover.lostText')}
        />
      )}
      <LetterCodeField
        control={form.control}
        name="recoveryCode"
        icon="key"
        label={t('signIn.recover.label')}
        hint={t('signIn.recover.hint')}
        onSubmitEditing={submit}
      />
    </EntryForm>
  );
}
