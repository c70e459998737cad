import { matchesSearch } from '../../../domain/catalogs';
import { newId } from '../../../domain/ids';
import { holdingId } from '../../../domain/records/invest';
import { shares, worthOf } from '../../../domain/shares';
import type {
  BrokerAccount,
  BrokerEvent,
  BrokerGateway,
  Fill,
  StockOrder,
} from '../../../functions/src/gateways/broker';
import { orderBook, REJECTED, type Booked } from '../orderBook';
import type { Outside } from '../outside';
import { webhookSigning } from '../signing';
import { createMarket } from './market';
import { trade } from './trade';

interface Position {
  account: BrokerAccount;
  symbol: string;
  held: number;
}

export function createBrokerStandIn(outside: Outside) {
  const { db, deliver } = outside;
  const market = createMarket(outside);
  const signing = webhookSigning<BrokerEvent>('dev-broker-key');
  const book = orderBook<StockOrder, Fill>(outside, 'broker', () => ({
    status: 'pending',
  }));

  const custody = db.collection('standIns/broker/positions');
  const positionOf = ({ account, symbol }: Omit<Position, 'held'>) =>
    custody.doc(
      `${account.familyId}_${holdingId(account.childId, account.area, symbol)}`,
    );

  async function positions(symbol?: string) {
    const query = symbol ? custody.where('symbol', '==', symbol) : custody;
    return (await query.get()).docs
      .map(doc => doc.data() as Position)
      .filter(({ held }) => held > 0);
  }

  /** An open order trades when it is next looked at, if the market is open by then. */
  async function lookup(key: string) {
    const board = await market.board();
    return db.runTransaction(async transaction => {
      const entry = await transaction.get(book.entryFor(key));
      const booked = entry.data() as Booked<StockOrder, Fill> | undefined;
      if (booked?.answer.status !== 'pending') {
        return booked?.answer ?? null;
      }
      const { account, symbol, side } = booked.order;
      const position = await transaction.get(positionOf(booked.order));
      const before: number = position.get('held') ?? 0;
      const answer = trade(booked.order, before, board);
      if (answer.status === 'succeeded') {
        const held = before + answer.receipt.shares * (side === 'buy' ? 1 : -1);
        transaction.set(position.ref, { account, symbol, held });
      }
      transaction.update(entry.ref, { answer });
      return answer;
    });
  }

  const gateway: BrokerGateway = {
    async submit(key, order) {
      await book.gateway.submit(key, order);
      return (await lookup(key)) ?? REJECTED;
    },
    lookup,
    search: async text =>
      (await market.board()).quotes
        .filter(({ symbol, name }) => matchesSearch(text, symbol, name))
        .map(({ symbol }) => symbol),
    quotes: async symbols =>
      (await market.board()).quotes.filter(({ symbol }) =>
        symbols.includes(symbol),
      ),
    history: market.history,
    readWebhook: signing.read,
  };

  const send = (event: BrokerEvent) =>
    deliver('brokerEvents', signing.sign(event));

  /** With `withhold`, the caller decides when, and how often, to `send` each event. */
  async function announce(events: BrokerEvent[], withhold = false) {
    for (const event of withhold ? [] : events) {
      await send(event);
    }
    return events;
  }

  const setPrice = (symbol: string, priceCents: number) =>
    market.change({
      prices: { [symbol]: Math.max(1, Math.round(priceCents)) },
    });

  const controls = {
    ...book.controls,
    board: market.board,
    positions,
    send,
    sign: async (event: BrokerEvent) => signing.sign(event),
    setPrice,
    setFillPercent: (fillPercent: number) => market.change({ fillPercent }),
    /** Until 9:30 in New York on the next trading day. */
    closeMarket: () => market.change({ closedUntil: market.nextOpening() }),

    async openMarket() {
      await market.change({ closedUntil: 0 });
      for (const { key, order, answer } of await book.controls.orders()) {
        if (answer.status === 'pending') {
          await lookup(key);
          const { account, symbol } = order;
          await send({ id: newId(), kind: 'orderEnded', account, symbol, key });
        }
      }
    },

    async payDividend(
      symbol: string,
      centsPerShare: number,
      withhold?: boolean,
    ) {
      const events = (await positions(symbol)).map(({ account, held }) => ({
        id: newId(),
        kind: 'dividend' as const,
        account,
        symbol,
        amountCents: worthOf(held, centsPerShare),
      }));
      return announce(
        events.filter(event => event.amountCents > 0),
        withhold,
      );
    },

    /** Each `from` shares become `to` shares. */
    async split(symbol: string, to: number, from: number, withhold?: boolean) {
      for (const { priceCents } of await gateway.quotes([symbol])) {
        await setPrice(symbol, (priceCents * from) / to);
      }
      const events = (await positions(symbol)).map(async position => {
        const held = Math.floor((position.held * to) / from);
        await positionOf(position).update({ held });
        const sharesChange = shares(held - position.held);
        const { account } = position;
        return {
          id: newId(),
          kind: 'split' as const,
          account,
          symbol,
          sharesChange,
        };
      });
      return announce(await Promise.all(events), withhold);
    },
  };

  return { gateway, controls };
}
