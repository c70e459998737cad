import {
  MAX_UNUSED_GIFT_CARDS,
  unusedGiftCardsOf,
} from '../../../domain/queries/giftCards';
import { GiftCards } from '../../../domain/records/giftCards';
import { refuse } from '../core/refuse';
import { through, type Kind } from '../requests/kind';
import { storeCode } from './codes';

export const giftCardKind: Kind = {
  transactionType: 'giftcard',
  title: name => `${name} gift card`,
  wording: (amount, { payload }) => `for a ${amount} ${payload.name} gift card`,
  async check(work, { childId }) {
    const unused = await work.list(unusedGiftCardsOf(childId));
    if (unused.length >= MAX_UNUSED_GIFT_CARDS) {
      refuse('tooManyGiftCards', { max: MAX_UNUSED_GIFT_CARDS });
    }
  },
  provider: through('giftCards', {
    order: ({ payload, amountCents }) => ({
      brandId: payload.item,
      amountCents,
    }),
    async receive(work, { id, childId, payload, amountCents }, { code }) {
      const giftCard = work.add(GiftCards, {
        id,
        childId,
        brand: payload.name,
        amountCents,
        used: false,
        purchasedAt: work.now,
      });
      storeCode(work, giftCard, code);
      return { filledCents: amountCents };
    },
  }),
};
