import { startFamily } from '../../../dev/driver/family';
import {
  askForGiftCard,
  askForStock,
  askToDonate,
  decideRequest,
} from '../../../dev/driver/spend';
import { MAX_LOOKUPS_AN_HOUR } from '../../../domain/calls/requests';
import { HOUR } from '../../../domain/days';
import { unusedGiftCardsOf } from '../../../domain/queries/giftCards';
import { givingOf } from '../../../domain/queries/giving';
import { holdingsOf } from '../../../domain/queries/invest';
import { RateLimits } from '../../../domain/records/system';
import { keyedHash } from '../../../functions/src/core/hash';
import { transact } from '../../../functions/src/core/work';
import { placeOrder } from '../../../functions/src/requests/order';
import { newDriver, refusalOf } from '../../support/server';
import { childWith } from './scene';

describe.each([
  [
    'giftCards',
    'spend',
    askForGiftCard,
    unusedGiftCardsOf,
    { amountCents: 1000 },
  ],
  ['broker', 'save', askForStock, holdingsOf, { shares: 250_000 }],
  ['giving', 'share', askToDonate, givingOf, { donations: 1 }],
])(
  'an order of 10.00 to %s, out of 15.00 in %s',
  (provider, area, ask, goodsOf, goods) => {
    async function sceneWhere(behaviour) {
      const scene = await childWith({ [area]: 1500 });
      const { driver, child } = scene;
      const vendor = driver.controls[provider];
      await vendor.setBehaviour(behaviour);
      const id = await ask(driver, child, 1000);
      async function standing() {
        const [transaction, refund] = await scene.ledgerOf(id);
        return {
          request: (await scene.request(id)).status,
          transaction: transaction?.status,
          refunded: refund?.amountCents,
          balance: (await scene.balances())[area],
          goods: await scene.read().list(goodsOf(child.id)),
        };
      }
      const runAgain = () =>
        placeOrder.run(
          { world: driver.world, familyId: scene.family.familyId },
          { requestId: id },
        );
      return { ...scene, id, vendor, standing, runAgain };
    }
    const UNKNOWN = {
      request: 'approved',
      transaction: 'pending',
      balance: 500,
      goods: [],
    };
    const DONE = {
      request: 'fulfilled',
      transaction: 'posted',
      balance: 500,
      goods: [expect.objectContaining(goods)],
    };

    test('is refunded once when it is rejected', async () => {
      const { id, child, approve, standing, runAgain, listenAs } =
        await sceneWhere('reject');
      const notices = await listenAs(child.signIn);
      await approve(id);
      await runAgain();
      expect(await standing()).toEqual({
        request: 'failed',
        transaction: 'failed',
        refunded: 1000,
        balance: 1500,
        goods: [],
      });
      expect(await notices()).toEqual(['requestApproved', 'requestFailed']);
    });

    test('stays pending through timeouts, and goes through once the provider answers', async () => {
      const { id, vendor, approve, standing, wait } = await sceneWhere(
        'timeOut',
      );
      await approve(id);
      await wait(5);
      expect(await standing()).toEqual(UNKNOWN);

      await vendor.setBehaviour('succeed');
      await wait(5);
      expect(await standing()).toEqual(DONE);
    });

    test('ends with one order and no refund when the answer is lost', async () => {
      const { id, vendor, approve, standing, wait, runAgain } =
        await sceneWhere('loseAnswer');
      await approve(id);
      expect(await standing()).toEqual(UNKNOWN);

      await vendor.setBehaviour('reject');
      await wait(1);
      await runAgain();
      expect(await standing()).toEqual(DONE);
      expect(await vendor.orders()).toHaveLength(1);
    });

    test('can be neither asked for nor approved without its gateway, but can be rejected', async () => {
      const { driver, family, child, id, approve, standing } = await sceneWhere(
        'succeed',
      );
      delete driver.world.gateways[provider];
      expect((await refusalOf(ask(driver, child, 100))).code).toBe(
        'unavailable',
      );
      expect((await refusalOf(approve(id))).code).toBe('unavailable');
      await decideRequest(driver, family.owner, id, 'reject');
      expect(await standing()).toEqual({
        request: 'rejected',
        balance: 1500,
        goods: [],
      });
    });
  },
);

test('one answer from a provider serves every family until it is stale', async () => {
  const driver = newDriver();
  const families = [await startFamily(driver), await startFamily(driver)];
  const { broker, giftCards, giving } = driver.world.gateways;
  const asked = [
    jest.spyOn(giftCards, 'brands'),
    jest.spyOn(giving, 'charities'),
    jest.spyOn(broker, 'quotes'),
  ];
  async function browse() {
    for (const { owner } of families) {
      await driver.call(owner, 'listBrands', {});
      await driver.call(owner, 'listCharities', {});
      await driver.call(owner, 'quoteStocks', { symbols: ['RKTL', 'NOPE'] });
    }
    return asked.map(spy => spy.mock.calls.length);
  }
  expect(await browse()).toEqual([1, 1, 1]);
  await driver.setClock('2027-01-11T15:01:00Z');
  expect(await browse()).toEqual([1, 1, 2]);
  await driver.setClock('2027-01-11T21:00:00Z');
  expect(await browse()).toEqual([2, 2, 3]);
});

test('without gateways, there is nothing to browse, even if it was fetched before', async () => {
  const driver = newDriver();
  const { owner } = await startFamily(driver);
  await driver.call(owner, 'listBrands', {});
  driver.world.gateways = {};
  for (const [name, input] of [
    ['listBrands', {}],
    ['listCharities', {}],
    ['searchStocks', { text: '' }],
  ]) {
    expect(await refusalOf(driver.call(owner, name, input))).toEqual({
      code: 'unavailable',
    });
  }
});

test('a catalog that cannot be fetched is refused and reported, and the failure is not kept', async () => {
  const driver = newDriver();
  const { owner } = await startFamily(driver);
  jest
    .spyOn(driver.world.gateways.giftCards, 'brands')
    .mockRejectedValueOnce(new Error('down'));
  expect((await refusalOf(driver.call(owner, 'listBrands', {}))).code).toBe(
    'providerDown',
  );
  expect(driver.reports).toMatchObject([{ event: 'providerDown' }]);
  expect(await driver.call(owner, 'listBrands', {})).not.toEqual([]);
});

test('past its hourly look-ups a family still gets shared answers, and other families get new ones', async () => {
  const driver = newDriver();
  const [eager, other] = [await startFamily(driver), await startFamily(driver)];
  await transact(driver.world, eager.familyId, async work => {
    const id = keyedHash(driver.world, 'lookups', eager.familyId);
    work.put(RateLimits, {
      id,
      count: MAX_LOOKUPS_AN_HOUR - 1,
      purgeAt: work.now + HOUR,
    });
  });
  const quote = ({ owner }, symbol) =>
    driver.call(owner, 'quoteStocks', { symbols: [symbol] });
  await quote(eager, 'RKTL');
  expect((await refusalOf(quote(eager, 'WOBL'))).code).toBe('lookedTooOften');
  await quote(other, 'WOBL');
  expect(await quote(eager, 'WOBL')).toHaveLength(1);
});
