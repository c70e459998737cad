import { useEffect, useEffectEvent, useMemo, useReducer } from 'react';
import { shallowEqual } from 'react-redux';
import type { Collection, Stored } from '../../domain/collections';
import { ref } from '../../domain/query';
import type { Source } from '../api/api';
import { appliesTo, keyOf, type Expectation } from '../store/live';
import { watch } from '../store/watch';
import { useSession } from './useSession';
import { useAppDispatch, useAppSelector } from './useStore';

/** `pending` marks a row that shows a change which the server has yet to confirm. */
export type Shown<T> = T & { pending?: true };

export interface Live<Data> {
  /** Undefined until the cache or the server has it. */
  data: Data | undefined;
  failed: boolean;
  retry(): void;
}

const asExpected = <T extends Stored>(stored: T, expectations: Expectation[]) =>
  expectations.reduce<Shown<T>>(
    (row, expectation) =>
      appliesTo(expectation, row)
        ? { ...row, ...expectation.to, pending: true }
        : row,
    stored,
  );

/** A collection's rows, with the changes that calls under way are expected to make. */
export function useExpected<T extends Stored>(
  collection: Collection<T> | undefined,
  rows: T[] | undefined,
): Shown<T>[] | undefined {
  const expectations = useAppSelector(
    state =>
      state.live.expectations.filter(
        one => one.collection === collection?.name,
      ),
    shallowEqual,
  );
  return useMemo(
    () => rows?.map(row => asExpected(row, expectations)),
    [rows, expectations],
  );
}

function useWatching(sources: Source[]) {
  const dispatch = useAppDispatch();
  const { familyId } = useSession();
  const [attempt, retry] = useReducer(count => count + 1, 0);
  const keys = sources.map(keyOf);
  const allKeys = keys.join();

  const start = useEffectEvent(() => {
    const stops = sources.map(source => dispatch(watch(familyId, source)));
    return () => stops.forEach(stop => stop());
  });
  useEffect(() => start(), [allKeys, attempt]);

  const lists = useAppSelector(
    state => keys.map(key => state.live.entries[key]),
    shallowEqual,
  );
  const failed = useAppSelector(state =>
    keys.some(key => key in state.live.failed),
  );
  return { lists, failed, retry };
}

/** Rows that follow the server while the component is mounted, starting from the offline cache. */
export function useLive<T extends Stored>(
  source: Source<T> | null,
): Live<Shown<T>[]> {
  const { lists, ...status } = useWatching(source ? [source] : []);
  const data = useExpected(source?.collection, lists[0] as T[] | undefined);
  return { data, ...status };
}

/** The confirmed rows of any number of sources, once all of them are known. */
export function useLiveEach(sources: Source[]): Live<Stored[][]> {
  const { lists, ...status } = useWatching(sources);
  const known = lists.filter(rows => rows !== undefined);
  return { data: known.length === lists.length ? known : undefined, ...status };
}

/** One record, or null if there is none. The rules refuse a child a record that does not exist. */
export function useRecord<T extends Stored>(
  collection: Collection<T>,
  id: string | undefined,
): Live<Shown<T> | null> {
  const live = useLive(id === undefined ? null : ref(collection, id));
  return { ...live, data: live.data && (live.data[0] ?? null) };
}
