import { createHash } from 'node:crypto';
import { countSpending, limitDay } from '../../../domain/card/limit';
import { standingOf, type Standing } from '../../../domain/card/standing';
import { localDay } from '../../../domain/days';
import { ZERO } from '../../../domain/money';
import {
  CardPurchases,
  Cards,
  type CardPurchase,
  type PurchaseEvent,
} from '../../../domain/records/card';
import { Children, Families } from '../../../domain/records/family';
import type { Work } from '../core/work';
import type { Authorization } from '../gateways/cards';
import { areaBalance } from '../ledger/balances';
import { conclude } from '../ledger/post';
import { notifyChild, notifyParents } from '../notices/notify';
import { postDifference } from './postDifference';

/** An issuer's id may hold any character, and a document's may not. */
const recordIdOf = (purchaseId: string) =>
  `card_${createHash('sha256').update(purchaseId).digest('hex').slice(0, 32)}`;

/** Reads all that a purchase touches in one round trip. Undefined if the family is gone. */
export async function readPurchase(
  work: Work,
  { tag, purchaseId, merchant }: Authorization,
) {
  const id = recordIdOf(purchaseId);
  const [family, card, stored, spendCents] = await Promise.all([
    work.get(Families, tag.familyId),
    work.get(Cards, tag.cardId),
    work.get(CardPurchases, id),
    areaBalance(work, tag.childId, 'spend'),
  ]);
  if (!family) {
    return undefined;
  }
  const today = localDay(family.utcOffsets, work.now);
  const purchase: CardPurchase = stored ?? {
    id,
    // A child's cards are deleted with the child.
    childId: card?.childId ?? null,
    cardId: tag.cardId,
    externalRef: purchaseId,
    merchant: card ? merchant : '',
    events: [],
    status: 'released',
    familyCents: ZERO,
    transactionIds: [],
    holdId: null,
    day: card ? limitDay(card, today) : today,
    createdAt: work.now,
  };
  return { purchase, card, today, spendCents };
}

async function announceDecline(
  work: Work,
  childId: string,
  { merchant }: CardPurchase,
  { askedCents }: Standing,
) {
  const child = await work.need(Children, childId);
  const notice = {
    kind: 'cardDeclined',
    childId,
    name: child.displayName,
    title: merchant,
    amountCents: askedCents,
  } as const;
  notifyParents(work, notice);
  notifyChild(work, childId, notice);
}

const endOfHold = ({ chargedCents, reason }: Standing) =>
  chargedCents > 0
    ? ({ status: 'posted' } as const)
    : ({ status: 'failed', reason: reason ?? 'cardHoldReleased' } as const);

/** Adds an event that is new to the purchase, and moves what it changes. */
export async function applyEvent(
  work: Work,
  purchase: CardPurchase,
  event: PurchaseEvent,
) {
  const events = [...purchase.events, event];
  const before = standingOf(purchase.events);
  const after = standingOf(events);
  const charged = after.chargedCents - before.chargedCents;
  const refunded = after.refundedCents - before.refundedCents;
  const next = { ...purchase, events, status: after.status };

  if (next.holdId && after.status !== 'held') {
    await conclude(work, next.holdId, endOfHold(after));
    next.holdId = null;
  }
  const card = await work.get(Cards, purchase.cardId);
  if (card && charged !== 0) {
    work.put(Cards, countSpending(card, purchase.day, charged));
  }
  work.put(CardPurchases, await postDifference(work, next, charged - refunded));
  if (next.childId && after.status === 'declined' && !before.reason) {
    await announceDecline(work, next.childId, next, after);
  }
}
