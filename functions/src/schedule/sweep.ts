import { chunk } from 'es-toolkit';
import pLimit from 'p-limit';
import { DAY } from '../../../domain/days';
import { newId } from '../../../domain/ids';
import { dueIn } from '../../../domain/queries/system';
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

const MAX_DUE_PER_SWEEP = 10_000;
const JOB_SIZE = 50;

const QUEUES = {
  schedules: { collection: Schedules, run: advanceFamily },
  outbox: { collection: Outbox, run: carryOutDue },
};

async function fanOut(world: World, queue: Job['queue']) {
  const reader = new Reader(world, NO_FAMILY);
  const due = await reader.list(
    dueIn(QUEUES[queue].collection, reader.now, MAX_DUE_PER_SWEEP),
  );
  const dueIds = due.map(({ id }) => id);
  await Promise.all(
    chunk(dueIds, JOB_SIZE).map(ids =>
      transact(world, NO_FAMILY, async work => {
        work.put(Jobs, { id: newId(), queue, ids, purgeAt: work.now + DAY });
      }),
    ),
  );
}

/** Runs each minute. It reads only what is due, and hands it out as jobs. */
export async function sweep(world: World) {
  await Promise.all([fanOut(world, 'schedules'), fanOut(world, 'outbox')]);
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
