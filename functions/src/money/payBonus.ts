import { bonusParts } from '../../../domain/bonuses';
import { AREA_KINDS, ZERO } from '../../../domain/money';
import {
  MAX_QUEUED_BONUSES,
  queuedBonusesOf,
} from '../../../domain/queries/money';
import { Children } from '../../../domain/records/family';
import type { Account } from '../../../domain/records/ledger';
import { Bonuses, type Bonus } from '../../../domain/records/money';
import type { Handler } from '../core/feature';
import { refuse } from '../core/refuse';
import { balanceRefs, post } from '../ledger/post';
import { notifyChild } from '../notices/notify';

const ACCOUNTS: Record<Bonus['mode'], Account[]> = {
  spend: ['family', 'spend'],
  split: ['family', ...AREA_KINDS],
  payday: [],
};

export const payBonus: Handler<'payBonus'> = {
  needs: ({ childId, mode }) => balanceRefs(childId, ACCOUNTS[mode]),
  async transact({ work, actor }, { operationId: id, ...given }) {
    const { childId, amountCents, message, mode } = given;
    const child = await work.need(Children, childId);
    const parts = bonusParts(amountCents, mode, child);
    const queued = mode === 'payday';
    if (queued) {
      const waiting = await work.list(queuedBonusesOf(childId));
      if (waiting.length >= MAX_QUEUED_BONUSES) {
        refuse('tooManyQueuedBonuses', { max: MAX_QUEUED_BONUSES }, 'mode');
      }
    } else {
      await post(work, {
        id,
        type: 'bonus',
        childId,
        amountCents,
        actor,
        memo: message,
        legs: { family: -amountCents, ...parts },
      });
    }
    work.add(Bonuses, {
      ...given,
      id,
      parts,
      status: queued ? 'queued' : 'paid',
      paydayId: null,
      takenBackCents: ZERO,
      givenBy: actor,
      createdAt: work.now,
      changedAt: work.now,
    });
    notifyChild(work, childId, {
      kind: queued ? 'bonusQueued' : 'bonusPaid',
      name: actor.name,
      title: message,
      amountCents,
    });
    return { bonusId: id };
  },
};
