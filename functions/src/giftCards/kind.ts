import { GiftCards } from '../../../domain/records/giftCards';
import { through, type Kind } from '../requests/kind';
import { storeCode } from './codes';

export const giftCardKind: Kind = {
  transactionType: 'giftcard',
  title: name => `${name} gift card`,
  wording: (amount, { payload }) => `for a ${amount} ${payload.name} gift card`,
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
      return amountCents;
    },
  }),
};
