import type { Collection } from '../collections';
import { select } from '../query';
import { SHARDS } from '../records/system';

type Queue = Collection<{ id: string; shard: number; dueAt: number }>;

export const dueIn = (queue: Queue, now: number, limit: number) =>
  select(queue, {
    where: [
      ['shard', 'in', SHARDS],
      ['dueAt', '<=', now],
    ],
    orderBy: [['dueAt', 'asc']],
    limit,
  });
