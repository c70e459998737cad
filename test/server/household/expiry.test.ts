import { range } from 'es-toolkit';
import {
  inviteCoParent,
  newPhone,
  requestCode,
} from '../../../dev/driver/family';
import { everyDocument } from '../../../dev/driver/household';
import { collectionsWith } from '../../../domain/allCollections';
import { DAY, HOUR } from '../../../domain/days';
import { BATCH } from '../../../domain/queries/household';
import { RateLimits } from '../../../domain/records/system';
import deployed from '../../../firestore.indexes.json';
import { transact } from '../../../functions/src/core/work';
import { expireRecords } from '../../../functions/src/household/expiry';
import { openPrompt } from '../../../functions/src/texts/prompts';
import { newDriver } from '../../support/server';
import { household } from './setUp';

test('a record goes once its time has passed, and nothing else does', async () => {
  const { driver, family, child } = await household();
  const { world } = driver;
  await requestCode(driver, newPhone());
  await inviteCoParent(driver, family, newPhone());
  await driver.call(family.owner, 'createPairingCode', {
    childIds: [child.id],
  });
  await transact(world, family.familyId, async work =>
    range(BATCH + 1).forEach(id =>
      work.put(RateLimits, { id: `${id}`, count: 1, purgeAt: work.now }),
    ),
  );

  async function expireAfter(wait) {
    const before = Object.entries(await everyDocument(driver));
    await driver.setClock(world.now() + wait);
    await expireRecords(world);
    const isDue = ([, { purgeAt }]) => purgeAt <= world.now();
    expect(await everyDocument(driver)).toEqual(
      Object.fromEntries(before.filter(entry => !isDue(entry))),
    );
    return before.filter(isDue).map(([path]) => path.split('/').at(-2));
  }

  expect(await expireAfter(HOUR)).toEqual(
    expect.arrayContaining(['signInCodes', 'pairingCodes', 'rateLimits']),
  );
  expect(await expireAfter(7 * DAY)).toEqual(
    expect.arrayContaining(['invites', 'invitedPhones']),
  );
});

test('questions that are sent at one instant expire spread over their 90th day', async () => {
  const { world } = newDriver();
  const prompts = await transact(world, 'family', work =>
    Promise.all(
      range(20).map(parent =>
        openPrompt(work, `${parent}`, {
          summary: '',
          paydayId: '2027-01-15',
          paydayRevision: 1,
        }),
      ),
    ),
  );
  const lives = prompts.map(({ purgeAt }) => purgeAt - world.now());

  expect(new Set(lives.map(life => Math.ceil(life / DAY)))).toEqual(
    new Set([90]),
  );
  expect(Math.max(...lives) - Math.min(...lives)).toBeGreaterThan(HOUR);
});

// The emulator enforces no index. `npm run indexes` rewrites the file.
test('each collection that expires has its index across families', () => {
  const indexed = deployed.fieldOverrides
    .filter(({ fieldPath }) => fieldPath === 'purgeAt')
    .map(({ collectionGroup }) => collectionGroup);
  expect(new Set(indexed)).toEqual(
    new Set(collectionsWith('purgeAt').map(({ name }) => name)),
  );
});
