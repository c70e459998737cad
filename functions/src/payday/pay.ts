import { AREA_KINDS } from '../../../domain/money';
import { outcomeOfApproval } from '../../../domain/payday/state';
import { timesOf } from '../../../domain/payday/times';
import { Families } from '../../../domain/records/family';
import { Bonuses } from '../../../domain/records/money';
import {
  lineId,
  PaydayLines,
  Paydays,
  type Payday,
} from '../../../domain/records/payday';
import type { Work } from '../core/work';
import { areaBalance, familyFunds } from '../ledger/balances';
import { post } from '../ledger/post';
import { notifyChild } from '../notices/notify';
import { wake } from '../schedule/wake';
import { hold } from './hold';

async function payEveryChild(work: Work, payday: Payday) {
  for (const { childId, totalCents, parts } of payday.shares) {
    const id = lineId(payday.id, childId);
    await post(work, {
      id: `payday_${id}`,
      type: 'payday',
      childId,
      amountCents: totalCents,
      legs: { family: -totalCents, ...parts },
      externalRef: payday.id,
      actor: payday.decidedBy,
    });
    work.merge(PaydayLines, { id, paidAt: work.now });
    notifyChild(work, childId, {
      kind: 'paydayPaid',
      subjectId: payday.id,
      amountCents: totalCents,
    });
  }
  for (const id of payday.bonusIds) {
    work.merge(Bonuses, { id, status: 'paid' });
  }
  return work.put(Paydays, {
    ...payday,
    status: 'paid',
    heldReason: null,
    paidAt: work.now,
  });
}

/** Takes an approved payday as far as it can go now: paid, waiting for Friday, or held for funds. */
export async function goAhead(work: Work, payday: Payday): Promise<Payday> {
  const family = await work.need(Families, work.familyId);
  const isDue = work.now >= timesOf(family, payday.weekEnding).postAt;
  const [funds] = await Promise.all([
    familyFunds(work),
    // Fetched with the funds, so that no post waits for a round trip of its own.
    ...(isDue ? payday.shares : []).flatMap(({ childId }) =>
      AREA_KINDS.map(kind => areaBalance(work, childId, kind)),
    ),
  ]);
  const outcome = outcomeOfApproval(payday, funds.balanceCents, isDue);
  if (outcome.heldReason) {
    return hold(work, payday, outcome.heldReason);
  }
  if (outcome.status === 'paid') {
    return payEveryChild(work, payday);
  }
  wake(work);
  return work.put(Paydays, { ...payday, ...outcome });
}
