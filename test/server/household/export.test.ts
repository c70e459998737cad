import { parse } from 'csv-parse/sync';
import { sumBy } from 'es-toolkit';
import { assignChore, tick } from '../../../dev/driver/chores';
import { addCoParent, updateChild } from '../../../dev/driver/family';
import { everyDocument } from '../../../dev/driver/household';
import { giveMoney, moveMoney } from '../../../dev/driver/money';
import { approveRequest, askForGiftCard } from '../../../dev/driver/spend';
import { DAY } from '../../../domain/days';
import { BATCH } from '../../../domain/queries/household';
import {
  activityFile,
  recordsFile,
} from '../../../src/screens/Household/exportFiles';
import { household } from './setUp';

async function exported({ driver, family }) {
  const ask = (name, input) => driver.call(family.owner, name, input);
  const [csv, json] = await Promise.all([activityFile(ask), recordsFile(ask)]);
  return {
    rows: parse(csv.text, { columns: true, bom: true }),
    records: JSON.parse(json.text),
    text: csv.text + json.text,
  };
}

test('each title is one cell of text, and each amount a number', async () => {
  const scene = await household();
  const { driver, family, child } = scene;
  await updateChild(driver, family, child.id, { displayName: 'Štěpán' });
  for (const title of ['Dishes, "big" pans', '=1+1', '@SUM(A1)', '-2+3']) {
    await tick(
      driver,
      child,
      await assignChore(driver, family, [child.id], { title }),
      '+1',
    );
    await driver.setClock(driver.world.now() + 1000);
  }
  await giveMoney(driver, family, child.id, { spend: 1000 });
  await driver.setClock('2027-01-12T01:30:00Z');
  await moveMoney(driver, child.signIn, child.id, 'spend', 'save', 425);
  const { rows } = await exported(scene);

  expect(rows.slice(0, 4).map(row => row.Description)).toEqual([
    'Dishes, "big" pans',
    "'=1+1",
    "'@SUM(A1)",
    "'-2+3",
  ]);
  expect(rows[0]).toMatchObject({
    Type: 'chore',
    Status: 'submitted',
    Amount: '1.00',
    Note: "'+1",
  });
  expect(rows.at(-1)).toMatchObject({
    Date: '2027-01-11',
    Time: '20:30',
    Child: 'Štěpán',
    Save: '4.25',
    Spend: '-4.25',
  });
});

test('a history of several pages comes out whole, even when rows share an instant', async () => {
  const scene = await household();
  const { driver, family, child, postPennies } = scene;
  const choreId = await assignChore(driver, family, [child.id]);
  await tick(driver, child, choreId);
  await postPennies(2 * BATCH);
  await driver.setClock(driver.world.now() + DAY);
  await tick(driver, child, choreId);
  const { rows, records } = await exported(scene);

  expect(rows).toHaveLength(2 * BATCH + 2);
  expect(new Set(rows.map(row => row.ID)).size).toBe(rows.length);
  expect(sumBy(rows, row => Math.round(row.Spend * 100))).toBe(2 * BATCH);
  expect(records.transactions).toHaveLength(2 * BATCH);
  expect(new Set(records.transactions.map(({ id }) => id)).size).toBe(
    2 * BATCH,
  );
});

test("the records hold the family's data and none of the server's secrets", async () => {
  const scene = await household();
  const { driver, family, child } = scene;
  await addCoParent(driver, family);
  await giveMoney(driver, family, child.id, { spend: 1000 });
  const giftCardId = await askForGiftCard(driver, child, 500);
  await approveRequest(driver, family.owner, giftCardId);
  const { code } = await driver.call(family.owner, 'revealGiftCode', {
    childId: child.id,
    giftCardId,
  });
  const secrets = Object.values(await everyDocument(driver)).flatMap(
    record => record.pinHash ?? record.secretHash ?? record.codeEncrypted ?? [],
  );
  const { records, text } = await exported(scene);

  expect(records).toMatchObject({
    formatVersion: 1,
    families: [{ name: 'The Parkers' }],
    parents: [{}, {}],
    children: [{ displayName: 'Maya', consent: { by: { name: 'Dana' } } }],
    giftCards: [{ amountCents: 500 }],
  });
  expect(secrets).toHaveLength(3);
  expect([code, ...secrets].filter(secret => text.includes(secret))).toEqual(
    [],
  );
  expect(
    await driver.call(family.owner, 'exportRecords', { after: { pins: '0' } }),
  ).toEqual({ page: {}, next: null });
});
