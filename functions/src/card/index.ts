import type { cardCalls } from '../../../domain/calls/card';
import { ref } from '../../../domain/query';
import { Cards } from '../../../domain/records/card';
import type { Feature } from '../core/feature';
import { issueCard, mirrorStatus } from './issuer';
import { orderCard } from './order';
import {
  activateCard,
  changeStatus,
  needOpenCard,
  setCardFrozen,
} from './status';
import { cardAuthorization, cardEvent } from './webhooks';

const needs = ({ cardId }: { cardId: string }) => [ref(Cards, cardId)];

export const card: Feature<typeof cardCalls> = {
  calls: {
    cardAvailability: {
      run: async ({ world }) => ({ available: Boolean(world.gateways.cards) }),
    },
    orderCard: { transact: orderCard },
    activateCard: {
      needs,
      transact: ({ work }, { cardId }) => activateCard(work, cardId),
    },
    freezeCard: {
      needs,
      transact: ({ work }, { cardId, frozen }) =>
        setCardFrozen(work, cardId, frozen),
    },
    setCardLimit: {
      needs,
      async transact({ work }, { cardId, dailyLimitCents }) {
        const open = await needOpenCard(work, cardId);
        work.put(Cards, { ...open, dailyLimitCents });
      },
    },
    closeCard: {
      needs,
      transact: async ({ work }, { cardId }) =>
        changeStatus(work, await work.need(Cards, cardId), 'closed'),
    },
  },
  tasks: [issueCard, mirrorStatus],
  webhooks: { cardAuthorization, cardEvent },
};
