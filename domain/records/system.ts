import * as z from 'zod';
import {
  familyCollection,
  rootCollection,
  type RecordOf,
} from '../collections';
import { instantField } from '../fields';

/** A finished operation. A repeat of it gets this result back. */
export const Operations = familyCollection('operations', 'server', {
  callerId: z.string(),
  fingerprint: z.string(),
  result: z.unknown(),
  createdAt: instantField,
});

/**
 * An index on a rising time takes about 500 writes a second, so the two queues spread theirs over
 * shards. Thirty is the most that one `in` query reads.
 */
export const SHARDS = Array.from({ length: 30 }, (_, shard) => shard);

const dueFields = { shard: z.int(), dueAt: instantField };

/** When the family with this id next has something due. */
export const Schedules = rootCollection('schedules', 'server', {
  ...dueFields,
  /** New at each wake-up, so that a run that began earlier cannot put it back to sleep. */
  wakeId: z.string(),
});

/** Work that a transaction promised and that happens after it commits. */
export const Outbox = rootCollection('outbox', 'server', {
  ...dueFields,
  kind: z.string(),
  familyId: z.string(),
  payload: z.unknown(),
  /** Still waiting for its first try, which does not wait for the sweep. */
  atOnce: z.boolean(),
  failures: z.int(),
  createdAt: instantField,
});
export type OutboxEntry = RecordOf<typeof Outbox>;

/** A batch of due families or outbox entries, handed by the sweep to one function instance. */
export const Jobs = rootCollection('jobs', 'server', {
  queue: z.enum(['schedules', 'outbox']),
  ids: z.array(z.string()),
  /** When it counts as lost, and what it has left undone is handed out again. */
  purgeAt: instantField,
});
export type Job = RecordOf<typeof Jobs>;

export const RateLimits = rootCollection('rateLimits', 'server', {
  count: z.int(),
  /** The end of the window. */
  purgeAt: instantField,
});
