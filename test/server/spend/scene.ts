import { addChild, startFamily } from '../../../dev/driver/family';
import { balancesOf, giveMoney } from '../../../dev/driver/money';
import {
  approveRequest,
  askForStock,
  sellStock,
} from '../../../dev/driver/spend';
import { MINUTE } from '../../../domain/days';
import { holdingsOf } from '../../../domain/queries/invest';
import { Transactions } from '../../../domain/records/ledger';
import { Requests } from '../../../domain/records/requests';
import { transact } from '../../../functions/src/core/work';
import { newDriver } from '../../support/server';

/** A family whose one child has this money, and short ways to act and look. */
export async function childWith(money) {
  const driver = newDriver();
  const family = await startFamily(driver);
  const child = await addChild(driver, family);
  await giveMoney(driver, family, child.id, money);
  await driver.settle();
  const read = () => driver.read(family.familyId);
  return {
    driver,
    family,
    child,
    read,
    balances: () => balancesOf(driver, family, child.id),
    holdings: () => read().list(holdingsOf(child.id)),
    request: id => read().need(Requests, id),
    /** The request's own transaction, and its refund. */
    ledgerOf: id =>
      Promise.all(
        [id, `${id}_refund`].map(one => read().get(Transactions, one)),
      ),
    approve: async asked => approveRequest(driver, family.owner, await asked),
    wait: minutes => driver.travelTo(driver.world.now() + minutes * MINUTE),
    /** Writes copies of a record, to reach a limit without making each by hand. */
    multiply: (collection, record, count) =>
      transact(driver.world, family.familyId, async work => {
        for (let copy = 0; copy < count; copy++) {
          work.add(collection, { ...record, id: `copy${copy}` });
        }
      }),
    /** Gives a function for the kinds of notice that the person has been sent since. */
    async listenAs(person) {
      const address = `push-${person.session.userId}`;
      await driver.call(person, 'registerPush', { address });
      return async () => {
        await driver.settle();
        const inbox = await driver.controls.push.inbox(address);
        return inbox.map(({ message }) => message.kind).sort();
      };
    },
  };
}

/** A child with a quarter of a 40.00 share, bought from Save, and 10.00 each in Save and Spend. */
export async function shareholder() {
  const scene = await childWith({ save: 2000, spend: 1000 });
  const { driver, child } = scene;
  await scene.approve(askForStock(driver, child, 1000));
  return {
    ...scene,
    broker: driver.controls.broker,
    sell: sale => sellStock(driver, child.signIn, child.id, sale),
  };
}
