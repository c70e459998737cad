import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CallResult } from '../../../domain/calls';
import { ONE_TIME_CODE_MS } from '../../../domain/codes';
import { familyDevices } from '../../../domain/queries/devices';
import { CodeDisplay } from '../../components/CodeDisplay';
import { EmptyState } from '../../components/EmptyState';
import { Intro } from '../../components/Intro';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useClock';
import { useChildren, useFamily } from '../../hooks/useFamily';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useLive } from '../../hooks/useLive';
import { usersOf } from './usersOf';

type Props = CallResult<'createPairingCode'> & { onRestart(): void };

/** Shows the codes until the other device has used them, or they have run out. */
export function PairingCodes({ code, expiresAt, onRestart }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { familyCode } = useFamily();
  const children = useChildren().data;
  const expired = useNow() >= expiresAt;
  const until = useFormatInstant()(expiresAt);
  const paired = useLive(familyDevices()).data?.find(
    ({ kind, createdAt }) =>
      kind === 'child' && createdAt >= expiresAt - ONE_TIME_CODE_MS,
  );
  if (paired) {
    return (
      <EmptyState
        announced
        icon="check-circle"
        tone="emerald"
        title={t('devices.pair.done', { name: paired.name })}
        hint={t('devices.pair.doneHint', { names: usersOf(paired, children) })}
        action={{ label: t('common.done'), onPress: navigation.goBack }}
      />
    );
  }
  if (expired) {
    return (
      <EmptyState
        announced
        icon="timer-sand-complete"
        tone="amber"
        title={t('devices.pair.expired')}
        action={{ label: t('devices.pair.restart'), onPress: onRestart }}
      />
    );
  }
  return (
    <>
      <Intro icon="tablet-cellphone" text={t('devices.pair.steps')} />
      <Stack>
        <CodeDisplay label={t('devices.familyCode')} code={familyCode} />
        <CodeDisplay label={t('devices.pairingCode')} code={code} />
        <Text variant="small" muted align="center">
          {t('devices.pair.until', { until })}
        </Text>
      </Stack>
    </>
  );
}
