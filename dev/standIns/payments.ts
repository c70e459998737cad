import type { Outside } from './outside';

export function createPaymentsStandIn(_outside: Outside) {
  return { gateway: {}, controls: {}, pages: {} };
}
