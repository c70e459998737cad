import type { Outside } from './outside';

export function createCardsStandIn(_outside: Outside) {
  return { gateway: {}, controls: {} };
}
