import type { Notice } from '../../../domain/notices';
import { devicesOf, parentDevices } from '../../../domain/queries/devices';
import { Preferences, PushAddresses } from '../../../domain/records/notices';
import { Reader } from '../core/reader';
import type { Work } from '../core/work';
import { enqueue, type Task } from '../outbox/task';

interface Delivery {
  /** Null for the parents. */
  toChildId: string | null;
  notice: Notice;
}

export const pushNotice: Task<Delivery> = {
  kind: 'pushNotice',
  // What a notice says is in the app too, so a lost one is better than a repeated one.
  maxFailures: 1,
  async run({ world, familyId }, { toChildId, notice }) {
    const reader = new Reader(world, familyId);
    const devices = await reader.list(
      toChildId ? devicesOf(toChildId) : parentDevices(),
    );
    const send = async (deviceId: string, userId: string) => {
      const [registered, preference] = await Promise.all([
        reader.get(PushAddresses, deviceId),
        reader.get(Preferences, userId),
      ]);
      if (registered && preference?.notices !== false) {
        await world.gateways.push?.send(registered.address, {
          ...notice,
          userId,
        });
      }
    };
    await Promise.all(
      devices.flatMap(({ id, userIds }) =>
        (toChildId ? [toChildId] : userIds).map(userId => send(id, userId)),
      ),
    );
  },
};

function notify(work: Work, delivery: Delivery) {
  if (work.world.gateways.push) {
    enqueue(work, pushNotice, delivery);
  }
}

export const notifyParents = (work: Work, notice: Notice) =>
  notify(work, { toChildId: null, notice });

export const notifyChild = (work: Work, childId: string, notice: Notice) =>
  notify(work, { toChildId: childId, notice: { ...notice, childId } });
