import type { CallInput, CallName, CallResult } from '../../domain/calls';
import type { SignIn } from '../../domain/session';
import type { Reader } from '../../functions/src/core/reader';
import type { World } from '../../functions/src/core/world';
import type { Controls } from '../standIns';
import type { Outside } from '../standIns/outside';

/** Acts on the real backend as people and vendors do. Tests, the demo family and benchmarks share it. */
export interface Driver {
  world: World;
  controls: Controls;
  /** Calls as a signed-in person, or as nobody. A "no" is thrown as a `Refusal`. */
  call<N extends CallName>(
    as: SignIn | null,
    name: N,
    input: CallInput<N>,
  ): Promise<CallResult<N>>;
  deliver: Outside['deliver'];
  /** Resolves when what calls and webhooks left in the outbox has had its first try. */
  settle(): Promise<void>;
  /** Moves the clock, to epoch milliseconds or an ISO instant, and runs nothing. */
  setClock(to: number | string): Promise<void>;
  /** One run of the scheduler, settled. */
  sweep(): Promise<void>;
  /** `setClock`, then `sweep`. */
  travelTo(to: number | string): Promise<void>;
  /** A fresh view of a family's records. */
  read(familyId: string): Reader;
}
