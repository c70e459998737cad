import { pick } from 'es-toolkit';
import type { Day } from '../../../domain/days';
import { paydayLines, totalOf } from '../../../domain/payday/lines';
import { timesOf } from '../../../domain/payday/times';
import type { Family } from '../../../domain/records/family';
import {
  PaydayLines,
  Paydays,
  type Payday,
} from '../../../domain/records/payday';
import type { Work } from '../core/work';
import { notifyParents } from '../notices/notify';
import { askAboutPayday, readAudience } from './ask';
import { markEarnings, readEarnings, type Payable } from './earnings';
import { hold } from './hold';

/** Freezes what each child has earned and asks the parents. A total of zero makes no payday. */
export async function buildPayday(
  work: Work,
  family: Family,
  weekEnding: Day,
  revision: number,
  /** What this transaction has freed, which its queries do not see. */
  freed: Payable = { approved: [], bonuses: [] },
): Promise<Payday | undefined> {
  const [earnings, audience] = await Promise.all([
    readEarnings(work, family),
    readAudience(work),
  ]);
  earnings.approved.push(...freed.approved);
  earnings.bonuses.push(...freed.bonuses);
  const everyLine = paydayLines(weekEnding, earnings);
  const isTaken = ({ childId }: { childId: string }) =>
    everyLine.some(line => line.childId === childId);
  const approved = earnings.approved.filter(isTaken);
  const bonuses = earnings.bonuses.filter(isTaken);
  // Chores worth nothing are marked even in a week with no payday, or every build would reread them.
  markEarnings(work, { approved, bonuses }, weekEnding);

  const lines = everyLine.filter(line => line.totalCents > 0);
  if (lines.length === 0) {
    return undefined;
  }
  lines.forEach(line => work.put(PaydayLines, line));
  const payday = work.put(Paydays, {
    id: weekEnding,
    familyId: family.id,
    weekEnding,
    revision,
    status: 'pending',
    heldReason: null,
    totalCents: totalOf(lines),
    shares: lines.map(line => pick(line, ['childId', 'totalCents', 'parts'])),
    bonusIds: bonuses.map(({ id }) => id),
    builtAt: work.now,
    approvedVia: null,
    approvedAt: null,
    decidedBy: null,
    reason: '',
    failedAt: null,
    cancelledBefore: null,
    paidAt: null,
  });
  if (work.now >= timesOf(family, weekEnding).expiresAt) {
    return hold(work, payday, 'unanswered');
  }
  await askAboutPayday(work, payday, earnings, audience);
  notifyParents(work, {
    kind: 'paydayReady',
    subjectId: payday.id,
    amountCents: payday.totalCents,
  });
  return payday;
}
