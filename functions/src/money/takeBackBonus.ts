import { planTakeBack, TAKE_BACK_DAYS } from '../../../domain/bonuses';
import { Bonuses } from '../../../domain/records/money';
import type { Handler } from '../core/feature';
import { refuse } from '../core/refuse';
import { areaBalances } from '../ledger/balances';
import { notifyChild } from '../notices/notify';
import { returnFromAreas } from './returnFromAreas';

export const takeBackBonus: Handler<'takeBackBonus'> = {
  async transact({ work, actor }, { bonusId }) {
    const bonus = await work.need(Bonuses, bonusId);
    const { childId } = bonus;
    const balances = await areaBalances(work, childId);
    const { obstacle, parts, amountCents } = planTakeBack(
      bonus,
      balances,
      work.now,
    );
    if (obstacle) {
      refuse(obstacle, { days: TAKE_BACK_DAYS });
    }
    if (bonus.status === 'paid') {
      await returnFromAreas(work, parts, {
        id: `${bonus.id}_back`,
        type: 'bonus_takeback',
        childId,
        actor,
        memo: bonus.message,
        linkedId: bonus.mode === 'payday' ? null : bonus.id,
      });
    }
    work.put(Bonuses, {
      ...bonus,
      status: 'takenBack',
      takenBackCents: amountCents,
      changedAt: work.now,
    });
    notifyChild(work, childId, {
      kind: 'bonusTakenBack',
      name: actor.name,
      amountCents,
    });
    return { takenBackCents: amountCents };
  },
};
