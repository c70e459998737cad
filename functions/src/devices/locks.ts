import { Devices } from '../../../domain/records/devices';
import type { Handler } from '../core/feature';
import type { Work } from '../core/work';
import { forgetFailures } from '../signIn/lockout';

const LOCKS_KEPT = 20;

/** For the parents to see. The lock itself is the failure count. */
export async function recordLock(
  work: Work,
  deviceId: string,
  lockedUntil: number,
) {
  const device = await work.get(Devices, deviceId);
  if (device && device.lockedUntil !== lockedUntil) {
    const recentLocks = [...device.recentLocks, work.now].slice(-LOCKS_KEPT);
    work.put(Devices, { ...device, lockedUntil, recentLocks });
  }
}

export const liftLock: Handler<'liftLock'> = {
  async transact({ work }, { deviceId }) {
    const device = await work.need(Devices, deviceId);
    forgetFailures(work, ['device', deviceId]);
    work.put(Devices, { ...device, lockedUntil: null, recentLocks: [] });
  },
};
