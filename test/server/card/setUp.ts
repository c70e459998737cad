import { activeCard, payByCard, swipe } from '../../../dev/driver/card';
import { addChild, startFamily } from '../../../dev/driver/family';
import { balancesOf, fundsOf, giveMoney } from '../../../dev/driver/money';
import { childRecordsAfter } from '../../../domain/queries/household';
import { Cards } from '../../../domain/records/card';
import { Transactions } from '../../../domain/records/ledger';
import { newDriver } from '../../support/server';

export async function withChild() {
  const driver = newDriver();
  const family = await startFamily(driver);
  const child = await addChild(driver, family);
  const cardOf = id => driver.read(family.familyId).need(Cards, id);
  return { driver, family, child, cardOf, issuer: driver.controls.cards };
}

/** A child with an active card, in a family whose own balance is empty. */
export async function withCard({ limit = 2000, spend = 1500, save = 0 } = {}) {
  const scene = await withChild();
  const { driver, family, child } = scene;
  await giveMoney(driver, family, child.id, { spend, save });
  const cardId = await activeCard(driver, family, child.id, limit);
  return {
    ...scene,
    cardId,
    hold: amount => swipe(driver, cardId, amount),
    pay: amount => payByCard(driver, cardId, amount),
    spend: async () => (await balancesOf(driver, family, child.id)).spend,
    funds: () => fundsOf(driver, family),
    /** The child's transactions for one purchase, oldest first. */
    loggedFor: async ({ purchaseId }) =>
      (
        await driver
          .read(family.familyId)
          .list(childRecordsAfter(Transactions, child.id))
      ).filter(({ externalRef }) => externalRef === purchaseId),
  };
}
