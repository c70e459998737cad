import { addDays, instantOf, type Day, type UtcOffsets } from '../days';
import { choreEvents, moneyEvents } from '../queries/activity';
import type { Query } from '../query';
import type { Transaction } from '../records/ledger';
import { PAGE_SIZE, type ActivityEvent } from './paging';

export const CHILD_TOPICS = [
  'paydays',
  'bonuses',
  'moves',
  'giftCards',
  'stock',
  'giving',
  'card',
  'refunds',
  'cashOuts',
] as const;
export const FAMILY_TOPICS = ['topUps', 'withdrawals'] as const;

type MoneyTopic = (typeof CHILD_TOPICS | typeof FAMILY_TOPICS)[number];

/** Every type of transaction is under exactly one topic. */
export const TYPES_BY_TOPIC: Record<MoneyTopic, Transaction['type'][]> = {
  paydays: ['payday'],
  bonuses: ['bonus', 'bonus_takeback'],
  moves: ['transfer'],
  giftCards: ['giftcard'],
  stock: ['stock_buy', 'stock_sell', 'dividend'],
  giving: ['donation'],
  card: ['card_spend'],
  refunds: ['refund'],
  cashOuts: ['cash_out'],
  topUps: ['fund', 'dispute'],
  withdrawals: ['withdrawal'],
};

export type Topic = 'everything' | 'chores' | 'money' | MoneyTopic;

export interface ActivityFilter {
  childId: string | null;
  topic: Topic;
  /** Both days are included. */
  firstDay?: Day;
  lastDay?: Day;
}

/** One for each collection, or null where the filter leaves that collection out. */
type FeedQueries = readonly [
  money: Query<ActivityEvent> | null,
  chores: Query<ActivityEvent> | null,
];

export function feedQueries(
  { childId, topic, firstDay, lastDay }: ActivityFilter,
  offsets: UtcOffsets,
  limit = PAGE_SIZE,
): FeedQueries {
  const startOf = (day: Day) => instantOf(offsets, day, '00:00');
  const scope = {
    childId,
    from: firstDay ? startOf(firstDay) : undefined,
    before: lastDay ? startOf(addDays(lastDay, 1)) : undefined,
    limit,
  };
  switch (topic) {
    case 'everything':
      return [moneyEvents(scope), choreEvents(scope)];
    case 'chores':
      return [null, choreEvents(scope)];
    case 'money':
      return [moneyEvents(scope), null];
    default:
      return [moneyEvents(scope, TYPES_BY_TOPIC[topic]), null];
  }
}
