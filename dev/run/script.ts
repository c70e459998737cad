import { execa, type Options } from 'execa';

/** Something that the person at the terminal can put right. It is shown as one line. */
export class SetupError extends Error {}

const interruption = new AbortController();
const cleanups: (() => unknown)[] = [];

/** Aborts on Ctrl-C, and when the script ends. */
export const interrupted = interruption.signal;

/** Cleanups run when the script ends for any reason, the latest first. */
export function atEnd(cleanup: () => unknown) {
  cleanups.unshift(cleanup);
}

/** Runs a program on this terminal, and says whether it succeeded. */
export async function run(file: string, args: string[], options?: Options) {
  const { failed } = await execa(file, args, {
    stdio: 'inherit',
    preferLocal: true,
    reject: false,
    cancelSignal: interrupted,
    ...options,
  });
  return !failed;
}

/** The body of a script. Returning false, or throwing, makes the exit status 1. */
export async function script(main: () => Promise<boolean | void>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => interruption.abort());
  }
  // A closed pipe, as with `| head`, must not skip the cleanups.
  process.stdout.on('error', () => interruption.abort());

  const outcome = await main().catch(error => {
    if (!interrupted.aborted) {
      console.error(error instanceof SetupError ? error.message : error);
    }
    return false;
  });
  interruption.abort();
  for (const cleanup of cleanups) {
    await cleanup();
  }
  process.exit(outcome === false ? 1 : 0);
}
