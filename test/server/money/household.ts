import { sumBy } from 'es-toolkit';
import { addChild, startFamily } from '../../../dev/driver/family';
import { balancesOf, fundsOf } from '../../../dev/driver/money';
import { moneyEvents } from '../../../domain/queries/activity';
import { newDriver } from '../../support/server';

/** A family with one child and no money, and ways to look at its books. */
export async function newHousehold() {
  const driver = newDriver();
  const family = await startFamily(driver);
  const child = await addChild(driver, family);
  const read = () => driver.read(family.familyId);
  const transactions = (...types) =>
    read().list(
      moneyEvents(
        { childId: null, limit: 200 },
        types.length ? types : undefined,
      ),
    );

  /** Every balance. It fails if one differs from the sum of its legs. */
  async function books() {
    const [areas, funds, all] = await Promise.all([
      balancesOf(driver, family, child.id),
      fundsOf(driver, family),
      transactions(),
    ]);
    const balances = {
      ...areas,
      family: funds.balanceCents,
      owed: funds.owedCents,
    };
    const legs = all.flatMap(transaction => transaction.legs);
    for (const [account, balance] of Object.entries(balances)) {
      const sum = sumBy(legs, leg => (leg.account === account ? leg.cents : 0));
      expect([account, account === 'owed' ? 0 - sum : sum]).toEqual([
        account,
        balance,
      ]);
    }
    return balances;
  }

  /** The notices that the parent gets from what is still in the outbox. */
  async function notices() {
    await driver.call(family.owner, 'registerPush', { address: 'parent' });
    await driver.settle();
    const inbox = await driver.controls.push.inbox('parent');
    return inbox.map(({ message }) => message);
  }

  return {
    driver,
    family,
    child,
    read,
    transactions,
    books,
    notices,
    processor: driver.controls.payments,
  };
}
