import { giveMoney } from '../../../dev/driver/money';
import { transact } from '../../../functions/src/core/work';
import { conclude, post } from '../../../functions/src/ledger/post';
import { newHousehold } from './household';

async function withTenInSpend() {
  const household = await newHousehold();
  const { driver, family, child } = household;
  await giveMoney(driver, family, child.id, { spend: 1000 });
  const inOneWork = body => transact(driver.world, family.familyId, body);
  const postAll = (...entries) =>
    inOneWork(async work => {
      for (const [index, entry] of entries.entries()) {
        await post(work, {
          id: `entry${index}`,
          type: 'transfer',
          childId: child.id,
          amountCents: 100,
          actor: null,
          ...entry,
        });
      }
    });
  return { ...household, inOneWork, postAll };
}

test('an unsound entry is refused, with everything else in its transaction', async () => {
  const { postAll, books, transactions } = await withTenInSpend();
  const sound = { legs: { spend: -600, save: 600 } };

  for (const [entry, fault] of [
    [{ legs: { spend: -100, save: 99 } }, 'do not sum to zero'],
    [{ legs: { spend: -0.5, save: 0.5 } }, 'not a whole number'],
    [{ legs: { spend: -1, save: 1 }, childId: null }, 'names no child'],
    [{ legs: { spend: -401, save: 401 } }, 'insufficientArea'],
    [{ legs: { family: -1, save: 1 } }, 'insufficientFamily'],
    [{ legs: { payments: -1, owed: 1 } }, 'More was repaid'],
  ]) {
    await expect(postAll(sound, entry)).rejects.toThrow(fault);
  }

  expect(await books()).toEqual({
    save: 0,
    share: 0,
    spend: 1000,
    family: 0,
    owed: 0,
  });
  expect(await transactions('transfer')).toEqual([]);
});

test("an entry is written once, on the family's day, and its legs outlast its failure", async () => {
  const { driver, postAll, inOneWork, books, transactions } =
    await withTenInSpend();
  await driver.setClock('2027-01-12T01:30:00Z');
  const order = {
    type: 'giftcard',
    status: 'pending',
    legs: { spend: -100, giftCards: 100 },
  };

  await postAll(order);
  await expect(postAll(order)).rejects.toThrow(/already exists/i);
  await inOneWork(work => conclude(work, 'entry0', { status: 'failed' }));

  expect(await transactions('giftcard')).toMatchObject([
    { day: '2027-01-11', status: 'failed', fromArea: 'spend', toArea: null },
  ]);
  expect(await books()).toMatchObject({ spend: 900 });
});
