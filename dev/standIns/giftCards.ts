import type { Outside } from './outside';

export function createGiftCardsStandIn(_outside: Outside) {
  return { gateway: {}, controls: {} };
}
