import { select } from '../query';
import { GiftCards } from '../records/giftCards';
import { MAX_OPEN_REQUESTS } from './requests';

export const MAX_UNUSED_GIFT_CARDS = 180;

const giftCardsOf = (childId: string, used: boolean, limit: number) =>
  select(GiftCards, {
    where: [
      ['childId', '==', childId],
      ['used', '==', used],
    ],
    orderBy: [['purchasedAt', 'desc']],
    limit,
  });

/** All of them: orders that were open when the limit was reached still arrive. */
export const unusedGiftCardsOf = (childId: string) =>
  giftCardsOf(childId, false, MAX_UNUSED_GIFT_CARDS + MAX_OPEN_REQUESTS);

export const usedGiftCardsOf = (childId: string) =>
  giftCardsOf(childId, true, 50);
