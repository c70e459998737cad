import { readdirSync } from 'node:fs';
import path from 'node:path';
import { collectionsWith } from '../../domain/allCollections';
import type { Query } from '../../domain/query';
import { Instances } from '../../domain/records/chores';
import { Transactions } from '../../domain/records/ledger';
import { Outbox, Schedules } from '../../domain/records/system';
import { compositeIndex } from './compositeIndex';

const QUERIES = path.join(__dirname, '../../domain/queries');

/** Reads as an id, a day or a limit alike. */
const ANY = '2027-01-15';

const FEEDS = [null, ANY].map(childId => ({ childId, before: 1, limit: 1 }));

/** Queries whose shape depends on their arguments, with arguments for every shape. */
const ARGUMENTS: Record<string, unknown[][]> = {
  recordsAfter: [[Transactions, ANY]],
  childRecordsAfter: collectionsWith('childId').map(one => [one, ANY, ANY]),
  historyAfter: [[Transactions], [Instances]],
  dueIn: [Schedules, Outbox].map(queue => [queue, ANY, ANY]),
  moneyEvents: FEEDS.flatMap(feed => [[feed], [feed, [ANY]]]),
  choreEvents: FEEDS.map(feed => [feed]),
};

/** Every query of the app and the server. ESLint keeps them all in `domain/queries/`. */
export const everyQuery = () =>
  readdirSync(QUERIES)
    .flatMap(file => Object.entries(require(path.join(QUERIES, file))))
    .flatMap(([name, build]) =>
      typeof build === 'function'
        ? (ARGUMENTS[name] ?? [[ANY, ANY, ANY, ANY]]).map(args => ({
            name,
            query: build(...args) as Query,
          }))
        : [],
    );

/** The fields whose own index no query uses. */
export function unqueriedFields({ name, schema }: typeof Instances) {
  const used = everyQuery()
    .map(({ query }) => query)
    .filter(query => query.collection.name === name && !compositeIndex(query))
    .flatMap(({ where = [], orderBy = [] }) => [...where, ...orderBy])
    .map(([field]) => field);
  return Object.keys(schema.shape).filter(field => !used.includes(field));
}
