import { sumBy } from 'es-toolkit';
import { activeCard, swipe } from '../../../dev/driver/card';
import { giveMoney, payBonus, startTopUp } from '../../../dev/driver/money';
import { approveRequest, askForGiftCard } from '../../../dev/driver/spend';
import { DAY, HOUR } from '../../../domain/days';
import {
  BATCH,
  unauditedTransactions,
} from '../../../domain/queries/household';
import { Reader } from '../../../functions/src/core/reader';
import { auditFamily } from '../../../functions/src/household/audit';
import { household } from './setUp';

const wait = (driver, time) => driver.travelTo(driver.world.now() + time);

afterEach(() => jest.restoreAllMocks());

test('sound books, a debt among them, are audited overnight with no report', async () => {
  const { driver, family, child, list } = await household();
  const { checkoutId } = await startTopUp(driver, family, 1000);
  await driver.controls.payments.finishCheckout(checkoutId, 'paid');
  await payBonus(driver, family, child.id, 999, { mode: 'split' });
  await wait(driver, DAY);
  await driver.controls.payments.dispute(checkoutId, 'lost');
  await wait(driver, DAY);

  expect(await list(unauditedTransactions())).toEqual([]);
  expect(
    driver.reports.filter(({ event }) => event.startsWith('audit')),
  ).toEqual([]);
});

test('a balance or legs changed outside the ledger are reported, once a day', async () => {
  const { driver, family, child, list, reported } = await household();
  const { familyId } = family;
  const record = path => driver.world.db.doc(`families/${familyId}/${path}`);
  await giveMoney(driver, family, child.id, { spend: 1000 });
  const topUp = (await list(unauditedTransactions())).find(
    ({ type }) => type === 'fund',
  );
  await record(`areas/${child.id}_spend`).update({ balanceCents: 1001 });
  await record(`transactions/${topUp.id}`).update({
    legs: [{ account: 'family', cents: 1200 }],
  });

  await wait(driver, DAY);
  await driver.setClock(driver.world.now() + HOUR);
  await auditFamily(driver.world, familyId);
  expect(reported('auditUnbalanced')).toEqual([
    { familyId, transactionId: topUp.id },
  ]);
  expect(reported('auditMismatch')).toEqual([
    { familyId, account: 'family', balanceCents: 0, legsCents: 200 },
    {
      familyId,
      account: `${child.id}_spend`,
      balanceCents: 1001,
      legsCents: 1000,
    },
  ]);

  await wait(driver, DAY);
  expect(reported('auditMismatch')).toHaveLength(4);
});

test('an order is reported after a week, and a card hold after a month', async () => {
  const { driver, family, child, reported } = await household();
  const overdue = () =>
    reported('auditOverdue').map(({ type, kind }) => type ?? kind);
  await giveMoney(driver, family, child.id, { spend: 1000 });
  await swipe(driver, await activeCard(driver, family, child.id), 100);
  await driver.controls.giftCards.setBehaviour('timeOut');
  await approveRequest(
    driver,
    family.owner,
    await askForGiftCard(driver, child, 500),
  );

  await wait(driver, 6 * DAY);
  expect(overdue()).toEqual([]);
  await wait(driver, DAY);
  expect(overdue()).toEqual(['giftcard', 'placeOrder']);
  await wait(driver, 24 * DAY);
  expect(overdue()).toContain('card_spend');
});

test('it reads as much after a long history as after none', async () => {
  const { driver, family, list, postPennies } = await household();
  async function rowsRead() {
    await driver.setClock(driver.world.now() + DAY);
    const lists = jest.spyOn(Reader.prototype, 'list');
    await auditFamily(driver.world, family.familyId);
    const results = await Promise.all(
      lists.mock.results.map(({ value }) => value),
    );
    lists.mockRestore();
    return sumBy(results, rows => Math.max(rows.length, 1));
  }
  const atFirst = await rowsRead();
  await postPennies(BATCH + 1);

  expect(await rowsRead()).toBeGreaterThan(BATCH);
  expect(await rowsRead()).toBe(atFirst);
  expect(await list(unauditedTransactions())).toEqual([]);
  expect(driver.reports).toEqual([]);
});
