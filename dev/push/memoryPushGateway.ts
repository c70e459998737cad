import { once } from 'es-toolkit';
import { newId } from '../../domain/ids';
import type { PushMessage } from '../../domain/notices';
import type { Storage } from '../../src/services/platform';
import type { PushGateway } from '../../src/services/pushGateway';
import type { ConsoleClient } from '../console/client';
import { poll } from '../poll';

const ADDRESS_KEY = 'dev/pushAddress';

/** Collects this device's messages from the push stand-in, and keeps them until the app listens. */
export function createMemoryPushGateway(
  backend: ConsoleClient,
  storage: Storage,
): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  const waiting: PushMessage[] = [];
  let since = Date.now();

  function handOver() {
    for (const message of handlers.size > 0 ? waiting.splice(0) : []) {
      handlers.forEach(handler => handler(message));
    }
  }

  async function collect(address: string) {
    for (const arrival of await backend.controls.push.inbox(address, since)) {
      waiting.push(arrival.message);
      since = arrival.at;
    }
    handOver();
  }

  return {
    register: once(async () => {
      const address = (await storage.getItem(ADDRESS_KEY)) ?? newId();
      await storage.setItem(ADDRESS_KEY, address);
      poll(() => collect(address));
      return address;
    }),
    onMessage(handler) {
      handlers.add(handler);
      handOver();
      return () => handlers.delete(handler);
    },
  };
}
