import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { deviceChanged } from '../../store/device';
import { Backdrop } from './Backdrop';
import { PinEntry } from './PinEntry';
import { Pitch } from './Pitch';

/** A paired device opens on the PIN pad. */
export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pairing = useAppSelector(state => state.device.pairing);
  const revoked = useAppSelector(state => state.session.revoked);
  const [unpaired, setUnpaired] = useState(false);

  function forgetPairing() {
    setUnpaired(true);
    dispatch(deviceChanged({ pairing: null }));
  }

  return (
    <Screen backdrop={<Backdrop />}>
      {revoked && !unpaired && (
        <Banner icon="logout" text={t('signIn.welcome.revoked')} />
      )}
      {unpaired && !pairing && (
        <Banner icon="link-off" text={t('signIn.refusals.notPaired')} />
      )}
      {pairing ? (
        <PinEntry pairing={pairing} onUnpaired={forgetPairing} />
      ) : (
        <Pitch />
      )}
      <Stack>
        <Button
          variant={pairing ? 'quiet' : 'primary'}
          label={t('signIn.welcome.parent')}
          onPress={() => navigation.navigate('ParentPhone', {})}
        />
        {!pairing && (
          <Button
            variant="secondary"
            label={t('signIn.welcome.child')}
            onPress={() => navigation.navigate('EnterPairingCode')}
          />
        )}
      </Stack>
    </Screen>
  );
}
