import { activeCard, payByCard } from '../../../dev/driver/card';
import {
  approve,
  assignChore,
  markAway,
  tick,
} from '../../../dev/driver/chores';
import {
  balancesOf,
  cashOut,
  fund,
  moveMoney,
  payBonus,
} from '../../../dev/driver/money';
import { runPayday } from '../../../dev/driver/payday';
import {
  approveRequest,
  askForGiftCard,
  askForStock,
  askToDonate,
  sellStock,
} from '../../../dev/driver/spend';
import { refusalOf } from '../../support/server';
import { household } from './setUp';

export const getBlockerKinds = async call =>
  (await refusalOf(call)).params.kinds;

export const cashOutAllAreas = async ({ driver, family, child }) =>
  cashOut(driver, family, child.id, await balancesOf(driver, family, child.id));

export const PERSONAL_DATA_PATTERN =
  /Maya|my note|my message|Corner Books|Quillfern|Whiskerwick|Rocketlark/;

/**
 * Creates a child with records from every feature and no deletion blockers.
 * `sendLateCredits` delivers a card refund and a dividend for that child.
 */
export async function createSettledHousehold() {
  const scene = await household();
  const { driver, family, child } = scene;
  const { owner } = family;
  await driver.world.auth.createUser({ uid: child.id });
  await fund(driver, family, 10_000);
  const choreId = await assignChore(driver, family, [child.id]);
  await approve(driver, family, [
    await tick(driver, child, choreId, 'my note'),
  ]);
  await markAway(driver, family, '2027-01-13', { childId: child.id });
  await runPayday(driver, family);
  await payBonus(driver, family, child.id, 5000, { message: 'my message' });
  await moveMoney(driver, child.signIn, child.id, 'spend', 'save', 1000);
  await approveRequest(driver, owner, await askToDonate(driver, child, 100));

  const giftCardId = await askForGiftCard(driver, child, 2000);
  await approveRequest(driver, owner, giftCardId);
  await driver.call(owner, 'markGiftCard', {
    childId: child.id,
    giftCardId,
    used: true,
  });

  await approveRequest(driver, owner, await askForStock(driver, child, 1000));
  const [dividend] = await driver.controls.broker.payDividend(
    'RKTL',
    100,
    true,
  );
  await sellStock(driver, owner, child.id);

  const cardId = await activeCard(driver, family, child.id);
  const { purchase } = await payByCard(driver, cardId, 300);
  await driver.call(owner, 'closeCard', { cardId });
  await cashOutAllAreas(scene);

  async function sendLateCredits() {
    await driver.controls.cards.tell(purchase, { kind: 'refund', id: 'late' });
    await driver.controls.broker.send(dividend);
  }
  return { ...scene, cardId, sendLateCredits };
}
