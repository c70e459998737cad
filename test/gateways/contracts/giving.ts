import type {
  DonationOrder,
  GivingGateway,
} from '../../../functions/src/gateways/giving';
import { expectCatalog, ordersContract, type OrderSandbox } from './orders';
import type { Open } from './shared';

export function givingContract(
  open: Open<OrderSandbox<DonationOrder, GivingGateway>>,
) {
  ordersContract(open);

  it('lists charities, and says what each does', async () => {
    const { gateway, order } = await open();
    const charities = await gateway.charities();

    expectCatalog(charities);
    expect(charities.filter(({ about }) => !about)).toEqual([]);
    expect(charities.map(({ id }) => id)).toContain(order.charityId);
  });
}
