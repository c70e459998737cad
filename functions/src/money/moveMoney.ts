import { moveNeedsApproval } from '../../../domain/moves';
import type { Handler } from '../core/feature';
import { refuse } from '../core/refuse';
import { balanceRefs, post } from '../ledger/post';
import { openRequest } from '../requests/open';

export const moveMoney: Handler<'moveMoney'> = {
  needs: ({ childId, from, to }) => balanceRefs(childId, [from, to]),
  async transact({ work, actor, family }, input) {
    const { operationId: id, childId, from, to, amountCents } = input;
    if (from === to) {
      refuse('sameArea', undefined, 'to');
    }
    if (moveNeedsApproval(family, actor.role, from)) {
      await openRequest(work, {
        id,
        childId,
        kind: 'save_withdraw',
        fromArea: from,
        toArea: to,
        amountCents,
      });
      return { requestId: id };
    }
    await post(work, {
      id,
      type: 'transfer',
      childId,
      amountCents,
      actor,
      legs: { [from]: -amountCents, [to]: amountCents },
    });
    return { requestId: null };
  },
};
