import { clamp } from 'es-toolkit';
import { HOUR, MINUTE } from '../../../domain/days';
import { cents } from '../../../domain/money';
import { Requests, type Request } from '../../../domain/records/requests';
import { Reader } from '../core/reader';
import { needGateway } from '../core/refuse';
import { transact, type Work } from '../core/work';
import type { OrderAnswer, OrderGateway } from '../gateways/orders';
import { conclude, post } from '../ledger/post';
import { notifyChild } from '../notices/notify';
import type { Task } from '../outbox/task';
import type { Provider } from './kind';
import { KINDS, requestNotice } from './kinds';

/** The app makes a request's id, so alone it is unique only within the family. */
const orderKey = (familyId: string, requestId: string) =>
  `${familyId}_${requestId}`;

export const requestIdIn = (key: string) => key.slice(key.lastIndexOf('_') + 1);

/** Gives back whatever was debited for an order that has ended and was not spent on it. */
async function refundRest(
  work: Work,
  {
    id,
    childId,
    fromArea,
    amountCents: debited,
    filledCents,
    payload,
  }: Request,
  provider: Provider,
) {
  const amountCents = cents(debited - (filledCents ?? 0));
  if (!fromArea || amountCents === 0) {
    return;
  }
  if (amountCents < 0) {
    throw new Error('The provider filled more than was ordered');
  }
  await post(work, {
    id: `${id}_refund`,
    linkedId: id,
    type: 'refund',
    childId,
    amountCents,
    actor: null,
    memo: payload.name,
    legs: { [provider.name]: -amountCents, [fromArea]: amountCents },
  });
}

async function record(
  work: Work,
  request: Request,
  provider: Provider,
  answer: OrderAnswer<unknown>,
) {
  if (answer.status === 'pending') {
    const { waitsUntil = null } = answer;
    if (waitsUntil !== request.waitsUntil) {
      work.put(Requests, { ...request, waitsUntil });
    }
    return;
  }
  const filled = answer.status === 'succeeded';
  const fill = filled
    ? await provider.receive(work, request, answer.receipt, answer.reference)
    : null;
  if (request.fromArea) {
    await conclude(
      work,
      request.id,
      filled
        ? { status: 'posted', externalRef: answer.reference }
        : { status: 'failed', reason: 'orderRejected' },
    );
  }
  const ended = work.put(Requests, {
    ...request,
    status: filled ? 'fulfilled' : 'failed',
    ...fill,
    waitsUntil: null,
  });
  await refundRest(work, ended, provider);
  notifyChild(
    work,
    request.childId,
    requestNotice(filled ? 'requestFulfilled' : 'requestFailed', ended),
  );
}

/**
 * Takes an approved request to its provider and follows it to the end. When a provider throws, the
 * outcome is unknown: nothing is refunded, and the next try starts by looking the key up.
 */
export const placeOrder: Task<{ requestId: string }> = {
  kind: 'placeOrder',
  async run({ world, familyId }, { requestId }) {
    const request = await new Reader(world, familyId).get(Requests, requestId);
    const provider = request && KINDS[request.kind].provider;
    if (!provider || request.status !== 'approved') {
      return;
    }
    const gateway: OrderGateway<unknown, unknown> = needGateway(
      world,
      provider.name,
    );
    const key = orderKey(familyId, requestId);
    const answer =
      (await gateway.lookup(key)) ??
      (await gateway.submit(key, provider.order(request, familyId)));

    await transact(world, familyId, async work => {
      const latest = await work.get(Requests, requestId);
      if (latest?.status === 'approved') {
        await record(work, latest, provider, answer);
      }
    });
    if (answer.status === 'pending') {
      // The longer an order has been open, the less often it is worth asking.
      const now = world.now();
      const pause = clamp(now - (request.decidedAt ?? now), MINUTE, HOUR);
      return {
        againAt: Math.max(answer.waitsUntil ?? now + pause, now + MINUTE),
      };
    }
  },
};
