import type { giftCardsCalls } from '../../../domain/calls/giftCards';
import type { Feature } from '../core/feature';
import { ask } from '../requests/open';
import { draftGiftCard, listBrands } from './catalog';
import { markGiftCard, revealGiftCode } from './wallet';

export const giftCards: Feature<typeof giftCardsCalls> = {
  calls: {
    listBrands: { run: ({ reader }) => listBrands(reader) },
    requestGiftCard: {
      run: (scope, input) => ask(scope, draftGiftCard(scope.reader, input)),
    },
    revealGiftCode: {
      run: ({ reader }, input) => revealGiftCode(reader, input),
    },
    markGiftCard: { transact: ({ work }, input) => markGiftCard(work, input) },
  },
};
