import { range } from 'es-toolkit';
import { DAY, HOUR } from '../../domain/days';
import { createLocalDriver, START } from '../driver/local';
import { audit } from './audit';
import {
  changeProviders,
  fireTriggers,
  replayCommits,
  runScheduler,
} from './faults';
import type { Household } from './household';
import { interceptMail } from './mail';
import { moveMarket } from './market';
import { moveIn } from './moveIn';
import { MOVES } from './moves';
import type { Moves } from './moves/move';
import { Run } from './run';
import { windDown } from './windDown';

const OPERATIONS_PER_RACE = 200;

export interface Options {
  seed: number;
  ops: number;
  families?: number;
  /** Each family's moves between two turns of the clock. */
  pace?: number;
  moves?: Moves;
  onRound?(run: Run): void;
}

async function play(home: Household, moves: Moves, count: number) {
  const all = Object.values(moves);
  const weights = all.map(([weight]) => weight);
  const move = () => home.dice.weighted(all, weights)[1](home);
  for (let made = 0; made < count; made++) {
    await (home.run.races('two people at once', 0.5)
      ? Promise.all([move(), move()])
      : move());
  }
}

async function liveThrough(run: Run, options: Options) {
  const { ops, families = 3, pace = 12, moves = MOVES, onRound } = options;
  const { driver, dice } = run;
  // Notices move no money, and would be most of the outbox.
  delete driver.world.gateways.push;
  const dayOfYear = dice.integer({ min: 0, max: 364 });
  await driver.setClock(Date.parse(START) + dayOfYear * DAY);
  const homes: Household[] = [];
  for (const index of range(families)) {
    homes.push(await moveIn(run, index));
  }
  const mail = interceptMail(run);
  replayCommits(run);
  run.operations = 0;
  run.stormy = true;

  while (run.operations < ops) {
    await changeProviders(run);
    await moveMarket(run);
    // They take turns, because the emulator's locks span the families of one project.
    for (const home of dice.shuffle(homes)) {
      await play(home, moves, pace);
    }
    await mail.deliverWaiting();
    await fireTriggers(run);
    const longest = run.strikes('outage of days', 2) ? 10 * DAY : 30 * HOUR;
    const pause = dice.integer({ min: 1, max: longest });
    await driver.setClock(driver.world.now() + pause);
    await runScheduler(run);
    onRound?.(run);
  }

  const calmSince = driver.world.now();
  await windDown(run, homes, mail);
  return audit({ driver, homes, mail, calmSince });
}

/** Lives some families' months under faults, on a database of their own, and audits the result. */
export async function simulate(options: Options) {
  const races = Math.floor(options.ops / OPERATIONS_PER_RACE);
  const run = new Run(createLocalDriver(), options.seed, races);
  const findings = await liveThrough(run, options)
    .catch(error => [`The run broke off: ${error.stack}`])
    .finally(() => run.driver.close());
  return { run, findings };
}
