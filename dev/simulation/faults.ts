import { sortBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { Jobs, Outbox, type OutboxEntry } from '../../domain/records/system';
import { carryOutNew } from '../../functions/src/outbox/carryOut';
import { runJob, sweep } from '../../functions/src/schedule/sweep';
import { BEHAVIOURS } from '../standIns/behaviour';
import type { Run } from './run';

const PROVIDERS = [
  'sms',
  'payments',
  'giftCards',
  'broker',
  'giving',
  'cards',
] as const;

/** Firestore runs a transaction again when the answer to its commit is lost. */
export function replayCommits(run: Run) {
  const { world } = run.driver;
  const { db } = world;
  const runTransaction: Firestore['runTransaction'] = async body => {
    const result = await db.runTransaction(body);
    return run.strikes('transaction run again after its commit', 3)
      ? db.runTransaction(body)
      : result;
  };
  world.db = Object.assign(Object.create(db), { runTransaction });
}

export async function changeProviders(run: Run) {
  const { controls } = run.driver;
  const provider = run.dice.pickone([...PROVIDERS]);
  const behaviour = run.dice.weighted([...BEHAVIOURS], [6, 1, 1, 2]);
  run.note(provider, `providers ${behaviour}`);
  await controls[provider].setBehaviour(behaviour);
  if (provider === 'payments') {
    await controls.payments.setBankSlow(run.strikes('slow bank', 30));
  }
}

export async function calmProviders({ driver: { controls } }: Run) {
  await Promise.all(
    PROVIDERS.map(provider => controls[provider].setBehaviour('succeed')),
  );
  await controls.payments.setBankSlow(false);
  await controls.broker.setFillPercent(100);
  await controls.broker.openMarket();
}

async function trigger(run: Run, entry: OutboxEntry) {
  const { world } = run.driver;
  if (run.strikes('crash between commit and provider call', 10)) {
    await world.db.doc(`${Outbox.name}/${entry.id}`).update({ atOnce: false });
    return;
  }
  await carryOutNew(world, entry);
  if (run.strikes('repeated trigger', 10)) {
    await carryOutNew(world, entry);
  }
}

/** Gives each new outbox entry its first try, unless its function crashes first. */
export async function fireTriggers(run: Run) {
  const { docs } = await run.driver.world.db
    .collection(Outbox.name)
    .where('atOnce', '==', true)
    .get();
  const entries = docs.map(doc => Outbox.schema.parse(doc.data()));
  for (const entry of run.dice.shuffle(sortBy(entries, ['kind']))) {
    await trigger(run, entry);
  }
}

export async function runScheduler(run: Run) {
  const { world } = run.driver;
  if (run.strikes('late scheduler', 20)) {
    return;
  }
  await sweep(world);
  const { docs } = await world.db.collection(Jobs.name).get();
  const jobs = docs.map(doc => Jobs.schema.parse(doc.data()));
  const doubled = run.strikes('doubled scheduler', 15);
  if (doubled) {
    jobs.push(...jobs);
  }
  if (doubled && run.races('schedulers at once', 10)) {
    await Promise.all(jobs.map(job => runJob(world, job)));
  } else {
    for (const job of jobs) {
      await runJob(world, job);
    }
  }
}
