import { newId } from '../../../domain/ids';
import type {
  Authorization,
  CardEvent,
  CardsGateway,
  IssuerStatus,
} from '../../../functions/src/gateways/cards';
import type { WebhookRequest } from '../../../functions/src/gateways/webhook';
import { readSigned, type Open } from './shared';

/** Each `cardId` is ours, as in a card's tag. */
export interface CardsSandbox {
  gateway: CardsGateway;
  /** Gives a holder's name for which the issuer makes no card. */
  refusedHolder(): Promise<string>;
  statusOf(cardId: string): Promise<IssuerStatus>;
  /** Presents the card at a shop, and gives the issuer's request for a decision. */
  present(
    cardId: string,
    amountCents: number,
    merchant: string,
  ): Promise<WebhookRequest>;
  /** Whether the issuer would take this response body as an approval. */
  approves(answer: unknown): boolean;
  /** Has this happen to a purchase, and gives the webhook that follows. */
  follow(
    purchase: Authorization,
    kind: CardEvent['kind'],
    amountCents: number,
  ): Promise<WebhookRequest>;
}

const newOrder = (name = 'Dana Rivera') => ({
  tag: { familyId: newId(), childId: newId(), cardId: newId() },
  holder: { id: newId(), name, phone: '+16465550100' },
  nameOnCard: 'Štěpán',
  address: {
    street: '12 Maple Lane',
    unit: '',
    city: 'Albany',
    state: 'NY',
    zip: '12203',
  },
});

export function cardsContract(open: Open<CardsSandbox>) {
  async function withCard() {
    const sandbox = await open();
    const order = newOrder();
    return {
      ...sandbox,
      order,
      ...order.tag,
      card: await sandbox.gateway.issue(order),
    };
  }

  async function withPurchase() {
    const sandbox = await withCard();
    const { gateway, card, cardId, present } = sandbox;
    await gateway.setStatus(card.processorCardId, 'active');
    const request = await present(cardId, 1050, 'Corner Books');
    return {
      ...sandbox,
      purchase: readSigned(one => gateway.readAuthorization(one), request),
    };
  }

  it('makes one inactive card for each id, and finds it again', async () => {
    const { gateway, order, card, cardId, statusOf } = await withCard();

    expect(card).toEqual({
      processorCardId: expect.any(String),
      last4: expect.stringMatching(/^\d{4}$/),
    });
    expect(await statusOf(cardId)).toBe('inactive');
    expect(await gateway.issue(order).catch(() => card)).toEqual(card);
    expect(await gateway.lookup(cardId)).toEqual(card);
    expect(await gateway.lookup(newId())).toBeNull();
  });

  it('returns a refused order rather than throwing', async () => {
    const { gateway, refusedHolder } = await open();
    const order = newOrder(await refusedHolder());

    expect(await gateway.issue(order)).toBeNull();
    expect(await gateway.lookup(order.tag.cardId)).toBeNull();
  });

  it('takes a status any number of times, and keeps a closed card closed', async () => {
    const { gateway, card, cardId, statusOf } = await withCard();
    for (const status of ['active', 'active', 'inactive', 'closed', 'closed']) {
      await gateway.setStatus(card.processorCardId, status);
      expect(await statusOf(cardId)).toBe(status);
    }
    await gateway.setStatus(card.processorCardId, 'active');
    expect(await statusOf(cardId)).toBe('closed');
  });

  it("reads a signed authorization with the card's tag, and writes both answers", async () => {
    const { gateway, order, purchase, approves } = await withPurchase();

    expect(purchase).toEqual({
      tag: order.tag,
      purchaseId: expect.stringMatching(/^.{1,255}$/),
      merchant: expect.stringMatching(/corner books/i),
      amountCents: 1050,
    });
    expect(approves(gateway.writeAnswer(true))).toBe(true);
    expect(approves(gateway.writeAnswer(false))).toBe(false);
  });

  it.each([
    [
      'two captures and a refund',
      [
        ['capture', 600],
        ['capture', 450],
        ['refund', 200],
      ],
    ],
    [
      'a part reversal and an expiry',
      [
        ['reversal', 50],
        ['expiry', 1000],
      ],
    ],
    ["the issuer's own decline", [['decline', 1050]]],
  ])(
    "reads %s under the purchase's id, each with its own id and amount",
    async (_, sequels) => {
      const { gateway, purchase, follow } = await withPurchase();
      const { tag, purchaseId } = purchase;
      const ids = new Set();
      for (const [kind, amountCents] of sequels) {
        const event = readSigned(
          one => gateway.readEvent(one),
          await follow(purchase, kind, amountCents),
        );
        const reason = kind === 'decline' && {
          reason: expect.stringMatching(/^card/),
        };
        expect(event).toMatchObject({
          tag,
          purchaseId,
          kind,
          amountCents,
          ...reason,
        });
        ids.add(event.id);
      }
      expect(ids.size).toBe(sequels.length);
    },
  );
}
