import { DAY } from '../../../domain/days';
import {
  bonusesOfPayday,
  choresOfPayday,
} from '../../../domain/queries/payday';
import { openPaydayPrompts } from '../../../domain/queries/texts';
import type { Actor } from '../../../domain/records/family';
import {
  lineId,
  PaydayLines,
  Paydays,
  type Payday,
} from '../../../domain/records/payday';
import type { TransactionScope } from '../core/feature';
import { countUse } from '../core/rateLimit';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { closePrompts } from '../texts/prompts';
import { listSmsRecipients, textParent } from '../texts/send';
import { markEarnings } from './earnings';
import { hold } from './hold';
import { goAhead } from './pay';
import { standingOf } from './standing';

interface Seen {
  paydayId: string;
  revision: number;
}

/** Refuses a decision about a payday that is no longer the one that the parent saw. */
export async function paydayAsSeen(work: Work, { paydayId, revision }: Seen) {
  const payday = await work.need(Paydays, paydayId);
  if (payday.revision !== revision) {
    refuse('paydayRebuilt');
  }
  return payday.status === 'cancelled' ? refuse('paydayCancelled') : payday;
}

export async function unpaidPaydayAsSeen(work: Work, seen: Seen) {
  const payday = await paydayAsSeen(work, seen);
  return payday.status === 'paid' ? refuse('paydayPaid') : payday;
}

const closeQuestion = (work: Work, payday: Payday) =>
  closePrompts(work, openPaydayPrompts(payday.id));

export async function approve(
  work: Work,
  payday: Payday,
  decidedBy: Actor,
  approvedVia: NonNullable<Payday['approvedVia']>,
) {
  if (payday.status === 'paid') {
    return payday;
  }
  const approved = payday.approvedAt
    ? payday
    : { ...payday, decidedBy, approvedVia, approvedAt: work.now, reason: '' };
  const [outcome] = await Promise.all([
    goAhead(work, approved),
    closeQuestion(work, payday),
  ]);
  return outcome;
}

const UNAPPROVED = { approvedVia: null, approvedAt: null };

/** Two parents can approve and hold a payday in turn for as long as they like. */
const OVERRULED_TEXTS = { name: 'overruledTexts', max: 3, windowMs: DAY };

export async function decline(
  work: Work,
  payday: Payday,
  decidedBy: Actor,
  reason = '',
) {
  await closeQuestion(work, payday);
  const held = hold(
    work,
    { ...payday, ...UNAPPROVED, decidedBy, reason },
    'declined',
  );
  const approver = payday.approvedAt ? payday.decidedBy : null;
  if (approver && approver.id !== decidedBy.id) {
    const overruledParent = (await listSmsRecipients(work)).find(
      ({ id }) => id === approver.id,
    );
    if (
      overruledParent &&
      !(await countUse(work, OVERRULED_TEXTS, overruledParent.id))
    ) {
      textParent(work, overruledParent, await standingOf(work, held));
    }
  }
  return held;
}

export async function expire(work: Work, payday: Payday) {
  await closeQuestion(work, payday);
  return hold(work, payday, 'unanswered');
}

/** Gives the chores and bonuses that it frees. */
export async function cancel(
  { work, actor, family }: TransactionScope,
  payday: Payday,
) {
  const [approved, bonuses] = await Promise.all([
    work.list(choresOfPayday(payday.id)),
    work.list(bonusesOfPayday(payday.id)),
    closeQuestion(work, payday),
  ]);
  markEarnings(work, { approved, bonuses }, null);
  for (const { childId } of payday.shares) {
    work.remove(PaydayLines, lineId(payday.id, childId));
  }
  work.put(Paydays, {
    ...payday,
    ...UNAPPROVED,
    status: 'cancelled',
    heldReason: null,
    shares: [],
    bonusIds: [],
    decidedBy: actor,
    reason: '',
    cancelledBefore: family.nextBuild,
  });
  return { approved, bonuses };
}
