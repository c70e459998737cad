import { newId } from '../../domain/ids';
import type {
  OrderAnswer,
  OrderGateway,
} from '../../functions/src/gateways/orders';
import { providerBehaviour } from './behaviour';
import type { Outside } from './outside';

export interface Booked<Order, Receipt> {
  key: string;
  order: Order;
  answer: OrderAnswer<Receipt>;
}

export const REJECTED = { status: 'rejected' } as const;

export const succeeded = <Receipt>(receipt: Receipt) =>
  ({ status: 'succeeded', reference: `order-${newId()}`, receipt } as const);

/** A vendor's record of orders by key. As some real ones do, it answers a repeated key with an error. */
export function orderBook<Order, Receipt>(
  outside: Outside,
  provider: string,
  decide: (order: Order) => OrderAnswer<Receipt>,
) {
  const behaviour = providerBehaviour(outside, provider);
  const book = outside.db.collection(`standIns/${provider}/orders`);
  const entryFor = (key: string) => book.doc(encodeURIComponent(key));

  const gateway: OrderGateway<Order, Receipt> = {
    submit: (key, order) =>
      behaviour.answer(async accept => {
        const answer = accept ? decide(order) : REJECTED;
        await entryFor(key).create({ key, order, answer });
        return answer;
      }),
    lookup: async key => (await entryFor(key).get()).get('answer') ?? null,
  };

  /** Every order that the vendor took or turned down. */
  const orders = async () =>
    (await book.get()).docs.map(doc => doc.data() as Booked<Order, Receipt>);

  return { gateway, entryFor, controls: { ...behaviour.controls, orders } };
}
