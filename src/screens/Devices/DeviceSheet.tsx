import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../../domain/records/devices';
import { Button } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { ConfirmCall } from '../../components/ConfirmCall';
import { Sheet } from '../../components/Sheet';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { useWhileMounted } from '../../hooks/useWhileMounted';
import { SignOutSheet } from '../Account/SignOutSheet';
import {
  DeviceChildrenField,
  deviceChildrenSchema,
} from './DeviceChildrenField';

interface Props {
  device: Device;
  onClose(): void;
}

function PairedDeviceSheet({
  device,
  onClose,
  onRevoke,
}: Props & { onRevoke(): void }) {
  const { t } = useTranslation();
  const save = useCall('setDeviceChildren');
  const close = useWhileMounted(onClose);
  const form = useSchemaForm(deviceChildrenSchema, {
    childIds: device.userIds,
  });
  const footer = (
    <>
      <CallButton
        error={form.error}
        label={t('devices.who.save')}
        busy={save.busy}
        onPress={form.submit(
          chosen => save.run({ ...chosen, deviceId: device.id }),
          close,
        )}
      />
      <Button
        variant="quiet"
        tone="red"
        label={t('devices.revoke.label')}
        onPress={onRevoke}
      />
    </>
  );
  return (
    <Sheet visible title={device.name} footer={footer} onClose={onClose}>
      <DeviceChildrenField control={form.control} />
    </Sheet>
  );
}

/** What a parent can do with one device. */
export function DeviceSheet({ device, onClose }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const { id: deviceId, kind, name } = device;
  const [revoking, setRevoking] = useState(kind === 'parent');
  if (useSession().deviceId === deviceId) {
    return <SignOutSheet onClose={onClose} />;
  }
  return revoking ? (
    <ConfirmCall
      danger
      name="revokeDevice"
      input={{ deviceId }}
      title={t('devices.revoke.question', { name })}
      text={t(`devices.revoke.${kind}`)}
      confirmLabel={t('devices.revoke.confirm')}
      onDone={() => toast.show(t('devices.revoke.done', { name }))}
      onClose={onClose}
    />
  ) : (
    <PairedDeviceSheet
      device={device}
      onClose={onClose}
      onRevoke={() => setRevoking(true)}
    />
  );
}
