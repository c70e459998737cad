import { writeFile } from 'node:fs/promises';
import { mapValues } from 'es-toolkit';
import { FORMAT_VERSION } from '../../domain/collections';
import { signInsOf } from '../demo/logins';
import { seedDemoFamily } from '../demo/seed';
import { createLocalDriver } from '../driver/local';
import { fillDevice } from '../fixture/device';
import { readDocuments } from '../fixture/documents';
import { leaveLooseEnds } from '../fixture/looseEnds';
import { testPort } from './prerequisites';
import { script } from './script';
import { stacks } from './stacks';

/** A Thursday evening in New York, with a payday waiting for its answer. */
const NOW = Date.parse('2027-01-14T23:15:00Z');

/** JSON with a line for each entry, so that a search shows a whole record. */
const inLines = (
  entries: object,
  write = (value: never) => JSON.stringify(value),
) =>
  `{\n${Object.entries(entries)
    .map(([key, value]) => `${JSON.stringify(key)}: ${write(value as never)}`)
    .join(',\n')}\n}`;

await script(async () => {
  await stacks.database(testPort());
  const driver = createLocalDriver();
  const family = await seedDemoFamily(driver, NOW);
  const people = {
    ...signInsOf(family),
    ...(await leaveLooseEnds(driver, family)),
  };
  const fixture = {
    clock: { now: NOW },
    sessions: mapValues(people, ({ session }) => session),
    device: await fillDevice(driver, family.middle),
    firestore: await readDocuments(driver.world.db),
  };
  const file = `test/fixtures/format-${FORMAT_VERSION}.json`;
  // A format's fixture stands for what families have stored, so it is never written over.
  await writeFile(file, `${inLines(fixture, inLines)}\n`, { flag: 'wx' });
  console.log(`Wrote ${file}.`);
});
