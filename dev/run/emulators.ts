import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { execa } from 'execa';
import { projectId } from '../addresses';
import { clientEnv, prepareCliFolder } from './emulatorConfig';
import { requireFirebaseCli, requireFreePorts } from './prerequisites';
import { atEnd, interrupted, SetupError } from './script';

export interface EmulatorOptions {
  port: number;
  functions?: boolean;
  /** Where to keep the data between runs. Without it, each run starts empty. */
  dataFolder?: string;
  /** Hears what the emulators print once they are up. */
  onLine?(line: string): void;
}

/** Starts the emulators until the script ends, and points this process and its children at them. */
export async function startEmulators(options: EmulatorOptions) {
  const { port, functions, dataFolder, onLine } = options;
  await requireFirebaseCli();
  await requireFreePorts(port);
  const { folder, env } = await prepareCliFolder(port);
  const log = path.relative('.', path.join(folder, 'emulators.log'));
  const stackEnv = {
    TIDYPENNY_PORT: String(port),
    TIDYPENNY_CLOCK_FILE: path.resolve(dataFolder ?? folder, 'clock'),
    METADATA_SERVER_DETECTION: 'none',
  };
  interrupted.throwIfAborted();

  console.log('Starting the Firebase emulators…');
  const cli = execa(
    'firebase',
    [
      'emulators:start',
      `--project=${projectId}`,
      `--only=auth,firestore${functions ? ',functions' : ''}`,
      '--log-verbosity=QUIET',
      ...(dataFolder
        ? [
            `--import=${path.resolve(dataFolder, 'emulators')}`,
            '--export-on-exit',
          ]
        : []),
    ],
    {
      cwd: folder,
      env: { ...env, ...stackEnv },
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
      // Kept from the terminal's Ctrl-C: on a second signal the CLI quits without saving or stopping Java.
      detached: true,
    },
  );
  atEnd(() => {
    cli.kill('SIGINT');
    return cli;
  });

  cli.all.pipe(createWriteStream(log));
  const lines = createInterface({ input: cli.all });
  const stopped = cli.then(
    () => new SetupError(`The emulators stopped. See ${log}.`),
  );
  await new Promise<void>((resolve, reject) => {
    lines.on('line', line => line.includes('All emulators ready') && resolve());
    stopped.then(reject);
  });
  interrupted.throwIfAborted();

  lines.on('line', line => onLine?.(stripVTControlCharacters(line)));
  Object.assign(process.env, stackEnv, clientEnv(port));
  return { stopped, log };
}
