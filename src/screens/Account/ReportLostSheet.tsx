import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { daysShutOut } from '../../../domain/lostPhone';
import { formatPhone } from '../../../domain/phone';
import { openCards } from '../../../domain/queries/card';
import type { Device } from '../../../domain/records/devices';
import type { Parent } from '../../../domain/records/family';
import { Banner } from '../../components/Banner';
import { CheckRow } from '../../components/CheckRow';
import { ConfirmCall } from '../../components/ConfirmCall';
import { Field } from '../../components/form/Field';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useLive } from '../../hooks/useLive';
import { useSession } from '../../hooks/useSession';

interface Props {
  parent: Parent;
  /** Where the parent is signed in, apart from this device, oldest first. */
  devices: Device[];
  onClose(): void;
}

export function ReportLostSheet({ parent, devices, onClose }: Props) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const [deviceId, setDeviceId] = useState(devices.at(-1)?.id ?? null);
  const [freezeCards, setFreezeCards] = useState(false);
  const hasCards = useLive(openCards()).data?.some(
    ({ status }) => status === 'active',
  );
  const staysSignedIn =
    useSession().userId === parent.id ||
    devices.some(({ id }) => id !== deviceId);
  const days = daysShutOut(parent, staysSignedIn);
  const choices = [
    ...devices.map(({ id, name, createdAt }) => ({
      id,
      title: name,
      description: t('devices.since.parent', {
        when: formatInstant(createdAt),
      }),
    })),
    { id: null, title: t('account.lost.report.noDevice') },
  ];
  return (
    <ConfirmCall
      danger
      name="reportLostPhone"
      input={{ parentId: parent.id, deviceId, freezeCards }}
      title={t('account.lost.report.question', { name: parent.displayName })}
      text={t('account.lost.report.text', { phone: formatPhone(parent.phone) })}
      confirmLabel={t('account.lost.report.confirm')}
      onClose={onClose}
    >
      {devices.length > 0 && (
        <Field label={t('account.lost.report.which')}>
          <View role="radiogroup" aria-label={t('account.lost.report.which')}>
            {choices.map(({ id, ...words }) => (
              <CheckRow
                key={String(id)}
                {...words}
                role="radio"
                checked={id === deviceId}
                onChange={() => setDeviceId(id)}
              />
            ))}
          </View>
        </Field>
      )}
      {hasCards && (
        <SwitchRow
          icon="snowflake"
          tone="cyan"
          title={t('account.lost.report.freeze')}
          value={freezeCards}
          onChange={setFreezeCards}
        />
      )}
      {days < Infinity && (
        <Banner text={t('account.lost.report.lastWayIn', { count: days })} />
      )}
    </ConfirmCall>
  );
}
