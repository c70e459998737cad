import { sumBy } from 'es-toolkit';
import type { BrokerEvent } from '../../../functions/src/gateways/broker';
import type { CardEvent } from '../../../functions/src/gateways/cards';
import type { Controls } from '../../standIns';
import type { Mail } from '../mail';
import { differ, gainOf, type Books } from './books';

/** Each vendor's own records of one family. */
export async function askVendors(
  controls: Controls,
  mail: Mail,
  familyId: string,
) {
  const filled = <Order extends { key: string; answer: { status: string } }>(
    orders: Order[],
  ) =>
    orders.filter(
      ({ key, answer }) =>
        key.startsWith(familyId) && answer.status === 'succeeded',
    );
  const brokerEvents: BrokerEvent[] = mail.sentTo('brokerEvents');
  const cardEvents: CardEvent[] = mail.sentTo('cardEvent');
  const isTagged = ({ tag }: { tag: { familyId: string } }) =>
    tag.familyId === familyId;
  const isTheirs = ({ account }: { account: { familyId: string } }) =>
    account.familyId === familyId;
  return {
    checkouts: await controls.payments.checkouts(familyId),
    transfers: await controls.payments.transfers(familyId),
    giftCards: filled(await controls.giftCards.orders()),
    donations: filled(await controls.giving.orders()),
    trades: filled(await controls.broker.orders()),
    positions: (await controls.broker.positions()).filter(isTheirs),
    brokerEvents: brokerEvents.filter(isTheirs),
    cards: (await controls.cards.allIssued()).filter(isTagged),
    cardEvents: cardEvents.filter(isTagged),
  };
}

type Vendors = Awaited<ReturnType<typeof askVendors>>;

/** By each vendor's own records, what it has had from the family, less what it has given. */
function takings(vendors: Vendors) {
  const kept = sumBy(vendors.checkouts, ({ status, dispute, amountCents }) =>
    status === 'paid' && (!dispute || dispute.status === 'won')
      ? amountCents
      : 0,
  );
  const sentBack = sumBy(vendors.transfers, ({ status, amountCents }) =>
    status === 'rejected' ? 0 : amountCents,
  );
  const traded = sumBy(vendors.trades, ({ order, answer }) =>
    'receipt' in answer
      ? answer.receipt.amountCents * (order.side === 'buy' ? 1 : -1)
      : 0,
  );
  const dividends = sumBy(vendors.brokerEvents, event =>
    event.kind === 'dividend' ? event.amountCents : 0,
  );
  const onCards = (kind: string) =>
    sumBy(vendors.cardEvents, event =>
      event.kind === kind ? event.amountCents : 0,
    );
  return {
    payments: sentBack - kept,
    giftCards: sumBy(vendors.giftCards, ({ order }) => order.amountCents),
    giving: sumBy(vendors.donations, ({ order }) => order.amountCents),
    broker: traded - dividends,
    cards: onCards('capture') - onCards('refund'),
  };
}

const AT_ISSUER = {
  ordered: 'inactive',
  frozen: 'inactive',
  active: 'active',
  closed: 'closed',
};

export function* auditProviders(books: Books, vendors: Vendors) {
  for (const [account, taken] of Object.entries(takings(vendors))) {
    yield* differ(
      `Our account with ${account}`,
      gainOf(books.transactions, account),
      taken,
    );
  }
  yield* differ(
    'Gift cards in wallets',
    books.giftCards.length,
    vendors.giftCards.length,
  );

  const ours = books.holdings.map(one =>
    [one.childId, one.area, one.symbol, one.shares].join(' '),
  );
  const theirs = vendors.positions.map(({ account, symbol, held }) =>
    [account.childId, account.area, symbol, held].join(' '),
  );
  yield* differ('Holdings', ours.sort().join(), theirs.sort().join());

  for (const { tag, status } of vendors.cards) {
    const card = books.cards.find(({ id }) => id === tag.cardId);
    yield* differ(
      `Card ${tag.cardId} at the issuer`,
      status,
      AT_ISSUER[card?.status ?? 'closed'],
    );
  }
}
