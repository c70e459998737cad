import type { Outside } from './outside';

export function createGivingStandIn(_outside: Outside) {
  return { gateway: {}, controls: {} };
}
