import { mkdir, readFile, rm } from 'node:fs/promises';
import { execa } from 'execa';
import { testPort } from './prerequisites';
import { interrupted, run, script } from './script';
import { stacks } from './stacks';

const RESULTS = 'out/results';
const tally = { passed: 0, failed: 0 };
const failedSteps: string[] = [];

/** A step that fails without a failing test, such as lint or a crash, counts as one failure. */
function record(step: string, ok: boolean, passed = 0, failed = 0) {
  tally.passed += passed;
  if (!ok) {
    tally.failed += Math.max(failed, 1);
    failedSteps.push(step);
  }
}

/** Runs beside the browser tests, and prints in one piece so that the two stay readable. */
async function runAside(step: string, file: string, args: string[]) {
  const { all, failed } = await execa(file, args, {
    all: true,
    preferLocal: true,
    reject: false,
    cancelSignal: interrupted,
  });
  interrupted.throwIfAborted();
  console.log(`\n── ${step}: ${failed ? 'FAILED' : 'ok'} ──\n${all}`);
  return !failed;
}

const reportOf = (tool: string) =>
  readFile(`${RESULTS}/${tool}.json`, 'utf8').then(JSON.parse, () => ({}));

async function checkCode() {
  for (const step of ['lint', 'types']) {
    record(step, await runAside(step, 'npm', ['run', '--silent', step]));
  }
}

async function runJest() {
  const ok = await runAside('jest', 'jest', [
    '--maxWorkers=2',
    '--workerIdleMemoryLimit=1GB',
    '--json',
    `--outputFile=${RESULTS}/jest.json`,
  ]);
  const { numPassedTests, numFailedTests } = await reportOf('jest');
  record('jest', ok, numPassedTests, numFailedTests);
}

async function runBrowserTests() {
  const ok = await run('playwright', ['test', '--reporter=list,json'], {
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: `${RESULTS}/playwright.json` },
  });
  const { stats } = await reportOf('playwright');
  record('browser tests', ok, stats?.expected, stats?.unexpected);
}

await script(async () => {
  await rm(RESULTS, { recursive: true, force: true });
  await mkdir(RESULTS, { recursive: true });

  // One stack serves both runners, since Jest's files use projects of their own.
  const stack = stacks.app(testPort());
  await Promise.all([
    stack.then(runBrowserTests),
    Promise.all([stack, checkCode()]).then(runJest),
  ]);

  if (failedSteps.length > 0) {
    console.log(`\nLook above at: ${failedSteps.join(', ')}`);
  }
  console.log(`\n${tally.passed} passed, ${tally.failed} failed`);
  return tally.failed === 0;
});
