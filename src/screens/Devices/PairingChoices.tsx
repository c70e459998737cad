import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallResult } from '../../../domain/calls';
import { Button } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { Card } from '../../components/Card';
import { ConfirmCall } from '../../components/ConfirmCall';
import { RowContent } from '../../components/RowContent';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deviceChanged } from '../../store/device';
import { signOut } from '../../store/signIn';
import {
  DeviceChildrenField,
  deviceChildrenSchema,
} from './DeviceChildrenField';
import { PairingCodes } from './PairingCodes';

function HandOverSheet({
  childIds,
  onClose,
}: {
  childIds: string[];
  onClose(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const replaces = useAppSelector(state => state.device.pairing?.deviceId);
  return (
    <ConfirmCall
      name="handOverDevice"
      input={{ childIds, replaces }}
      title={t('devices.handOver.question')}
      text={t('devices.handOver.text')}
      confirmLabel={t('devices.handOver.confirm')}
      onDone={pairing => {
        dispatch(deviceChanged({ pairing }));
        dispatch(signOut());
      }}
      onClose={onClose}
    />
  );
}

/** The two ways to pair. `childIds` are the children who are chosen at first. */
export function PairingChoices({ childIds }: { childIds: string[] }) {
  const { t } = useTranslation();
  const createCode = useCall('createPairingCode');
  const form = useSchemaForm(deviceChildrenSchema, { childIds });
  const [issued, setIssued] = useState<CallResult<'createPairingCode'>>();
  const [handingTo, setHandingTo] = useState<string[]>();
  if (issued) {
    return <PairingCodes {...issued} onRestart={() => setIssued(undefined)} />;
  }
  return (
    <>
      <DeviceChildrenField control={form.control} />
      <Card>
        <RowContent
          dense
          icon="tablet-cellphone"
          tone="indigo"
          title={t('devices.pair.other')}
          description={t('devices.pair.otherHint')}
        />
        <CallButton
          error={form.error}
          label={t('devices.pair.show')}
          busy={createCode.busy}
          onPress={form.submit(createCode.run, code => setIssued(code))}
        />
      </Card>
      <Card>
        <RowContent
          dense
          icon="human-male-child"
          tone="emerald"
          title={t('devices.thisOne')}
          description={t('devices.handOver.hint')}
        />
        <Button
          variant="secondary"
          label={t('devices.handOver.label')}
          onPress={form.handleSubmit(chosen => setHandingTo(chosen.childIds))}
        />
      </Card>
      {handingTo && (
        <HandOverSheet
          childIds={handingTo}
          onClose={() => setHandingTo(undefined)}
        />
      )}
    </>
  );
}
