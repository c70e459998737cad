import type { CheckedInput } from '../../../domain/calls';
import { MAX_CARD_ORDERS } from '../../../domain/calls/card';
import { DAY } from '../../../domain/days';
import { newId } from '../../../domain/ids';
import { ZERO } from '../../../domain/money';
import { latestCardOf } from '../../../domain/queries/card';
import { Cards } from '../../../domain/records/card';
import { Children, Parents } from '../../../domain/records/family';
import type { TransactionScope } from '../core/feature';
import { countUse } from '../core/rateLimit';
import { needGateway, refuse } from '../core/refuse';
import { enqueue } from '../outbox/task';
import { issueCard } from './issuer';
import { changeStatus } from './status';

const ORDERS = { name: 'cardOrders', max: MAX_CARD_ORDERS, windowMs: 30 * DAY };

export async function orderCard(
  { work, actor, today }: TransactionScope,
  input: CheckedInput<'orderCard'>,
) {
  const { childId, street, unit, city, state, zip } = input;
  needGateway(work.world, 'cards');
  const [[latest], child, parent, overRate] = await Promise.all([
    work.list(latestCardOf(childId)),
    work.need(Children, childId),
    work.need(Parents, actor.id),
    countUse(work, ORDERS, childId),
  ]);
  if (latest && latest.status !== 'closed') {
    if (latest.id !== input.replacesId) {
      refuse('cardExists');
    }
    changeStatus(work, latest, 'closed');
  }
  if (overRate) {
    refuse('tooManyCards', { max: MAX_CARD_ORDERS });
  }
  const { id: cardId } = work.add(Cards, {
    id: newId(),
    childId,
    serial: (latest?.serial ?? 0) + 1,
    holderId: parent.id,
    processorCardId: null,
    last4: null,
    status: 'ordered',
    refused: false,
    dailyLimitCents: input.dailyLimitCents,
    spentDay: today,
    spentCents: ZERO,
    createdAt: work.now,
  });
  enqueue(work, issueCard, {
    tag: { familyId: work.familyId, childId, cardId },
    holder: { id: parent.id, name: input.holderName, phone: parent.phone },
    nameOnCard: child.displayName,
    address: { street, unit, city, state, zip },
  });
  return { cardId };
}
