import type { devicesCalls } from '../../../domain/calls/devices';
import { Devices } from '../../../domain/records/devices';
import type { Feature } from '../core/feature';
import { liftLock } from './locks';
import { reportLostPhone, undoLostPhone } from './lostPhone';
import {
  createPairingCode,
  handOverDevice,
  pairDevice,
  setDeviceChildren,
} from './pairing';
import { removeDevice } from './records';

export const devices: Feature<typeof devicesCalls> = {
  calls: {
    createPairingCode,
    pairDevice,
    handOverDevice,
    setDeviceChildren,
    revokeDevice: {
      async transact({ work }, { deviceId }) {
        if (await work.get(Devices, deviceId)) {
          await removeDevice(work, deviceId);
        }
      },
    },
    liftLock,
    reportLostPhone,
    undoLostPhone,
  },
};
