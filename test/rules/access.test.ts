import { groupBy } from 'es-toolkit';
import { casesOf, COLLECTIONS, FIELD_CASES } from './support/cases';
import { openDatabase, RULES } from './support/database';

const database = openDatabase('demo-rules');

beforeAll(async () => {
  await database.load(RULES);
  await database.fill();
});

/** The cases that the rules decide the wrong way. Deletes go last. */
async function misjudged(cases) {
  const wrong = [];
  for (const ofOneAct of Object.values(groupBy(cases, ({ act }) => act))) {
    const outcomes = await Promise.all(ofOneAct.map(database.isAllowed));
    wrong.push(
      ...ofOneAct.filter(({ allowed }, index) => allowed !== outcomes[index]),
    );
  }
  return wrong;
}

test.each(COLLECTIONS)(
  '$name is read by: $readers, and written by none but its owner',
  async collection => {
    expect(await misjudged(casesOf(collection))).toEqual([]);
  },
);

test('a goal and a preference hold only sound fields', async () => {
  await database.fill();
  expect(await misjudged(FIELD_CASES)).toEqual([]);
});

test('secrets are for the server, and family money is for parents', () => {
  const readers = Object.fromEntries(
    COLLECTIONS.map(one => [one.name, one.readers]),
  );
  expect(readers).toMatchObject({
    deviceSecrets: 'server',
    giftCodes: 'server',
    outbox: 'server',
    pairingCodes: 'server',
    pins: 'server',
    recoveryCodes: 'server',
    signInCodes: 'server',
    signInFailures: 'server',
    chores: 'parents',
    devices: 'parents',
    funds: 'parents',
    parents: 'parents',
    paydays: 'parents',
  });
});
