import { select } from '../query';
import { GiftCards } from '../records/giftCards';

const giftCardsOf = (childId: string, used: boolean, limit: number) =>
  select(GiftCards, {
    where: [
      ['childId', '==', childId],
      ['used', '==', used],
    ],
    orderBy: [['purchasedAt', 'desc']],
    limit,
  });

export const unusedGiftCardsOf = (childId: string) =>
  giftCardsOf(childId, false, 200);

export const usedGiftCardsOf = (childId: string) =>
  giftCardsOf(childId, true, 50);
