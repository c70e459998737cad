import { useTranslation } from 'react-i18next';
import { devicesCalls } from '../../../domain/calls/devices';
import { TextField } from '../../components/form/TextField';
import { useFinish } from '../../hooks/useFinish';
import { usePlatform } from '../../hooks/usePlatform';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch } from '../../hooks/useStore';
import { deviceChanged } from '../../store/device';
import { EntryForm } from './EntryForm';
import { LetterCodeField } from './LetterCodeField';
import { useEntryCall } from './useEntryCall';

const schema = devicesCalls.pairDevice.input.omit({ deviceName: true });

export default function EnterPairingCodeScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deviceName } = usePlatform();
  const finish = useFinish();
  const call = useEntryCall('pairDevice');
  const form = useSchemaForm(schema, { familyCode: '', code: '' });
  const submit = form.submit(
    codes => call.run({ ...codes, deviceName }),
    pairing => {
      dispatch(deviceChanged({ pairing }));
      finish();
    },
  );
  return (
    <EntryForm
      title={t('signIn.pairing.title')}
      icon="tablet-cellphone"
      text={t('signIn.pairing.text')}
      call={call}
      error={form.error}
      submitLabel={t('signIn.pairing.submit')}
      onSubmit={submit}
    >
      <LetterCodeField
        control={form.control}
        name="familyCode"
        icon="home-heart"
        label={t('devices.familyCode')}
        hint={t('signIn.pairing.remembered')}
      />
      <TextField
        control={form.control}
        name="code"
        icon="numeric"
        inputMode="numeric"
        autoComplete="off"
        label={t('devices.pairingCode')}
        onSubmitEditing={submit}
      />
    </EntryForm>
  );
}
