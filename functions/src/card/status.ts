import { Cards, type SpendCard } from '../../../domain/records/card';
import { needGateway, refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { enqueue } from '../outbox/task';
import { mirrorStatus } from './issuer';

export async function needOpenCard(work: Work, cardId: string) {
  const card = await work.need(Cards, cardId);
  return card.status === 'closed' ? refuse('cardClosed') : card;
}

/** Stopping a card never waits for the issuer, so it works even with the gateway absent. */
export function changeStatus(
  work: Work,
  card: SpendCard,
  status: SpendCard['status'],
) {
  if (card.status === status) {
    return;
  }
  if (status === 'active') {
    needGateway(work.world, 'cards');
  }
  const { id: cardId, processorCardId } = work.put(Cards, { ...card, status });
  if (processorCardId) {
    enqueue(work, mirrorStatus, { cardId, processorCardId });
  }
}

export async function activateCard(work: Work, cardId: string) {
  const card = await needOpenCard(work, cardId);
  if (!card.processorCardId) {
    refuse('cardNotIssued');
  }
  // A late repeat must not undo a freeze.
  if (card.status === 'ordered') {
    changeStatus(work, card, 'active');
  }
}

/** For a card that is active or frozen. */
export async function setCardFrozen(
  work: Work,
  cardId: string,
  frozen: boolean,
) {
  const card = await needOpenCard(work, cardId);
  if (card.status === 'ordered') {
    refuse('cardNotActive');
  }
  changeStatus(work, card, frozen ? 'frozen' : 'active');
}
