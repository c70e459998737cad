import { GiftCards } from '../../../domain/records/giftCards';
import { through, type Kind } from '../requests/kind';
import { storeCode } from './codes';
import { needWalletRoom } from './wallet';

export const giftCardKind: Kind = {
  transactionType: 'giftcard',
  title: name => `${name} gift card`,
  wording: (amount, { payload }) => `for a ${amount} ${payload.name} gift card`,
  check: (work, { childId }) => needWalletRoom(work, childId),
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
