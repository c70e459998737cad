import { Cards, type SpendCard } from '../../../domain/records/card';
import { Reader } from '../core/reader';
import { needGateway } from '../core/refuse';
import { transact } from '../core/work';
import type { CardOrder, IssuerStatus } from '../gateways/cards';
import { enqueue, type Task, type TaskScope } from '../outbox/task';

const AT_ISSUER: Record<SpendCard['status'], IssuerStatus> = {
  ordered: 'inactive',
  active: 'active',
  frozen: 'inactive',
  closed: 'closed',
};

/** A card that went with its child or its family is closed. */
async function wantedStatus({ world, familyId }: TaskScope, cardId: string) {
  const card = await new Reader(world, familyId).get(Cards, cardId);
  return AT_ISSUER[card?.status ?? 'closed'];
}

/** Our record decides each purchase. The issuer's copy matters when it cannot reach us. */
export const mirrorStatus: Task<{ cardId: string; processorCardId: string }> = {
  kind: 'mirrorCardStatus',
  async run(scope, { cardId, processorCardId }) {
    const sent = await wantedStatus(scope, cardId);
    await needGateway(scope.world, 'cards').setStatus(processorCardId, sent);
    // A newer change may have reached the issuer first, and been overwritten.
    if (sent !== (await wantedStatus(scope, cardId))) {
      return { againAt: scope.world.now() };
    }
  },
};

/** The mailing address lives only in this task's payload, and goes when it ends. */
export const issueCard: Task<CardOrder> = {
  kind: 'issueCard',
  async run(scope, order) {
    const { cardId } = order.tag;
    const issuer = needGateway(scope.world, 'cards');
    const wanted = (await wantedStatus(scope, cardId)) !== 'closed';
    const issued =
      (await issuer.lookup(cardId)) ??
      (wanted ? await issuer.issue(order) : null);

    await transact(scope.world, scope.familyId, async work => {
      const card = await work.get(Cards, cardId);
      if (!issued) {
        if (card?.status === 'ordered') {
          work.put(Cards, { ...card, status: 'closed', refused: true });
        }
        return;
      }
      const { processorCardId, last4 } = issued;
      if (card) {
        work.put(Cards, { ...card, processorCardId, last4 });
      }
      if (card?.status !== 'ordered') {
        enqueue(work, mirrorStatus, { cardId, processorCardId });
      }
    });
  },
};
