import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PIN, spacedCode } from '../../../domain/codes';
import { MINUTE } from '../../../domain/days';
import type { Pairing } from '../../../domain/session';
import { FieldError } from '../../components/form/FieldError';
import { PennyMark } from '../../components/PennyMark';
import { PinPad } from '../../components/PinPad';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePlatform } from '../../hooks/usePlatform';
import { describeCause } from '../../i18n/describeCause';
import { centered } from '../../theme/scales';
import { LockCountdown } from './LockCountdown';
import { OutageBanner } from './OutageBanner';
import { useEntryCall } from './useEntryCall';

/** On a lower screen the picture would push keys out of view. */
const HEIGHT_FOR_PICTURE = 720;

interface Props {
  pairing: Pairing;
  onUnpaired(): void;
}

export function PinEntry({ pairing, onUnpaired }: Props) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { height } = useWindowDimensions();
  const call = useEntryCall('signInChild');
  const [pin, setPin] = useState('');
  const [failures, setFailures] = useState(0);
  const [error, setError] = useState<string>();
  const [lockedUntil, setLockedUntil] = useState<number>();

  // A PIN left waiting for a retry must not let the next sibling in.
  useEffect(() => {
    const timer = setTimeout(() => setPin(''), MINUTE);
    return () => clearTimeout(timer);
  }, [pin]);

  async function enter(typed: string) {
    setPin(typed);
    setError(undefined);
    if (typed.length < PIN.length) {
      return;
    }
    const outcome = await call.run({ ...pairing, pin: typed });
    if (outcome.ok || !outcome.refused) {
      return;
    }
    const { code, params } = outcome.cause;
    setPin('');
    if (code === 'notPaired') {
      onUnpaired();
    } else if (code === 'lockedOut') {
      setFailures(0);
      setLockedUntil(clock.now() + Number(params?.waitMs));
    } else {
      setFailures(failures + 1);
      setError(describeCause(outcome.cause));
    }
  }

  if (lockedUntil) {
    return (
      <LockCountdown
        until={lockedUntil}
        onOver={() => setLockedUntil(undefined)}
      />
    );
  }
  return (
    <Stack gap="sm" style={styles.entry}>
      {height >= HEIGHT_FOR_PICTURE && <PennyMark size={72} />}
      <Text variant="headline" role="heading" align="center">
        {t('signIn.pin.title')}
      </Text>
      <View style={styles.message}>
        {error ? (
          <FieldError text={error} />
        ) : (
          <Text variant="small" muted align="center">
            {call.busy
              ? t('signIn.pin.checking')
              : t('signIn.pin.familyCode', {
                  code: spacedCode(pairing.familyCode),
                })}
          </Text>
        )}
      </View>
      {call.outage && pin.length === PIN.length && (
        <OutageBanner onRetry={() => enter(pin)} />
      )}
      <PinPad
        value={pin}
        onChange={enter}
        failures={failures}
        disabled={call.busy}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  entry: { ...centered, flexGrow: 1 },
  // The keys must not move under a finger when the message changes.
  message: { minHeight: 32 },
});
