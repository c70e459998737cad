import {
  canTakeBack,
  remainsOf,
  TAKE_BACK_DAYS,
} from '../../../domain/bonuses';
import type { Actor } from '../../../domain/records/family';
import { Bonuses, type Bonus } from '../../../domain/records/money';
import type { Handler } from '../core/feature';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { areaBalances } from '../ledger/balances';
import { notifyChild } from '../notices/notify';
import { returnFromAreas } from './returnFromAreas';

async function recoverRemains(work: Work, bonus: Bonus, actor: Actor) {
  const { childId } = bonus;
  const { amountCents } = await returnFromAreas(
    work,
    remainsOf(bonus, await areaBalances(work, childId)),
    {
      id: `${bonus.id}_back`,
      type: 'bonus_takeback',
      childId,
      actor,
      memo: bonus.message,
      linkedId: bonus.mode === 'payday' ? null : bonus.id,
    },
  );
  return amountCents || refuse('bonusSpent');
}

export const takeBackBonus: Handler<'takeBackBonus'> = {
  async transact({ work, actor }, { bonusId }) {
    const bonus = await work.need(Bonuses, bonusId);
    if (bonus.status === 'takenBack') {
      refuse('bonusTakenBack');
    }
    if (!canTakeBack(bonus, work.now)) {
      refuse('bonusTooOld', { days: TAKE_BACK_DAYS });
    }
    // A built payday pays exactly what its text quoted.
    if (bonus.status === 'queued' && bonus.paydayId) {
      refuse('bonusInPayday');
    }
    const takenBackCents =
      bonus.status === 'queued'
        ? bonus.amountCents
        : await recoverRemains(work, bonus, actor);
    work.put(Bonuses, {
      ...bonus,
      status: 'takenBack',
      takenBackCents,
      changedAt: work.now,
    });
    notifyChild(work, bonus.childId, {
      kind: 'bonusTakenBack',
      name: actor.name,
      amountCents: takenBackCents,
    });
    return { takenBackCents };
  },
};
