import { useTranslation } from 'react-i18next';
import { DAY } from '../../../domain/days';
import { lockedDevices } from '../../../domain/queries/devices';
import { Devices, type Device } from '../../../domain/records/devices';
import { Banner } from '../../components/Banner';
import { useCall } from '../../hooks/useCall';
import { useNow } from '../../hooks/useClock';
import { useChildren } from '../../hooks/useFamily';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useLive } from '../../hooks/useLive';
import { useToast } from '../../hooks/useToast';
import { describeCause } from '../../i18n/describeCause';
import { expectChange } from '../../store/expectChange';
import { usersOf } from './usersOf';

const RECENT_MS = 7 * DAY;

function LockBanner({ device }: { device: Device }) {
  const { t } = useTranslation();
  const toast = useToast();
  const now = useNow();
  const formatInstant = useFormatInstant();
  const names = usersOf(device, useChildren().data);
  const liftLock = useCall('liftLock');
  const { id: deviceId, name, lockedUntil, recentLocks } = device;
  const locks = recentLocks.filter(at => at > now - RECENT_MS);
  if (lockedUntil === null || locks.length === 0) {
    return null;
  }

  async function lift() {
    const expect = [expectChange(Devices, device, { lockedUntil: null })];
    const outcome = await liftLock.run({ deviceId }, { expect });
    if (!outcome.ok) {
      toast.show(describeCause(outcome.cause));
    }
  }

  const text = t('devices.lock.history', {
    names,
    count: locks.length,
    when: formatInstant(Math.max(...locks)),
  });
  const standing =
    lockedUntil > now
      ? {
          title: t('devices.lock.locked', {
            name,
            until: formatInstant(lockedUntil),
          }),
          action: { label: t('devices.lock.lift'), onPress: lift },
        }
      : { title: t('devices.lock.over', { name }), onDismiss: lift };
  return <Banner variant="warn" icon="lock-clock" text={text} {...standing} />;
}

/** The devices that wrong PINs have locked in the last week. */
export function DeviceLocks() {
  const devices = useLive(lockedDevices()).data;
  return devices?.map(device => <LockBanner key={device.id} device={device} />);
}
