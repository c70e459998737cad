import type { Actor } from '../../../domain/records/family';
import { Requests, type Request } from '../../../domain/records/requests';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { post } from '../ledger/post';
import { notifyChild } from '../notices/notify';
import { enqueue } from '../outbox/task';
import { closeRequestPrompts } from '../texts/requestPrompts';
import { checkRequest, KINDS, requestNotice } from './kinds';
import { placeOrder } from './order';

interface Decision {
  requestId: string;
  decision: 'approve' | 'reject';
  actor: Actor;
  reason?: string;
}

const WHY_STALE = {
  approved: 'requestAlreadyApproved',
  fulfilled: 'requestAlreadyApproved',
  failed: 'requestAlreadyApproved',
  rejected: 'requestAlreadyRejected',
  withdrawn: 'requestAlreadyWithdrawn',
} as const;

function needPending({ status, decidedBy }: Request) {
  if (status !== 'pending') {
    refuse(WHY_STALE[status], { name: decidedBy?.name ?? '' });
  }
}

async function close(
  work: Work,
  request: Request,
  outcome: Partial<Request> & Pick<Request, 'status' | 'decidedBy'>,
) {
  await closeRequestPrompts(work, request.id);
  return work.put(Requests, { ...request, ...outcome, decidedAt: work.now });
}

async function debit(work: Work, request: Request, actor: Actor) {
  const { id, childId, fromArea, amountCents } = request;
  const { transactionType, provider } = KINDS[request.kind];
  const destination = provider?.name ?? request.toArea;
  if (fromArea && destination) {
    await post(work, {
      id,
      type: transactionType,
      childId,
      amountCents,
      actor,
      memo: request.payload.name,
      status: provider ? 'pending' : 'posted',
      legs: { [fromArea]: -amountCents, [destination]: amountCents },
    });
  }
}

/** A parent's answer, from the app or by text. Every refusal comes before the first write. */
export async function decideRequest(
  work: Work,
  { requestId, decision, actor, reason = '' }: Decision,
): Promise<Request> {
  const request = await work.need(Requests, requestId);
  needPending(request);
  const answer = { decidedBy: actor, reason };
  const tellChild = (kind: 'requestApproved' | 'requestRejected') =>
    notifyChild(work, request.childId, {
      ...requestNotice(kind, request),
      name: actor.name,
    });

  if (decision === 'reject') {
    tellChild('requestRejected');
    return close(work, request, { ...answer, status: 'rejected' });
  }
  await checkRequest(work, request);
  await debit(work, request, actor);
  if (!request.byParent) {
    tellChild('requestApproved');
  }
  if (KINDS[request.kind].provider) {
    enqueue(work, placeOrder, { requestId });
    return close(work, request, { ...answer, status: 'approved' });
  }
  const filledCents = request.amountCents;
  return close(work, request, { ...answer, status: 'fulfilled', filledCents });
}

/** Withdrawing twice is the same as withdrawing once. */
export async function withdrawRequest(
  work: Work,
  requestId: string,
  child: Actor,
) {
  const request = await work.need(Requests, requestId);
  if (request.childId !== child.id) {
    refuse('notFound');
  }
  if (request.status !== 'withdrawn') {
    needPending(request);
    await close(work, request, { status: 'withdrawn', decidedBy: child });
  }
}
