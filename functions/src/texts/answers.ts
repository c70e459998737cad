import { isComing } from '../../../domain/payday/state';
import { timesOf } from '../../../domain/payday/times';
import { Paydays } from '../../../domain/records/payday';
import { Requests, type Request } from '../../../domain/records/requests';
import type { SmsPrompt } from '../../../domain/records/texts';
import { textOf } from '../../../domain/texts/format';
import { approve, decline, expire } from '../payday/decide';
import { standingOf } from '../payday/standing';
import { decideRequest } from '../requests/decide';
import type { Sender } from './sender';
import { whatIsOpen } from './whatIsOpen';

/** `outcome` says where the question's subject stands, whether or not this reply decided it. */
type Answer = (
  sender: Sender,
  prompt: SmsPrompt,
  yes: boolean,
) => Promise<{ decided: boolean; outcome: string }>;

/** A YES counts only while the payday is pending. A NO counts until the money has moved. */
export const answerPayday: Answer = async (sender, prompt, yes) => {
  const { work, family, actor } = sender;
  let payday = await work.need(Paydays, prompt.paydayId ?? '');
  if (payday.revision !== prompt.paydayRevision) {
    const outcome = textOf(
      'That payday was rebuilt, so its old text no longer counts.',
      await whatIsOpen(sender),
    );
    return { decided: false, outcome };
  }
  // The deadline holds even while the scheduler is running late.
  if (
    payday.status === 'pending' &&
    work.now >= timesOf(family, payday.weekEnding).expiresAt
  ) {
    payday = await expire(work, payday);
  }
  const decided = yes ? payday.status === 'pending' : isComing(payday);
  if (decided) {
    payday = await (yes
      ? approve(work, payday, actor, 'sms')
      : decline(work, payday, actor));
  }
  return { decided, outcome: await standingOf(work, payday) };
};

const REQUEST_STANDINGS: Record<Request['status'], (name: string) => string> = {
  pending: () => 'Still waiting',
  approved: name => `Approved by ${name}`,
  fulfilled: name => `Approved by ${name}`,
  failed: name => `Approved by ${name}, but the order failed`,
  rejected: name => `Declined by ${name}`,
  withdrawn: name => `Withdrawn by ${name}`,
};

export const answerRequest: Answer = async ({ work, actor }, prompt, yes) => {
  const asked = await work.need(Requests, prompt.requestId ?? '');
  const decided = asked.status === 'pending';
  const decision = yes ? 'approve' : 'reject';
  const { status, decidedBy } = decided
    ? await decideRequest(work, { requestId: asked.id, decision, actor })
    : asked;
  const standing = REQUEST_STANDINGS[status](decidedBy?.name ?? '');
  return { decided, outcome: `${standing}: ${prompt.summary}.` };
};
