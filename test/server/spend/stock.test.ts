import { startFamily } from '../../../dev/driver/family';
import { askForStock, sellStock } from '../../../dev/driver/spend';
import { MAX_HOLDINGS } from '../../../domain/queries/invest';
import { pendingRequests } from '../../../domain/queries/requests';
import { Holdings } from '../../../domain/records/invest';
import { newDriver, refusalOf } from '../../support/server';
import { childWith, shareholder } from './scene';

test('stocks are found by ticker or name, however typed, and charted over each range', async () => {
  const driver = newDriver();
  const { owner } = await startFamily(driver);
  const found = async text =>
    (await driver.call(owner, 'searchStocks', { text })).map(
      quote => quote.symbol,
    );
  expect(await found(' $rktl ')).toEqual(['RKTL']);
  expect(await found('moonreel')).toEqual(['MNR/C']);
  expect(await found('zzz')).toEqual([]);

  const firstDay = async range =>
    (await driver.call(owner, 'chartStock', { symbol: 'mnr/c', range }))[0].day;
  expect(await firstDay('1W')).toBe('2027-01-04');
  expect(await firstDay('1M')).toBe('2026-12-14');
  expect(await firstDay('1Y')).toBe('2026-01-12');
});

test('stock bought from Save needs one approval', async () => {
  const { balances, holdings, read } = await shareholder();
  expect(await read().list(pendingRequests())).toEqual([]);
  expect(await balances()).toEqual({ save: 1000, share: 0, spend: 1000 });
  expect(await holdings()).toMatchObject([
    {
      name: 'Rocketlark Space',
      area: 'save',
      shares: 250_000,
      costCents: 1000,
    },
  ]);
});

test('shares round down to six places, and "Sell all" leaves none, whatever is in the ticker', async () => {
  const { driver, child, approve, balances, holdings } = await childWith({
    save: 3000,
  });
  const bought = { 'MNR/C': 1_013_171, 'SPRK.B': 333_333, 'ZIG-A': 130_855 };
  for (const [symbol, shares] of Object.entries(bought)) {
    await approve(askForStock(driver, child, 1000, symbol));
    expect(await holdings()).toMatchObject([{ symbol, shares }]);
    await approve(sellStock(driver, child.signIn, child.id, { symbol }));
  }
  expect(await holdings()).toEqual([]);
  expect(await driver.controls.broker.positions()).toEqual([]);
  expect((await balances()).save).toBe(3 * 999);
});

test('a sale waits for a parent, and the shares that remain keep their part of the cost', async () => {
  const { broker, sell, approve, balances, holdings } = await shareholder();
  await broker.setPrice('RKTL', 8000);
  const id = await sell({ amount: 500 });
  expect((await balances()).save).toBe(1000);

  await approve(id);
  expect((await balances()).save).toBe(1500);
  expect(await holdings()).toMatchObject([{ shares: 187_500, costCents: 750 }]);
});

test('sales and dividends go to the area that bought the shares, whatever the setting is by then', async () => {
  const { driver, family, child, broker, sell, approve, balances, holdings } =
    await shareholder();
  await driver.call(family.owner, 'updateSettings', { stockArea: 'spend' });
  await approve(askForStock(driver, child, 400));
  await broker.payDividend('RKTL', 100);
  expect(await balances()).toMatchObject({ save: 1025, spend: 610 });

  await approve(sell({ area: 'save' }));
  expect(await balances()).toMatchObject({ save: 2025, spend: 610 });
  expect(await holdings()).toMatchObject([
    { area: 'spend', shares: 100_000, dividendCents: 10 },
  ]);
});

test("a parent sells a child's shares at once, and the child's own request to sell them then cannot be approved", async () => {
  const {
    driver,
    family,
    child,
    sell,
    approve,
    balances,
    holdings,
    request,
    listenAs,
  } = await shareholder();
  const notices = await listenAs(child.signIn);
  const asked = await sell();
  const id = await sellStock(driver, family.owner, child.id);

  expect(await notices()).toEqual(['requestFulfilled']);
  expect(await request(id)).toMatchObject({
    status: 'fulfilled',
    byParent: true,
  });
  expect(await holdings()).toEqual([]);
  expect((await refusalOf(approve(asked))).code).toBe('noShares');
  expect((await balances()).save).toBe(2000);
});

test('no more can be sold than is held, and no share twice', async () => {
  const { broker, sell, approve } = await shareholder();
  expect(await refusalOf(sell({ amount: 1001 }))).toMatchObject({
    code: 'worthLess',
    params: { worthCents: 1000 },
  });
  expect((await refusalOf(sell({ area: 'spend' }))).code).toBe('noShares');
  expect((await refusalOf(sell({ symbol: 'WOBL', amount: 100 }))).code).toBe(
    'noShares',
  );

  await broker.closeMarket();
  const [first, second] = [await sell(), await sell()];
  await approve(first);
  expect((await refusalOf(approve(second))).code).toBe('saleUnderWay');
});

test('a sale that the shares no longer cover fails, and they are kept', async () => {
  const { broker, sell, approve, balances, holdings } = await shareholder();
  const id = await sell({ amount: 900 });
  await broker.setPrice('RKTL', 2000);
  expect((await approve(id)).status).toBe('failed');
  expect((await balances()).save).toBe(1000);
  expect(await holdings()).toMatchObject([{ shares: 250_000 }]);
});

test('an order waits for the market, and trades at the opening price with no word from the broker', async () => {
  const { driver, child, approve, balances, holdings, request } =
    await childWith({ save: 1000 });
  const { broker } = driver.controls;
  await broker.closeMarket();
  const opening = Date.parse('2027-01-12T14:30:00Z');
  const { id, ...waiting } = await approve(askForStock(driver, child, 1000));
  expect(waiting).toMatchObject({ status: 'approved', waitsUntil: opening });
  expect((await balances()).save).toBe(0);

  await broker.setPrice('RKTL', 5000);
  await driver.travelTo(opening);
  expect(await request(id)).toMatchObject({
    status: 'fulfilled',
    waitsUntil: null,
  });
  expect(await holdings()).toMatchObject([{ shares: 200_000 }]);
});

test('the unfilled part of a purchase is refunded, and that of a sale stays in the Wallet', async () => {
  const { driver, child, approve, balances, holdings, ledgerOf } =
    await childWith({ save: 1000 });
  await driver.controls.broker.setFillPercent(60);
  const purchase = await approve(askForStock(driver, child, 1000));
  expect(purchase).toMatchObject({
    status: 'fulfilled',
    filledCents: 600,
    filledInPart: true,
  });
  expect(await ledgerOf(purchase.id)).toMatchObject([
    { status: 'posted', amountCents: 1000 },
    { type: 'refund', amountCents: 400, linkedId: purchase.id },
  ]);

  const sale = await approve(sellStock(driver, child.signIn, child.id));
  expect(sale).toMatchObject({ filledCents: 360, filledInPart: true });
  expect(await holdings()).toMatchObject([{ shares: 60_000, costCents: 240 }]);
  expect((await balances()).save).toBe(760);
});

test('a full Wallet takes more of a stock that it holds, but no new one', async () => {
  const { driver, child, approve, holdings, multiply } = await shareholder();
  await multiply(Holdings, (await holdings())[0], MAX_HOLDINGS - 1);
  expect((await refusalOf(askForStock(driver, child, 100, 'WOBL'))).code).toBe(
    'tooManyHoldings',
  );
  expect((await refusalOf(askForStock(driver, child, 100, 'NOPE'))).code).toBe(
    'notFound',
  );
  expect((await approve(askForStock(driver, child, 100))).status).toBe(
    'fulfilled',
  );
});
