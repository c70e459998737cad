import { itemField } from '../../../domain/calls/requests';
import { newId } from '../../../domain/ids';
import type { OrderGateway } from '../../../functions/src/gateways/orders';
import { eventually, type Open } from './shared';

export interface OrderSandbox<Order, Gateway = OrderGateway<Order, unknown>> {
  gateway: Gateway;
  /** An order that the vendor fills. */
  order: Order;
  /** One that it turns down. */
  badOrder: Order;
}

export const endOf = (gateway, key: string) =>
  eventually(async () => {
    const answer = await gateway.lookup(key);
    expect(['succeeded', 'rejected']).toContain(answer?.status);
    return answer;
  });

/** Submits an order, and gives its final answer. */
export async function place(gateway, order, key = newId()) {
  const first = await gateway.submit(key, order);
  // A vendor may keep no record of an order that it turned down on the spot.
  if (first.status === 'rejected') {
    return first;
  }
  expect(await gateway.lookup(key)).not.toBeNull();
  const last = await endOf(gateway, key);
  expect(first.status === 'pending' ? last : first).toEqual(last);
  return last;
}

export function expectCatalog(
  items: { id: string; name: string; category: string }[],
) {
  expect(items.length).toBeGreaterThan(0);
  expect(items.length).toBeLessThanOrEqual(1000);
  expect(new Set(items.map(({ id }) => itemField.parse(id))).size).toBe(
    items.length,
  );
  expect(items.filter(({ name, category }) => !name || !category)).toEqual([]);
}

/** What gift cards, giving and the broker have in common. */
export function ordersContract<Order>(open: Open<OrderSandbox<Order>>) {
  it('gives null for a key that it has never had', async () => {
    const { gateway } = await open();
    expect(await gateway.lookup(newId())).toBeNull();
  });

  it('fills a key once, and never answers a repeat with a rejection', async () => {
    const { gateway, order } = await open();
    const key = newId();
    const filled = await place(gateway, order, key);
    expect(filled).toMatchObject({
      status: 'succeeded',
      reference: expect.stringMatching(/./),
    });

    expect(await gateway.submit(key, order).catch(() => filled)).toEqual(
      filled,
    );
    expect(await gateway.lookup(key)).toEqual(filled);
    expect((await place(gateway, order)).reference).not.toBe(filled.reference);
  });

  it('makes one order of a key that is sent twice at once', async () => {
    const { gateway, order } = await open();
    const key = newId();
    const tries = await Promise.allSettled([
      gateway.submit(key, order),
      gateway.submit(key, order),
    ]);
    const filled = await endOf(gateway, key);
    const ended = tries.flatMap(({ value }) =>
      value && value.status !== 'pending' ? [value] : [],
    );

    expect(filled.status).toBe('succeeded');
    expect(ended).toEqual(ended.map(() => filled));
  });

  it('returns a definite "no" rather than throwing it', async () => {
    const { gateway, badOrder } = await open();
    expect(await place(gateway, badOrder)).toEqual({ status: 'rejected' });
  });
}
