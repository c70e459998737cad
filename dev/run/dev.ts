import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { sweep } from '../../functions/src/schedule/sweep';
import { urlsFrom } from '../addresses';
import { demoLogins, keepLogins } from '../demo/logins';
import { seedDemoFamily } from '../demo/seed';
import { createRemoteDriver, type RemoteDriver } from '../driver/remote';
import { poll } from '../poll';
import { startBackend } from './backend';
import { honourKeptSignIns } from './keptSignIns';
import { devPort } from './prerequisites';
import { atEnd, interrupted, script } from './script';
import { serveWeb } from './web';

const dataFolder = '.data';

/** The deployed scheduler runs each minute. This one hurries, since the dev clock can jump. */
const SWEEP_PAUSE_MS = 5000;

async function seedOnce(driver: RemoteDriver) {
  if (!(await demoLogins(driver.world))) {
    console.log('Making the demo family. Only the first start does this…');
    // A first run that was stopped half way left half a family behind.
    await driver.wipe();
    const family = await seedDemoFamily(driver, Date.now());
    await driver.setClock(Date.now());
    await keepLogins(driver.world, family);
  }
}

await script(async () => {
  const ctrlC = once(interrupted, 'abort');
  const port = devPort();
  await mkdir(dataFolder, { recursive: true });
  const backend = await startBackend({ port, dataFolder });
  const driver = createRemoteDriver();
  await honourKeptSignIns(driver.world.auth, port);
  console.log('Starting the functions and the web server…');
  await Promise.race([
    ctrlC,
    Promise.all([
      backend.warmUp().then(() => seedOnce(driver)),
      serveWeb('dev', port),
    ]),
  ]);
  interrupted.throwIfAborted();
  await backend.rebuildOnChange();
  atEnd(poll(() => sweep(driver.world), SWEEP_PAUSE_MS));

  const { app } = urlsFrom(port);
  console.log(`
TidyPenny is ready.

  App      ${app}
  Console  ${app}/console  (demo logins, texts and codes, checkouts, the clock)

Ctrl-C stops everything and keeps the data in ${dataFolder}/.`);

  await Promise.race([
    ctrlC,
    backend.stopped.then(error => Promise.reject(error)),
  ]);
  console.log('\nSaving the data and stopping…');
});
