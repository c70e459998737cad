import { mkdir, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { filterAsync, range, throttle } from 'es-toolkit';
import * as z from 'zod';
import type { Run } from '../simulation/run';
import { simulate } from '../simulation/simulate';
import { testPort } from './prerequisites';
import { interrupted, script, SetupError } from './script';
import { stacks } from './stacks';

const STEPS_SHOWN = 10;
const RUNS_AT_ONCE = 4;
const whole = (min: number, max: number) =>
  z.coerce.number().int().min(min).max(max);
const optionsSchema = z.strictObject({
  seed: whole(0, 2 ** 31).default(1),
  ops: whole(1, 100_000).default(2500),
  families: whole(1, 20).optional(),
  runs: whole(1, 1000).default(1),
});

function readOptions() {
  const options = Object.fromEntries(
    Object.keys(optionsSchema.shape).map(name => [
      name,
      { type: 'string' } as const,
    ]),
  );
  const { data, error } = optionsSchema.safeParse(
    parseArgs({ options, strict: false }).values,
  );
  if (error) {
    throw new SetupError(
      `${z.prettifyError(
        error,
      )}\nUsage: npm run simulate -- [--seed N] [--ops N] [--families N] [--runs N]`,
    );
  }
  return data;
}

const showProgress = throttle(
  ({ seed, operations, driver }: Run) => {
    const day = new Date(driver.world.now()).toISOString().slice(0, 10);
    console.log(`seed ${seed}: ${operations} operations, now ${day}`);
  },
  5000,
  { edges: ['leading'] },
);

async function showFailure({ seed, steps }: Run, findings: string[]) {
  const file = `out/simulation/seed-${seed}.log`;
  await mkdir('out/simulation', { recursive: true });
  await writeFile(file, [...steps, ...findings].join('\n'));
  console.error([...steps.slice(-STEPS_SHOWN), '', ...findings].join('\n'));
  console.error(`\nSeed ${seed} FAILED. All its steps are in ${file}.`);
}

await script(async () => {
  const { seed: first, runs, ...size } = readOptions();
  await stacks.database(testPort());
  const exercised: Record<string, number> = {};
  let operations = 0;

  async function passes(seed: number) {
    const { run, findings } = await simulate({
      ...size,
      seed,
      onRound(running) {
        interrupted.throwIfAborted();
        showProgress(running);
      },
    });
    interrupted.throwIfAborted();
    operations += run.operations;
    run.exercised.forEach((count, what) => {
      exercised[what] = (exercised[what] ?? 0) + count;
    });
    await (findings.length > 0
      ? showFailure(run, findings)
      : console.log(`Seed ${seed} passed.`));
    return findings.length === 0;
  }

  const failed = await filterAsync(
    range(first, first + runs),
    async seed => !(await passes(seed)),
    {
      concurrency: RUNS_AT_ONCE,
    },
  );
  console.table(Object.fromEntries(Object.entries(exercised).sort()));
  console.log(
    `${operations} operations. Seeds that failed: ${
      failed.join(', ') || 'none'
    }.`,
  );
  return failed.length === 0;
});
