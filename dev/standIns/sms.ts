import type { Outside } from './outside';

export function createSmsStandIn(_outside: Outside) {
  return { gateway: {}, controls: {} };
}
