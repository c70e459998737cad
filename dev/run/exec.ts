import { startEmulators } from './emulators';
import { testPort } from './prerequisites';
import { run, script, SetupError } from './script';

const stacks = new Map([
  ['database', (port: number) => startEmulators({ port })],
]);

await script(async () => {
  const [name = '', file, ...args] = process.argv.slice(2);
  const start = stacks.get(name);
  if (!start || !file) {
    throw new SetupError(
      `Usage: npm run with -- <${[...stacks.keys()].join('|')}> <command…>`,
    );
  }
  await start(testPort());
  return run(file, args);
});
