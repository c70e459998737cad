import type { RefusalCode } from '../../../domain/calls';
import { Refusal, type CauseParams } from '../../../domain/refusal';
import type { Gateways } from '../gateways';
import type { World } from './world';

/** Inside a transaction, a refusal also discards every write. */
export function refuse(
  code: RefusalCode,
  params?: CauseParams,
  field?: string,
): never {
  throw new Refusal({ code, params, field });
}

/** Ask for a gateway before any money moves: without it, its feature is unavailable. */
export const needGateway = <Name extends keyof Gateways>(
  world: World,
  name: Name,
) => world.gateways[name] ?? refuse('unavailable');
