import { union } from 'es-toolkit';
import { openCards } from '../../../domain/queries/card';
import { Devices } from '../../../domain/records/devices';
import { Parents } from '../../../domain/records/family';
import { changeStatus } from '../card/status';
import type { Handler } from '../core/feature';
import { refuse } from '../core/refuse';
import { closeParentPrompts } from '../texts/prompts';
import { removeDevice } from './records';

export const reportLostPhone: Handler<'reportLostPhone'> = {
  async transact(scope, { parentId, deviceId, freezeCards }) {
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
    const cards = freezeCards ? await work.list(openCards()) : [];
    const active = cards.filter(({ status }) => status === 'active');
    active.forEach(card => changeStatus(work, card, 'frozen'));
    work.put(Parents, {
      ...parent,
      phoneLostAt: parent.phoneLostAt ?? work.now,
      frozenWithPhone: union(
        parent.frozenWithPhone,
        active.map(({ id }) => id),
      ),
    });
  },
};

export const undoLostPhone: Handler<'undoLostPhone'> = {
  async transact({ work }, { parentId, unfreezeCards }) {
    const parent = await work.need(Parents, parentId);
    for (const card of unfreezeCards ? await work.list(openCards()) : []) {
      if (parent.frozenWithPhone.includes(card.id)) {
        changeStatus(work, card, 'active');
      }
    }
    work.put(Parents, { ...parent, phoneLostAt: null, frozenWithPhone: [] });
  },
};
