import type { Outside } from './outside';

export function createBrokerStandIn(_outside: Outside) {
  return { gateway: {}, controls: {} };
}
