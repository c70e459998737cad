import { cents } from '../../../domain/money';
import { Children, Families } from '../../../domain/records/family';
import { shares } from '../../../domain/shares';
import type { Webhook } from '../core/feature';
import { keyedHash } from '../core/hash';
import { once } from '../core/once';
import { transact, type Work } from '../core/work';
import type { BrokerEvent } from '../gateways/broker';
import { creditFamily } from '../ledger/balances';
import { post } from '../ledger/post';
import { enqueue } from '../outbox/task';
import { placeOrder, requestIdIn } from '../requests/order';
import { holdingAt, saveHolding } from './holdings';

type EventOf<Kind> = Extract<BrokerEvent, { kind: Kind }>;

/** A dividend can come after the shares were sold, and so after the child was deleted. */
async function payDividend(
  work: Work,
  id: string,
  { id: externalRef, account, symbol, amountCents }: EventOf<'dividend'>,
) {
  const [child, holding] = await Promise.all([
    work.get(Children, account.childId),
    holdingAt(work, { ...account, symbol }),
  ]);
  const childId = child?.deletedAt === null ? child.id : null;
  const credit = childId
    ? { [account.area]: amountCents }
    : await creditFamily(work, amountCents);
  await post(work, {
    id,
    type: 'dividend',
    childId,
    amountCents,
    actor: null,
    memo: holding.name,
    externalRef,
    legs: { broker: -amountCents, ...credit },
  });
  const dividendCents = cents(holding.dividendCents + amountCents);
  saveHolding(work, { ...holding, dividendCents });
}

/** Fills and splits each add or take away shares, so their order does not change the total. */
async function applySplit(
  work: Work,
  { account, symbol, sharesChange }: EventOf<'split'>,
) {
  const holding = await holdingAt(work, { ...account, symbol });
  const after = shares(holding.shares + sharesChange);
  if (after < 0) {
    // The broker sends the event again, by when the missing purchase has been recorded.
    throw new Error('A split took shares that are not recorded yet');
  }
  saveHolding(work, { ...holding, shares: after });
}

async function applyEvent(work: Work, id: string, event: BrokerEvent) {
  switch (event.kind) {
    case 'orderEnded':
      return enqueue(work, placeOrder, { requestId: requestIdIn(event.key) });
    case 'dividend':
      return payDividend(work, id, event);
    case 'split':
      return applySplit(work, event);
  }
}

async function hasOwner(work: Work, { kind, account }: BrokerEvent) {
  const [family, child] = await Promise.all([
    work.get(Families, account.familyId),
    work.get(Children, account.childId),
  ]);
  return Boolean(family) && (kind === 'dividend' || child?.deletedAt === null);
}

export const brokerEvents: Webhook = {
  async handle(world, request) {
    const event = world.gateways.broker?.readWebhook(request);
    if (!event) {
      return { status: 403 };
    }
    if (event.kind === 'dividend' && event.amountCents < 0) {
      world.report('brokerMessageUnsound', { eventId: event.id });
      return { status: 400 };
    }
    const id = `broker_${keyedHash(world, event.id)}`;
    const operation = { id, callerId: 'broker', name: event.kind, input: null };
    const owned = await transact(world, event.account.familyId, async work => {
      if (!(await hasOwner(work, event))) {
        return false;
      }
      await once(work, operation, () => applyEvent(work, id, event));
      return true;
    });
    if (!owned && event.kind !== 'orderEnded') {
      world.report('unclaimedBrokerCredit', { ...event });
    }
    return { status: 200 };
  },
};
