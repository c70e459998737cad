import { Devices } from '../../../domain/records/devices';
import { Parents } from '../../../domain/records/family';
import type { Handler } from '../core/feature';
import { refuse } from '../core/refuse';
import { closeParentPrompts } from '../texts/prompts';
import { removeDevice } from './records';

export const reportLostPhone: Handler<'reportLostPhone'> = {
  async transact(scope, { parentId, deviceId }) {
    const { work } = scope;
    const parent = await work.need(Parents, parentId);
    const device = deviceId ? await work.get(Devices, deviceId) : undefined;
    if (device) {
      if (device.id === scope.deviceId || !device.userIds.includes(parentId)) {
        refuse('notAllowed');
      }
      await removeDevice(work, device.id);
    }
    await closeParentPrompts(work, parentId);
    work.put(Parents, {
      ...parent,
      phoneLostAt: parent.phoneLostAt ?? work.now,
    });
  },
};

export const undoLostPhone: Handler<'undoLostPhone'> = {
  async transact({ work }, { parentId }) {
    const parent = await work.need(Parents, parentId);
    work.put(Parents, { ...parent, phoneLostAt: null, frozenWithPhone: [] });
  },
};
