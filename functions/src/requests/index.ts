import type { requestsCalls } from '../../../domain/calls/requests';
import { ref } from '../../../domain/query';
import { Requests } from '../../../domain/records/requests';
import type { Feature } from '../core/feature';
import { decideRequest, withdrawRequest } from './decide';
import { placeOrder } from './order';

export const requests: Feature<typeof requestsCalls> = {
  calls: {
    approveRequest: {
      needs: ({ requestId }) => [ref(Requests, requestId)],
      async transact({ work, actor }, input) {
        await decideRequest(work, { ...input, actor });
      },
    },
    withdrawRequest: {
      needs: ({ requestId }) => [ref(Requests, requestId)],
      transact: ({ work, actor }, { requestId }) =>
        withdrawRequest(work, requestId, actor),
    },
  },
  tasks: [placeOrder],
};
