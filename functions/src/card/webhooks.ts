import * as z from 'zod';
import { declineReason } from '../../../domain/card/limit';
import { isPastHolding, ourAnswer } from '../../../domain/card/standing';
import { amountField, idField } from '../../../domain/fields';
import { purchaseEventField } from '../../../domain/records/card';
import { Children } from '../../../domain/records/family';
import type { Webhook } from '../core/feature';
import { transact, type Work } from '../core/work';
import type { Authorization, CardEvent, CardsGateway } from '../gateways/cards';
import type { WebhookRequest } from '../gateways/webhook';
import { applyEvent, readPurchase } from './purchase';

const MAX_PURCHASE_CENTS = 100_000_000;

/** A signature shows who sent a message, not that an adapter translated it well. */
const soundAuthorization = z.object({
  tag: z.object({ familyId: idField, childId: idField, cardId: idField }),
  purchaseId: z.string().min(1).max(255),
  merchant: z.string().max(255),
  amountCents: amountField(0, MAX_PURCHASE_CENTS),
});

const { kind: kindField, reason: reasonField } = purchaseEventField.shape;

const soundEvent = soundAuthorization.extend({
  id: z.string().min(1).max(255),
  kind: kindField.exclude(['hold', 'refusal']),
  reason: reasonField.optional(),
});

/** Checks a message from the issuer, and deals with it in one transaction. */
const fromIssuer =
  <Message extends Authorization>(
    sound: z.ZodType,
    read: (issuer: CardsGateway, request: WebhookRequest) => Message | null,
    act: (
      work: Work,
      message: Message,
      issuer: CardsGateway,
    ) => Promise<unknown>,
  ): Webhook['handle'] =>
  async (world, request) => {
    const issuer = world.gateways.cards;
    if (!issuer) {
      return { status: 503 };
    }
    const message = read(issuer, request);
    if (!message) {
      return { status: 403 };
    }
    if (!sound.safeParse(message).success) {
      world.report('cardMessageUnsound', { purchaseId: message.purchaseId });
      return { status: 400 };
    }
    const body = await transact(world, message.tag.familyId, work =>
      act(work, message, issuer),
    );
    return { status: 200, body };
  };

async function authorize(work: Work, authorization: Authorization) {
  const { amountCents } = authorization;
  const found = await readPurchase(work, authorization);
  if (!found?.card) {
    return false;
  }
  const { purchase, card } = found;
  const earlier = ourAnswer(purchase.events);
  if (earlier) {
    return earlier.kind === 'hold' && amountCents <= earlier.amountCents;
  }
  if (isPastHolding(purchase.events)) {
    return false;
  }
  const reason = declineReason(card, amountCents, found);
  // Shops ask for nothing to learn whether a card works, and that is no purchase.
  if (reason || amountCents > 0) {
    await applyEvent(work, purchase, {
      id: 'authorization',
      kind: reason ? 'refusal' : 'hold',
      amountCents,
      reason,
    });
  }
  return !reason;
}

async function follow(work: Work, event: CardEvent) {
  const { id, kind, amountCents, purchaseId, tag } = event;
  const [found, child] = await Promise.all([
    readPurchase(work, event),
    work.get(Children, tag.childId),
  ]);
  if (!found) {
    if (kind === 'capture' || kind === 'refund') {
      const details = { ...tag, purchaseId, eventId: id, kind, amountCents };
      work.world.report('cardMoneyForDeletedFamily', details);
    }
    return;
  }
  const { purchase } = found;
  if (purchase.events.some(seen => seen.id === id && seen.kind === kind)) {
    return;
  }
  await applyEvent(
    work,
    child?.deletedAt === null
      ? purchase
      : { ...purchase, childId: null, merchant: '' },
    { id, kind, amountCents, reason: kind === 'decline' ? event.reason : null },
  );
}

export const cardAuthorization: Webhook = {
  warm: true,
  handle: fromIssuer(
    soundAuthorization,
    (issuer, request) => issuer.readAuthorization(request),
    async (work, authorization, issuer) =>
      issuer.writeAnswer(await authorize(work, authorization)),
  ),
};

export const cardEvent: Webhook = {
  handle: fromIssuer(
    soundEvent,
    (issuer, request) => issuer.readEvent(request),
    follow,
  ),
};
