import { mapValues } from 'es-toolkit';
import type { Driver } from '../../dev/driver/driver';
import { writeDocuments, type Documents } from '../../dev/fixture/documents';
import { pathOf, type Collection, type Stored } from '../../domain/collections';
import type { Session } from '../../domain/session';

interface Fixture {
  clock: { now: number };
  sessions: Record<'owner' | (string & {}), Session>;
  device: Record<string, string>;
  firestore: Documents;
}

/** The demo family after three weeks, with a record of every kind, as format 1 stored it. */
export const fixture: Fixture = require('../fixtures/format-1.json');

export const people = mapValues(fixture.sessions, session => ({ session }));

/** The demo family's records in one collection. */
export const storedIn = <T extends Stored>(collection: Collection<T>) =>
  Object.entries(fixture.firestore)
    .filter(
      ([path]) =>
        path.replace(/\/[^/]*$/, '') ===
        pathOf(collection, fixture.sessions.owner.familyId),
    )
    .map(([, record]) => record as T);

export async function loadFixture<D extends Driver>(driver: D) {
  await driver.setClock(fixture.clock.now);
  await writeDocuments(driver.world.db, fixture.firestore);
  return driver;
}
