import { fundsOf } from '../../../dev/driver/money';
import { askForStock } from '../../../dev/driver/spend';
import { Children } from '../../../domain/records/family';
import { transact } from '../../../functions/src/core/work';
import { childWith, shareholder } from './scene';

test('a repeated dividend pays once, and a repeated split counts once', async () => {
  const { broker, balances, holdings } = await shareholder();
  const [dividend] = await broker.payDividend('RKTL', 100, true);
  const [split] = await broker.split('RKTL', 3, 1, true);
  for (const event of [split, dividend, dividend, split]) {
    expect(await broker.send(event)).toEqual({ status: 200 });
  }
  expect((await balances()).save).toBe(1025);
  expect(await holdings()).toMatchObject([
    { shares: 750_000, costCents: 1000, dividendCents: 25 },
  ]);
});

test('word that an order ended may come early, twice, or under another id', async () => {
  const { driver, child, approve, balances, holdings, request, wait } =
    await childWith({ save: 1000 });
  const { broker } = driver.controls;
  await broker.closeMarket();
  await broker.setFillPercent(50);
  const { id } = await approve(askForStock(driver, child, 1000));
  const [{ key, order }] = await broker.orders();
  async function tell(eventId) {
    await broker.send({
      id: eventId,
      kind: 'orderEnded',
      key,
      account: order.account,
      symbol: 'RKTL',
    });
    await driver.settle();
  }
  await tell('early');
  expect((await request(id)).status).toBe('approved');

  await broker.openMarket();
  await driver.settle();
  expect((await request(id)).status).toBe('fulfilled');
  await tell('early');
  await tell('late');
  await wait(24 * 60);
  expect((await balances()).save).toBe(500);
  expect(await holdings()).toMatchObject([{ shares: 125_000 }]);
});

test.each([
  ['split', 2, 1, 500_000],
  ['reverse split', 1, 2, 125_000],
])(
  'a %s that is heard of before the purchase ends with what the broker holds',
  async (_, to, from, shares) => {
    const { driver, child, approve, holdings, wait } = await childWith({
      save: 1000,
    });
    const { broker } = driver.controls;
    await broker.setBehaviour('loseAnswer');
    await approve(askForStock(driver, child, 1000));
    await driver.world.gateways.broker.lookup((await broker.orders())[0].key);
    const [split] = await broker.split('RKTL', to, from, true);

    const accepted = await broker.send(split).catch(() => false);
    await wait(1);
    if (!accepted) {
      await broker.send(split);
    }
    expect(await holdings()).toMatchObject([
      { name: 'Rocketlark Space', shares, costCents: 1000 },
    ]);
  },
);

test.each([
  ['split', 2, 1],
  ['reverse split', 1, 2],
])(
  '"Sell all" before a %s is heard of pays once and leaves nothing',
  async (_, to, from) => {
    const { broker, sell, approve, balances, holdings, wait } =
      await shareholder();
    const [split] = await broker.split('RKTL', to, from, true);
    await approve(sell());
    await broker.send(split);
    await wait(1);
    expect(await holdings()).toEqual([]);
    expect((await balances()).save).toBe(2000);
  },
);

test('a late dividend goes to the area after a sale, to the family after the child is deleted, and to the operator after the family is', async () => {
  const { driver, family, child, broker, sell, approve, balances, holdings } =
    await shareholder();
  const [dividend] = await broker.payDividend('RKTL', 100, true);
  await approve(sell());
  await broker.send(dividend);
  expect((await balances()).save).toBe(2025);
  expect(await holdings()).toEqual([]);

  await transact(driver.world, family.familyId, async work =>
    work.merge(Children, { id: child.id, deletedAt: work.now }),
  );
  await broker.send({ ...dividend, id: 'second' });
  expect((await fundsOf(driver, family)).balanceCents).toBe(25);

  await broker.send({
    ...dividend,
    id: 'third',
    account: { ...dividend.account, familyId: 'gone' },
  });
  expect(driver.reports).toMatchObject([
    { event: 'unclaimedBrokerCredit', details: { amountCents: 25 } },
  ]);
});

test('an event with a missing or wrong signature changes nothing', async () => {
  const { driver, broker, balances } = await shareholder();
  const [dividend] = await broker.payDividend('RKTL', 100, true);
  const signed = await broker.sign(dividend);
  const rawBody = JSON.stringify({ ...dividend, amountCents: 9999 });
  for (const request of [
    { ...signed, headers: {} },
    { ...signed, rawBody },
  ]) {
    expect(await driver.deliver('brokerEvents', request)).toEqual({
      status: 403,
    });
  }
  expect((await balances()).save).toBe(1000);
});

test('a negative dividend or fill moves nothing, and is reported', async () => {
  const { driver, broker, sell, approve, balances, holdings } =
    await shareholder();
  const before = [await balances(), await holdings()];
  const [dividend] = await broker.payDividend('RKTL', 100, true);
  expect(await broker.send({ ...dividend, amountCents: -25 })).toEqual({
    status: 400,
  });

  jest.spyOn(driver.world.gateways.broker, 'submit').mockResolvedValue({
    status: 'succeeded',
    reference: 'sale',
    receipt: { shares: -250_000, amountCents: 1000 },
  });
  await approve(sell());

  expect([await balances(), await holdings()]).toEqual(before);
  expect(driver.reports.map(({ event }) => event)).toEqual([
    'brokerMessageUnsound',
    'taskFailed',
  ]);
});
