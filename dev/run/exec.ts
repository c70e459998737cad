import { testPort } from './prerequisites';
import { run, script, SetupError } from './script';
import { stacks } from './stacks';

await script(async () => {
  const [name = '', file, ...args] = process.argv.slice(2);
  const start = new Map(Object.entries(stacks)).get(name);
  if (!start || !file) {
    const names = Object.keys(stacks).join('|');
    throw new SetupError(`Usage: npm run with -- <${names}> <command…>`);
  }
  await start(testPort());
  return run(file, args);
});
