import type { Collection, Stored } from './collections';

type Field<T> = keyof T & string;
type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

export type Filter<F = string> = readonly [F, Operator, unknown];

interface Selection<F = string> {
  where?: readonly Filter<F>[];
  /** `__name__` is the document's id. */
  orderBy?: readonly (readonly [F | '__name__', 'asc' | 'desc'])[];
  /** Values of the `orderBy` fields. */
  startAfter?: readonly unknown[];
  limit: number;
}

/** A query as plain data, so that the app, the server and the index check all read the same one. */
export interface Query<T extends Stored = Stored> extends Selection {
  collection: Collection<T>;
}

/** Call it only in `domain/queries/`, where the index check finds every query. */
export const select = <T extends Stored>(
  collection: Collection<T>,
  selection: Selection<Field<T>>,
): Query<T> => ({ collection, ...selection });

export interface Ref<T extends Stored = Stored> {
  collection: Collection<T>;
  id: string;
}

export const ref = <T extends Stored>(
  collection: Collection<T>,
  id: string,
): Ref<T> => ({ collection, id });
