import type { ChartRange, PricePoint, Quote } from '../../../domain/catalogs';
import type { AreaKind, Cents } from '../../../domain/money';
import type { Shares } from '../../../domain/shares';
import type { OrderGateway } from './orders';
import type { ReadWebhook } from './webhook';

/** Each area of each child is a sub-account at the broker, so every event names where it belongs. */
export interface BrokerAccount {
  familyId: string;
  childId: string;
  area: AreaKind;
}

/** A market order, by dollars. */
export interface StockOrder {
  account: BrokerAccount;
  symbol: string;
  side: 'buy' | 'sell';
  /** Null, for a sale, closes the position. */
  amountCents: Cents | null;
}

/** What had traded when the order ended: all of it or a part. An order that traded nothing is `rejected`. */
export interface Fill {
  shares: Shares;
  amountCents: Cents;
}

/** Events repeat, under the same `id`, and arrive in any order. */
export type BrokerEvent = {
  id: string;
  account: BrokerAccount;
  symbol: string;
} & (
  | { kind: 'orderEnded'; key: string }
  /** Also the cash that is paid in place of a fraction of a share. */
  | { kind: 'dividend'; amountCents: Cents }
  /** What the account gained. A reverse split, or a delisting, makes it negative. */
  | { kind: 'split'; sharesChange: Shares }
);

export interface BrokerGateway extends OrderGateway<StockOrder, Fill> {
  /** Tickers that match by ticker or by name, best first. No text gives some to start from. */
  search(text: string): Promise<string[]>;
  /** Under 14 minutes old while the market is open. A ticker that is not traded is left out. */
  quotes(symbols: string[]): Promise<Quote[]>;
  /** Closing prices, oldest first. None for a ticker that is not traded. */
  history(symbol: string, range: ChartRange): Promise<PricePoint[]>;
  readWebhook: ReadWebhook<BrokerEvent>;
}
