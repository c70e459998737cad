import { Cards } from '../../../domain/records/card';
import { cardOrder } from '../../driver/card';
import { despiteCollisions } from '../collisions';
import type { Household } from '../household';
import type { Moves } from './move';

async function manageCard(home: Household) {
  const { dice } = home;
  const childId = home.child().id;
  const card = (await home.find(Cards, { childId })).find(
    ({ status }) => status !== 'closed',
  );
  const dailyLimitCents = home.amount(500, 4000);
  if (!card || dice.bool({ likelihood: 5 })) {
    return home.call(
      home.parent(),
      'orderCard',
      cardOrder(childId, {
        operationId: home.operationId(),
        replacesId: card?.id ?? null,
        dailyLimitCents,
      }),
    );
  }
  const cardId = card.id;
  if (card.status === 'ordered') {
    return home.call(home.parent(), 'activateCard', { cardId });
  }
  const frozen = dice.bool({ likelihood: 25 });
  return dice.weighted(
    [
      () => home.call(home.parent(), 'freezeCard', { cardId, frozen }),
      () =>
        home.call(home.parent(), 'setCardLimit', { cardId, dailyLimitCents }),
      () => home.call(home.parent(), 'closeCard', { cardId }),
    ],
    [12, 5, 1],
  )();
}

async function shop(home: Household) {
  const { run, dice } = home;
  const { cards } = run.driver.controls;
  const issued = (await home.find(Cards)).filter(one => one.processorCardId);
  const card = dice.bool({ likelihood: 85 })
    ? issued.find(({ status }) => status === 'active')
    : issued[0];
  if (!card) {
    return;
  }
  const purchase = await cards.ringUp(card.id, home.amount(1, 1200));
  home.purchases.push(purchase);
  if (run.strikes('purchase that the issuer never asked about', 5)) {
    return;
  }
  const authorize = () => despiteCollisions(() => cards.authorize(purchase));
  const approved = await authorize();
  home.did(`card ${approved ? 'approved' : 'declined'}`, purchase);
  if (
    run.strikes('repeated authorization', 15) &&
    (await authorize()) !== approved
  ) {
    throw new Error('A repeated authorization got another answer');
  }
}

async function followPurchase(home: Household) {
  const { dice } = home;
  if (home.purchases.length === 0) {
    return;
  }
  const purchase = dice.pickone(home.purchases.slice(-3));
  const kind = dice.weighted(
    ['capture', 'reversal', 'expiry', 'refund', 'decline'] as const,
    [6, 2, 1, 2, 1],
  );
  const amountCents = dice.bool()
    ? purchase.amountCents
    : home.amount(1, purchase.amountCents + 300);
  home.did(`card ${kind}`, { ...purchase, amountCents });
  await home.run.driver.controls.cards.tell(purchase, { kind, amountCents });
}

export const cardMoves = {
  manageCard: [3, manageCard],
  shop: [7, shop],
  followPurchase: [6, followPurchase],
} satisfies Moves;
