import { AREA_KINDS } from '../../../domain/money';
import type { Handler } from '../core/feature';
import { refuse } from '../core/refuse';
import { balanceRefs } from '../ledger/post';
import { returnFromAreas } from './returnFromAreas';

/** The parent has handed over cash, or paid for something, so the family gets that money back. */
export const cashOut: Handler<'cashOut'> = {
  needs: ({ childId }) => balanceRefs(childId, ['family', ...AREA_KINDS]),
  async transact({ work, actor }, { operationId, childId, parts, note }) {
    if (!Object.values(parts).some(Boolean)) {
      refuse('nothingToPayOut');
    }
    await returnFromAreas(work, parts, {
      id: operationId,
      type: 'cash_out',
      childId,
      actor,
      memo: note,
    });
  },
};
