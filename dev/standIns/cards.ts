import { randomInt, sortBy } from 'es-toolkit';
import { newId } from '../../domain/ids';
import type { Cents } from '../../domain/money';
import type {
  Authorization,
  CardEvent,
  CardOrder,
  CardsGateway,
  IssuedCard,
  IssuerReason,
  IssuerStatus,
} from '../../functions/src/gateways/cards';
import { providerBehaviour } from './behaviour';
import type { Outside } from './outside';
import { webhookSigning } from './signing';

export type IssuerCard = CardOrder & IssuedCard & { status: IssuerStatus };

/** What a shop or the issuer does next. Without an amount, it is the whole purchase. */
export interface Sequel {
  kind: CardEvent['kind'];
  amountCents?: number;
  reason?: IssuerReason;
  /** The same id again is a repeated delivery. */
  id?: string;
}

const processorIdOf = (cardId: string) => `issued-${cardId}`;

export function createCardsStandIn(outside: Outside) {
  const { db, deliver } = outside;
  const provider = providerBehaviour(outside, 'cards');
  const authorizations = webhookSigning<Authorization>('dev-authorization-key');
  const events = webhookSigning<CardEvent>('dev-card-event-key');
  const cards = db.collection('standIns/cards/cards');

  /** The issuer's copy of one of our cards. */
  async function issued(cardId: string) {
    const stored = await cards.doc(processorIdOf(cardId)).get();
    return (stored.data() as IssuerCard | undefined) ?? null;
  }

  const gateway: CardsGateway = {
    issue: order =>
      provider.answer(async accept => {
        if (!accept) {
          return null;
        }
        const card = {
          processorCardId: processorIdOf(order.tag.cardId),
          last4: String(randomInt(10_000)).padStart(4, '0'),
        };
        // Like some real issuers, it answers a repeated key with an error.
        await cards
          .doc(card.processorCardId)
          .create({ ...order, ...card, status: 'inactive' });
        return card;
      }),
    async lookup(cardId) {
      const card = await issued(cardId);
      return (
        card && { processorCardId: card.processorCardId, last4: card.last4 }
      );
    },
    setStatus: (processorCardId, status) =>
      provider.answer(async () => {
        const card = await cards.doc(processorCardId).get();
        if (card.get('status') !== 'closed') {
          await card.ref.update({ status });
        }
      }),
    readAuthorization: authorizations.read,
    writeAnswer: approved => ({ approved }),
    readEvent: events.read,
  };

  /** Every card, newest first. */
  async function allIssued() {
    const { docs } = await cards.get();
    return sortBy(docs, [doc => -doc.createTime.toMillis()]).map(
      doc => doc.data() as IssuerCard,
    );
  }

  /** A purchase that the backend has not heard of yet. */
  async function ringUp(
    cardId: string,
    amountCents: number,
    merchant = 'Corner Books',
  ): Promise<Authorization> {
    const card = await issued(cardId);
    if (!card) {
      throw new Error(`The issuer has made no card ${cardId}`);
    }
    return {
      tag: card.tag,
      purchaseId: newId(),
      merchant,
      amountCents: amountCents as Cents,
    };
  }

  const signedAuthorization = async (purchase: Authorization) =>
    authorizations.sign(purchase);

  const signedEvent = async (purchase: Authorization, sequel: Sequel) =>
    events.sign({
      ...purchase,
      id: newId(),
      ...(sequel.kind === 'decline' && { reason: 'cardIssuerDeclined' }),
      ...sequel,
    } as CardEvent);

  async function send(...call: Parameters<typeof deliver>) {
    const { status, body } = await deliver(...call);
    if (status !== 200) {
      throw new Error(`${call[0]} answered ${status}`);
    }
    return body;
  }

  /** Asks the backend, and gives whether it approved. */
  async function authorize(purchase: Authorization) {
    const answer = await send(
      'cardAuthorization',
      await signedAuthorization(purchase),
    );
    return (answer as { approved: boolean }).approved;
  }

  async function tell(purchase: Authorization, sequel: Sequel) {
    await send('cardEvent', await signedEvent(purchase, sequel));
  }

  return {
    gateway,
    controls: {
      ...provider.controls,
      issued,
      allIssued,
      ringUp,
      authorize,
      tell,
      signedAuthorization,
      signedEvent,
    },
  };
}
