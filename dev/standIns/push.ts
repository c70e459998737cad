import type { PushMessage } from '../../domain/notices';
import type { PushGateway } from '../../functions/src/gateways/push';
import type { Outside } from './outside';

export function createPushStandIn({ db }: Outside) {
  const inboxOf = (address: string) =>
    db.collection(`standIns/push/${encodeURIComponent(address)}`);

  const gateway: PushGateway = {
    async send(address, message) {
      await inboxOf(address).add({ message, at: Date.now() });
    },
  };

  /** Messages that arrived after `since`, oldest first. `at` is real time, not the dev clock's. */
  async function inbox(address: string, since = 0) {
    const { docs } = await inboxOf(address)
      .where('at', '>', since)
      .orderBy('at')
      .get();
    return docs.map(doc => doc.data() as { message: PushMessage; at: number });
  }

  return { gateway, controls: { inbox } };
}
