import { compact, unionBy } from 'es-toolkit';
import { addDays, MINUTE } from '../../../domain/days';
import { timesOf } from '../../../domain/payday/times';
import { runningPaydays } from '../../../domain/queries/payday';
import { Families, type Family } from '../../../domain/records/family';
import {
  Paydays,
  REMINDER_ID,
  Reminders,
  type Payday,
} from '../../../domain/records/payday';
import { describeFault } from '../core/faults';
import { transact, type Work } from '../core/work';
import type { World } from '../core/world';
import type { Step } from '../schedule/step';
import { buildPayday } from './build';
import { expire } from './decide';
import { textAboutHold } from './hold';
import { goAhead } from './pay';
import { remind } from './remind';

const RETRY_AFTER = MINUTE;

interface Duty {
  at: number;
  /** The payday that it posts. */
  posts?: string;
  /** Gives the payday that it made or changed. */
  run(): Promise<Payday | undefined | void>;
}

function buildNext(work: Work, family: Family) {
  work.put(Families, { ...family, nextBuild: addDays(family.nextBuild, 7) });
  return buildPayday(work, family, family.nextBuild, 1);
}

function dutyFor(work: Work, family: Family, payday: Payday): Duty {
  const { postAt, expiresAt } = timesOf(family, payday.weekEnding);
  return payday.status === 'pending'
    ? { at: expiresAt, run: () => expire(work, payday) }
    : {
        at: Math.max(postAt, (payday.failedAt ?? 0) + RETRY_AFTER),
        posts: payday.id,
        run: () => goAhead(work, payday),
      };
}

const readCalendar = (work: Work) =>
  Promise.all([
    work.need(Families, work.familyId),
    work.get(Reminders, REMINDER_ID),
  ]);

async function firstDuty(work: Work, running: Payday[]) {
  const [family, reminded] = await readCalendar(work);
  const { remindAt, textAt } = timesOf(family, family.nextBuild);
  // Wednesday's reminder is of no use once Thursday's text is due.
  const shouldRemind =
    reminded?.weekEnding !== family.nextBuild && work.now < textAt;
  return compact<Duty | false>([
    ...running.map(payday => dutyFor(work, family, payday)),
    shouldRemind && { at: remindAt, run: () => remind(work, family) },
    { at: textAt, run: () => buildNext(work, family) },
  ]).reduce((first, duty) => (duty.at < first.at ? duty : first));
}

/** Does the duty, and gives the time of the one after it. */
async function perform(work: Work, duty: Duty, running: Payday[]) {
  const changed = await duty.run();
  if (changed?.status === 'held') {
    await textAboutHold(work, changed);
  }
  const stillRunning = unionBy(
    changed ? [changed] : [],
    running,
    ({ id }) => id,
  ).filter(({ status }) => status !== 'paid' && status !== 'held');
  return (await firstDuty(work, stillRunning)).at;
}

async function markFailed(work: Work, paydayId: string) {
  const payday = await work.need(Paydays, paydayId);
  if (payday.status === 'approved' || payday.status === 'failed') {
    work.put(Paydays, { ...payday, status: 'failed', failedAt: work.now });
  }
  return work.now;
}

async function performFirst(world: World, familyId: string) {
  let attempted: Duty | undefined;
  try {
    return await transact(world, familyId, async work => {
      const [running] = await Promise.all([
        work.list(runningPaydays()),
        readCalendar(work),
      ]);
      const duty = await firstDuty(work, running);
      attempted = duty.at <= work.now ? duty : undefined;
      return attempted ? perform(work, duty, running) : duty.at;
    });
  } catch (error) {
    const paydayId = attempted?.posts;
    if (!paydayId) {
      throw error;
    }
    world.report('paydayFailed', {
      familyId,
      paydayId,
      fault: describeFault(error),
    });
    return transact(world, familyId, work => markFailed(work, paydayId));
  }
}

/** Each duty is a transaction of its own, so after an outage the weeks unfold in their order. */
export const runPaydays: Step = async (world, familyId) => {
  const dueAt = await performFirst(world, familyId);
  return dueAt > world.now() ? dueAt : runPaydays(world, familyId);
};
