import type { CallInput } from '../../domain/calls';
import { newId } from '../../domain/ids';
import { cents } from '../../domain/money';
import type { SignIn } from '../../domain/session';
import type { Driver } from './driver';

interface Household {
  owner: SignIn;
}

export const cardOrder = (
  childId: string,
  changes: Partial<CallInput<'orderCard'>> = {},
): CallInput<'orderCard'> => ({
  operationId: newId(),
  childId,
  replacesId: null,
  dailyLimitCents: cents(2000),
  holderName: 'Dana Rivera',
  street: '12 Maple Lane',
  unit: '',
  city: 'Albany',
  state: 'NY',
  zip: '12203',
  ...changes,
});

/** Orders a card and lets the issuer answer. Gives the card's id. */
export async function orderCard(
  driver: Driver,
  { owner }: Household,
  ...order: Parameters<typeof cardOrder>
) {
  const { cardId } = await driver.call(owner, 'orderCard', cardOrder(...order));
  await driver.settle();
  return cardId;
}

/** A card that is ready to use. Gives its id. */
export async function activeCard(
  driver: Driver,
  family: Household,
  childId: string,
  dailyLimit = 2000,
) {
  const dailyLimitCents = cents(dailyLimit);
  const cardId = await orderCard(driver, family, childId, { dailyLimitCents });
  await driver.call(family.owner, 'activateCard', { cardId });
  await driver.settle();
  return cardId;
}

/** Presents the card at a shop. If approved, the purchase stays a hold until the issuer tells more. */
export async function swipe(
  { controls }: Driver,
  cardId: string,
  amount: number,
  merchant?: string,
) {
  const purchase = await controls.cards.ringUp(cardId, amount, merchant);
  return { purchase, approved: await controls.cards.authorize(purchase) };
}

/** `swipe`, and the shop's capture if it was approved. */
export async function payByCard(...at: Parameters<typeof swipe>) {
  const [{ controls }] = at;
  const swiped = await swipe(...at);
  if (swiped.approved) {
    await controls.cards.tell(swiped.purchase, { kind: 'capture' });
  }
  return swiped;
}
