import { chunk } from 'es-toolkit';
import pLimit from 'p-limit';
import { MINUTE } from '../../../domain/days';
import { newId } from '../../../domain/ids';
import {
  dueIn,
  runningJobs,
  type Queued,
} from '../../../domain/queries/system';
import {
  Jobs,
  Outbox,
  Schedules,
  type Job,
} from '../../../domain/records/system';
import { describeFault } from '../core/faults';
import { NO_FAMILY, Reader } from '../core/reader';
import { transact } from '../core/work';
import type { World } from '../core/world';
import { carryOutDue } from '../outbox/carryOut';
import { advanceFamily } from './advanceFamily';

/** It counts what running jobs hold too, so a slow backend is not handed ever more. */
const MAX_DUE_PER_SWEEP = 200_000;
const PAGE_SIZE = 5000;
const JOB_SIZE = 50;
export const JOB_LEASE = 5 * MINUTE;

const QUEUES = {
  schedules: { collection: Schedules, run: advanceFamily },
  outbox: { collection: Outbox, run: carryOutDue },
};

/** Makes jobs of all that is due in a queue, except what a running job holds. */
export async function fanOut(
  world: World,
  queue: Job['queue'],
  pageSize: number,
) {
  const now = world.now();
  // A reader keeps all that it has read, so each page gets its own.
  const read = () => new Reader(world, NO_FAMILY);
  const running = await read().list(runningJobs(queue, now));
  const held = new Set(running.flatMap(({ ids }) => ids));

  let last: Queued | undefined;
  for (let seen = 0; seen < MAX_DUE_PER_SWEEP; seen += pageSize) {
    const page = await read().list(
      dueIn(QUEUES[queue].collection, now, pageSize, last),
    );
    const free = page.map(({ id }) => id).filter(id => !held.has(id));
    if (free.length > 0) {
      await transact(world, NO_FAMILY, async work => {
        const purgeAt = work.now + JOB_LEASE;
        for (const ids of chunk(free, JOB_SIZE)) {
          work.put(Jobs, { id: newId(), queue, ids, purgeAt });
        }
      });
    }
    last = page[pageSize - 1];
    if (!last) {
      return;
    }
  }
}

/** Runs each minute. It reads only what is due, and hands it out as jobs. */
export async function sweep(world: World) {
  await Promise.all([
    fanOut(world, 'schedules', PAGE_SIZE),
    fanOut(world, 'outbox', PAGE_SIZE),
  ]);
}

/** Whatever fails here is still due, so the next sweep hands it out again. */
export async function runJob(world: World, { id: jobId, queue, ids }: Job) {
  const limit = pLimit(world.jobConcurrency);
  await Promise.all(
    ids.map(id =>
      limit(QUEUES[queue].run, world, id).catch(error =>
        world.report('jobFailed', { queue, id, fault: describeFault(error) }),
      ),
    ),
  );
  await transact(world, NO_FAMILY, async work => work.remove(Jobs, jobId));
}
