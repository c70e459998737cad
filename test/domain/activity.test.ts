import { orderBy } from 'es-toolkit';
import fc from 'fast-check';
import { TYPES_BY_TOPIC } from '../../domain/activity/filter';
import {
  EMPTY_RUN,
  interleave,
  withFirstPage,
  withNextPage,
} from '../../domain/activity/paging';
import { TRANSACTION_TYPES } from '../../domain/records/ledger';

const PAGE = 4;

const newestFirst = rows =>
  orderBy(rows, ['createdAt', 'id'], ['desc', 'desc']);

/** New rows, each for one of the two collections, that share a timestamp. */
const burst = fc.array(fc.constantFrom(0, 1), { maxLength: 3 * PAGE });

test('the feed skips and repeats nothing, however paging and new rows are mixed', () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof(burst, fc.constant('older')), {
        maxLength: 30,
        size: 'max',
      }),
      steps => {
        const stored = [[], []];
        let runs = [EMPTY_RUN, EMPTY_RUN];
        let count = PAGE;

        const extend = (run, side) => {
          const last = run.rows.at(-1);
          const next = stored[side].indexOf(last) + 1;
          return withNextPage(
            run,
            last,
            stored[side].slice(next, next + PAGE),
            PAGE,
          );
        };

        steps.forEach((step, createdAt) => {
          if (step === 'older') {
            count += PAGE;
          } else {
            step.forEach((side, index) => {
              stored[side] = newestFirst([
                ...stored[side],
                { id: `${index}-${createdAt}`, createdAt },
              ]);
            });
            runs = runs.map((run, side) =>
              withFirstPage(run, stored[side].slice(0, PAGE), PAGE),
            );
          }
          const all = newestFirst(stored.flat());

          let feed = interleave(runs, count);
          while (feed.short.length > 0) {
            expect(feed.rows).toEqual(all.slice(0, feed.rows.length));
            runs = runs.map((run, side) =>
              feed.short.includes(run) ? extend(run, side) : run,
            );
            feed = interleave(runs, count);
          }
          expect(feed.rows).toEqual(all.slice(0, count));
          expect(feed.hasOlder || all.length <= count).toBe(true);
        });
      },
    ),
  );
});

test('an older page that arrives after the run has moved on is dropped', () => {
  const [newest, middle, oldest] = [3, 2, 1].map(createdAt => ({
    id: `at${createdAt}`,
    createdAt,
  }));
  const run = { rows: [newest], complete: false };

  expect(withNextPage(run, middle, [oldest], 1)).toBe(run);
});

test('every type of transaction is under exactly one filter', () => {
  expect(Object.values(TYPES_BY_TOPIC).flat().sort()).toEqual(
    [...TRANSACTION_TYPES].sort(),
  );
});
