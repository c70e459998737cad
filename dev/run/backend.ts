import { context } from 'esbuild';
import { SHARED_FUNCTION } from '../../domain/calls/path';
import { urlsFrom } from '../addresses';
import { backendBuild } from './backendBuild';
import { startEmulators, type EmulatorOptions } from './emulators';
import { atEnd, SetupError } from './script';

/** The emulator starts a process for each call in flight, and these two are called side by side. */
const BUSY_FUNCTIONS = [SHARED_FUNCTION, 'devConsole'];
const ROUTINE_LOG = /Callable request verification passed/;

function printFunctionLog(line: string) {
  if (/^(>|⚠ +functions)/.test(line) && !ROUTINE_LOG.test(line)) {
    console.error(line);
  }
}

/** Builds the dev backend and serves it from the emulators until the script ends. */
export async function startBackend(
  options: Pick<EmulatorOptions, 'port' | 'dataFolder'>,
  entry = 'dev/functions/index.ts',
) {
  const builder = await context(backendBuild(entry, 'dev/functions'));
  atEnd(() => builder.dispose());
  await builder.rebuild().catch(() => {
    throw new SetupError('The backend does not build.');
  });
  const { stopped, log } = await startEmulators({
    ...options,
    functions: true,
    onLine: printFunctionLog,
  });

  const { functions: url } = urlsFrom(options.port);
  const { backends } = await (await fetch(new URL('/backends', url))).json();
  const loaded: { name: string; httpsTrigger?: object }[] =
    backends[0].functionTriggers;
  if (loaded.length === 0) {
    throw new SetupError(`The backend failed to load. See ${log}.`);
  }
  const overHttp = loaded
    .filter(each => each.httpsTrigger)
    .map(each => each.name);

  return {
    stopped,
    rebuildOnChange: () => builder.watch(),
    /** Starts the functions' processes, so that no first call has to wait for one. */
    warmUp: () =>
      Promise.all(
        [...overHttp, ...BUSY_FUNCTIONS].map(name =>
          fetch(`${url}/${name}`, { method: 'OPTIONS' }),
        ),
      ),
  };
}
