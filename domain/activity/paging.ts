import type { Query } from '../query';
import type { ChoreInstance } from '../records/chores';
import type { Transaction } from '../records/ledger';

export const PAGE_SIZE = 30;

export type ActivityEvent = Transaction | ChoreInstance;

export const timeOf = (event: ActivityEvent) => event.createdAt ?? 0;

/** The order of the feed's queries. The id settles a tie, so a page can end inside one. */
const newestFirst = (a: ActivityEvent, b: ActivityEvent) =>
  timeOf(b) - timeOf(a) || Number(a.id < b.id) - Number(a.id > b.id);

/** What has been read of one collection: its newest rows, with none missing between them. */
export interface Run {
  rows: readonly ActivityEvent[];
  /** There are no older rows. */
  complete: boolean;
}

export const EMPTY_RUN: Run = { rows: [], complete: true };

/**
 * Puts the listener's latest page on top. The rows that it pushed down are kept only if the two
 * overlap, since more than a page of news could hide unread rows between them.
 */
export function withFirstPage(
  run: Run,
  page: readonly ActivityEvent[],
  limit: number,
): Run {
  const [newestKnown] = run.rows;
  const edge = page[limit - 1];
  if (!edge || !newestKnown || newestFirst(edge, newestKnown) < 0) {
    return { rows: page, complete: !edge };
  }
  const older = run.rows.filter(row => newestFirst(edge, row) < 0);
  return { rows: [...page, ...older], complete: run.complete };
}

export const pageAfter = (
  query: Query<ActivityEvent>,
  last: ActivityEvent,
): Query<ActivityEvent> => ({ ...query, startAfter: [timeOf(last), last.id] });

/** A page that no longer follows the run's last row came too late, and is dropped. */
export const withNextPage = (
  run: Run,
  last: ActivityEvent,
  page: readonly ActivityEvent[],
  limit: number,
): Run =>
  run.rows.at(-1)?.id === last.id
    ? { rows: [...run.rows, ...page], complete: page.length < limit }
    : run;

/**
 * The newest `count` rows of all the runs. It stops early at the last row of a run that has older
 * ones, which could belong next: that run is `short`, and its next page lets the feed go on.
 */
export function interleave(runs: readonly Run[], count: number) {
  const all = runs.flatMap(run => run.rows).sort(newestFirst);
  const reachOf = ({ rows, complete }: Run) =>
    complete ? Infinity : all.findIndex(row => row === rows.at(-1)) + 1;
  const rows = all.slice(0, Math.min(count, ...runs.map(reachOf)));
  return {
    rows,
    short: runs.filter(run => reachOf(run) < count),
    hasOlder: rows.length < all.length || runs.some(run => !run.complete),
  };
}
