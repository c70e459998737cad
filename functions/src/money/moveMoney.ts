import { moveNeedsApproval } from '../../../domain/moves';
import type { Handler } from '../core/feature';
import { refuse } from '../core/refuse';
import { balanceRefs, post } from '../ledger/post';

export const moveMoney: Handler<'moveMoney'> = {
  needs: ({ childId, from, to }) => balanceRefs(childId, [from, to]),
  async transact({ work, actor, family }, input) {
    const { operationId: id, childId, from, to, amountCents } = input;
    if (from === to) {
      refuse('sameArea', undefined, 'to');
    }
    if (moveNeedsApproval(family, actor.role, from)) {
      refuse('notAllowed');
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
