import { noop } from 'es-toolkit';
import {
  MAX_REQUESTS_A_DAY,
  TEXT_FROM_CENTS,
} from '../../../domain/calls/requests';
import { DAY } from '../../../domain/days';
import { familyParents } from '../../../domain/queries/family';
import {
  MAX_OPEN_REQUESTS,
  openRequestsOf,
} from '../../../domain/queries/requests';
import { Children } from '../../../domain/records/family';
import { Requests, type Request } from '../../../domain/records/requests';
import type { MemberScope } from '../core/feature';
import { countUse } from '../core/rateLimit';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { notifyParents } from '../notices/notify';
import { sendRequestPrompt } from '../texts/requestPrompts';
import { canReceiveSms } from '../texts/send';
import { decideRequest } from './decide';
import { checkRequest, describeRequest, requestNotice } from './kinds';

export type Draft = Pick<Request, 'id' | 'childId' | 'kind' | 'amountCents'> &
  Partial<Pick<Request, 'fromArea' | 'toArea'>> & {
    payload?: Partial<Request['payload']>;
  };

// Asking and withdrawing, over and over, would otherwise flood a parent's phone.
const ASKING = { name: 'requests', max: MAX_REQUESTS_A_DAY, windowMs: DAY };

const addRequest = (work: Work, draft: Draft & { byParent?: true }) =>
  work.add(Requests, {
    fromArea: null,
    toArea: null,
    byParent: false,
    ...draft,
    payload: { item: '', name: '', sellAll: false, ...draft.payload },
    status: 'pending',
    decidedBy: null,
    decidedAt: null,
    reason: '',
    waitsUntil: null,
    filledCents: null,
    filledInPart: false,
    createdAt: work.now,
  });

/**
 * Prompts the parents by SMS if `request.amountCents` is at least `TEXT_FROM_CENTS`.
 * Sends a push notification unless every parent receives that SMS.
 */
async function notifyParentsOfRequest(
  work: Work,
  request: Request,
  childName: string,
) {
  const notice = { ...requestNotice('requestMade', request), name: childName };
  if (request.amountCents < TEXT_FROM_CENTS) {
    notifyParents(work, notice);
    return;
  }
  const parents = await work.list(familyParents());
  const smsRecipients = parents.filter(parent =>
    canReceiveSms(work.world, parent),
  );
  const description = describeRequest(request, childName);
  for (const parent of smsRecipients) {
    await sendRequestPrompt(work, parent, request, description);
  }
  if (smsRecipients.length < parents.length) {
    notifyParents(work, notice);
  }
}

/** A child asks. No money moves, and none is set aside, until a parent approves. */
export async function openRequest(work: Work, draft: Draft): Promise<Request> {
  const request = addRequest(work, draft);
  const [child, open, tooOften] = await Promise.all([
    work.need(Children, request.childId),
    work.list(openRequestsOf(request.childId)),
    countUse(work, ASKING, request.childId),
    checkRequest(work, request),
  ]);
  if (open.length >= MAX_OPEN_REQUESTS) {
    refuse('tooManyRequests', { max: MAX_OPEN_REQUESTS });
  }
  if (tooOften) {
    refuse('askedTooOften', { max: MAX_REQUESTS_A_DAY });
  }
  await notifyParentsOfRequest(work, request, child.displayName);
  return request;
}

/**
 * Opens a request whose draft needs a provider's catalog. A parent's own is approved on the spot.
 * A failed draft is thrown inside the operation, so that a repeat still gets the first result.
 */
export async function ask(scope: MemberScope, drafting: Promise<Draft>) {
  await drafting.catch(noop);
  return scope.transact(async ({ work, actor }) => {
    const draft = await drafting;
    const requestId = draft.id;
    if (actor.role === 'parent') {
      addRequest(work, { ...draft, byParent: true });
      await decideRequest(work, { requestId, decision: 'approve', actor });
    } else {
      await openRequest(work, draft);
    }
    return { requestId };
  });
}
