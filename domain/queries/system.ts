import type { Collection } from '../collections';
import { select } from '../query';
import { Jobs, SHARDS, type Job } from '../records/system';

export interface Queued {
  id: string;
  shard: number;
  dueAt: number;
}

const MAX_RUNNING_JOBS = 10_000;

export const dueIn = (
  queue: Collection<Queued>,
  now: number,
  limit: number,
  after?: Queued,
) =>
  select(queue, {
    where: [
      ['shard', 'in', SHARDS],
      ['dueAt', '<=', now],
    ],
    orderBy: [
      ['dueAt', 'asc'],
      ['__name__', 'asc'],
    ],
    startAfter: after && [after.dueAt, after.id],
    limit,
  });

export const runningJobs = (queue: Job['queue'], now: number) =>
  select(Jobs, {
    where: [
      ['queue', '==', queue],
      ['purgeAt', '>', now],
    ],
    limit: MAX_RUNNING_JOBS,
  });
