import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { familyDevices } from '../../../domain/queries/devices';
import type { Device } from '../../../domain/records/devices';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useChildren } from '../../hooks/useFamily';
import { useLive } from '../../hooks/useLive';
import { useParents } from '../../hooks/useParents';
import { AccessRow } from '../Account/AccessRow';
import { ChildPins } from './ChildPins';
import { DeviceLocks } from './DeviceLocks';
import { DeviceRow } from './DeviceRow';
import { DeviceSheet } from './DeviceSheet';

export default function DevicesScreen() {
  const { t } = useTranslation();
  const devices = useLive(familyDevices());
  const people = { child: useChildren().data, parent: useParents().data?.all };
  const [openId, setOpenId] = useState<string>();
  const open = devices.data?.find(({ id }) => id === openId);

  const section = (kind: Device['kind'], all: Device[]) => (
    <Section title={t(`devices.list.${kind}`)}>
      <Card variant="list">
        {all
          .filter(device => device.kind === kind)
          .map(device => (
            <DeviceRow
              key={device.id}
              device={device}
              people={people[kind]}
              onPress={() => setOpenId(device.id)}
            />
          ))}
        <AccessRow to={kind === 'child' ? 'PairDevice' : 'LostPhone'} />
      </Card>
    </Section>
  );

  return (
    <Screen title={t('devices.title')}>
      <DeviceLocks />
      <Loaded live={devices}>
        {all => (
          <>
            {section('child', all)}
            {section('parent', all)}
            <ChildPins />
          </>
        )}
      </Loaded>
      {open && (
        <DeviceSheet device={open} onClose={() => setOpenId(undefined)} />
      )}
    </Screen>
  );
}
