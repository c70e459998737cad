import { useTranslation } from 'react-i18next';
import type { Device } from '../../../domain/records/devices';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useSession } from '../../hooks/useSession';
import { usersOf, type Person } from './usersOf';

interface Props {
  device: Device;
  people: Person[] | undefined;
  onPress(): void;
}

export function DeviceRow({ device, people, onPress }: Props) {
  const { t } = useTranslation();
  const { id, name, kind, createdAt } = device;
  const when = useFormatInstant()(createdAt);
  return (
    <ListRow
      icon={kind === 'child' ? 'tablet' : 'cellphone'}
      tone="indigo"
      title={t('devices.named', { name, names: usersOf(device, people) })}
      description={t(`devices.since.${kind}`, { when })}
      onPress={onPress}
    >
      {useSession().deviceId === id && (
        <Tag tone="emerald" label={t('devices.thisOne')} />
      )}
    </ListRow>
  );
}
