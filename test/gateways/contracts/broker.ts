import { CHART_RANGES } from '../../../domain/catalogs';
import { MINUTE } from '../../../domain/days';
import { dayField } from '../../../domain/fields';
import { newId } from '../../../domain/ids';
import { worthOf } from '../../../domain/shares';
import type {
  BrokerAccount,
  BrokerGateway,
} from '../../../functions/src/gateways/broker';
import type { WebhookRequest } from '../../../functions/src/gateways/webhook';
import { ordersContract, place } from './orders';
import { expectWholeAndPositive, readSigned, type Open } from './shared';

/** The market must be open. */
export interface BrokerSandbox {
  gateway: BrokerGateway;
  /** A ticker that trades in fractions. */
  symbol: string;
  now(): number;
  /** Each has the broker act on a position, and gives the webhook that follows. */
  payDividend(account: BrokerAccount): Promise<WebhookRequest>;
  splitInTwo(account: BrokerAccount): Promise<WebhookRequest>;
}

const UNLISTED = 'NO.SUCH-1/X';

export function brokerContract(openSandbox: Open<BrokerSandbox>) {
  async function open() {
    const sandbox = await openSandbox();
    const account = { familyId: newId(), childId: newId(), area: 'save' };
    const order = {
      account,
      symbol: sandbox.symbol,
      side: 'buy',
      amountCents: 1000,
    };
    const sellAll = { ...order, side: 'sell', amountCents: null };
    return {
      ...sandbox,
      account,
      order,
      sellAll,
      badOrder: { ...order, symbol: UNLISTED },
    };
  }

  ordersContract(open);

  it('quotes fresh prices in cents, and finds a stock by ticker or name', async () => {
    const { gateway, symbol, now } = await open();
    const [quote, ...others] = await gateway.quotes([UNLISTED, symbol]);

    expect([quote, ...others]).toMatchObject([{ symbol, opensAt: null }]);
    expectWholeAndPositive(quote.priceCents);
    expect(Math.abs(now() - quote.quotedAt)).toBeLessThan(14 * MINUTE);
    expect(await gateway.search(symbol.toLowerCase())).toContain(symbol);
    expect(await gateway.search(quote.name)).toContain(symbol);
    expect(await gateway.search('')).not.toEqual([]);
  });

  it.each(CHART_RANGES)('charts %s, oldest first', async range => {
    const { gateway, symbol } = await open();
    const points = await gateway.history(symbol, range);
    const days = points.map(({ day }) => dayField.parse(day));

    expect(days.length).toBeGreaterThan(1);
    expect(days).toEqual([...new Set(days)].sort());
    expectWholeAndPositive(...points.map(point => point.priceCents));
    expect(await gateway.history(UNLISTED, range)).toEqual([]);
  });

  it('buys millionths of a share for no more than was asked, and sells only what an account holds', async () => {
    const { gateway, symbol, account, order, sellAll } = await open();
    const { receipt: bought } = await place(gateway, order);
    const [{ priceCents }] = await gateway.quotes([symbol]);
    expectWholeAndPositive(bought.shares, bought.amountCents);
    expect(bought.amountCents).toBeLessThanOrEqual(order.amountCents);
    expect(worthOf(bought.shares, priceCents) / bought.amountCents).toBeCloseTo(
      1,
      1,
    );

    const otherArea = { ...sellAll, account: { ...account, area: 'spend' } };
    expect((await place(gateway, otherArea)).status).toBe('rejected');
    expect((await place(gateway, sellAll)).receipt.shares).toBe(bought.shares);
    expect((await place(gateway, sellAll)).status).toBe('rejected');
  });

  it('reads signed dividends and splits, each with its account', async () => {
    const { gateway, symbol, account, order, payDividend, splitInTwo } =
      await open();
    const { receipt } = await place(gateway, order);
    const read = request => gateway.readWebhook(request);
    const dividend = readSigned(read, await payDividend(account));
    const split = readSigned(read, await splitInTwo(account));

    expect(dividend).toMatchObject({ kind: 'dividend', account, symbol });
    expectWholeAndPositive(dividend.amountCents);
    expect(split).toMatchObject({
      kind: 'split',
      account,
      symbol,
      sharesChange: receipt.shares,
    });
    expect(split.id).not.toBe(dividend.id);
  });
}
