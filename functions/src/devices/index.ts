import type { devicesCalls } from '../../../domain/calls/devices';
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
      transact: ({ work }, { deviceId }) => removeDevice(work, deviceId),
    },
    liftLock,
    reportLostPhone,
    undoLostPhone,
  },
};
