import { sellsAmount } from '../../../domain/catalogs';
import type {
  GiftCardOrder,
  GiftCardsGateway,
} from '../../../functions/src/gateways/giftCards';
import {
  expectCatalog,
  ordersContract,
  place,
  type OrderSandbox,
} from './orders';
import { expectWholeAndPositive, type Open } from './shared';

export function giftCardsContract(
  open: Open<OrderSandbox<GiftCardOrder, GiftCardsGateway>>,
) {
  ordersContract(open);

  it('lists brands with the amounts that each sells, in cents', async () => {
    const { gateway, order } = await open();
    const brands = await gateway.brands();

    expectCatalog(brands);
    expectWholeAndPositive(
      ...brands.flatMap(({ amounts }) => Object.values(amounts).flat()),
    );
    const ordered = brands.find(({ id }) => id === order.brandId);
    expect(sellsAmount(ordered, order.amountCents)).toBe(true);
  });

  it('gives each order a code of its own', async () => {
    const { gateway, order } = await open();
    const buy = async () => (await place(gateway, order)).receipt.code;
    const code = await buy();

    expect(code).toMatch(/\S/);
    expect(await buy()).not.toBe(code);
  });
}
