import { sample } from 'es-toolkit';
import { MINUTE } from '../../../domain/days';
import { newId } from '../../../domain/ids';
import { Outbox, SHARDS } from '../../../domain/records/system';
import type { Work } from '../core/work';
import type { World } from '../core/world';

/** How long a try may take before the sweep counts it as lost. */
export const LEASE = 2 * MINUTE;

export interface TaskScope {
  world: World;
  familyId: string;
  /** The same at every try, so it can be a provider's idempotency key. */
  entryId: string;
}

/** Work outside a transaction. It runs at least once, so a repeat must do no harm. */
export interface Task<Payload> {
  /** Stored in the outbox: never rename one. */
  kind: string;
  /** Gives up after this many throws. Without it, the task is tried until it ends. */
  maxFailures?: number;
  /** Return `againAt` to be run again, as when an order is still open. */
  run(
    scope: TaskScope,
    payload: Payload,
  ): Promise<{ againAt: number } | undefined | void>;
}

/** The task runs as soon as `work` commits, or at `at`, and never if it does not commit. */
export function enqueue<Payload>(
  work: Work,
  task: Task<Payload>,
  payload: Payload,
  at?: number,
) {
  work.add(Outbox, {
    id: newId(),
    kind: task.kind,
    familyId: work.familyId,
    payload,
    atOnce: at === undefined,
    dueAt: at ?? work.now + LEASE,
    shard: sample(SHARDS),
    failures: 0,
    createdAt: work.now,
  });
}
