import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { ALL_COLLECTIONS } from '../../domain/allCollections';
import type { Stored } from '../../domain/collections';
import { instantField } from '../../domain/fields';
import type { Source } from '../api/api';

/** Results that no screen is watching are kept, up to this many, for the next visit. */
const MAX_ENTRIES = 60;

/** A damaged time beyond this could not be shown as a date. */
const LAST_INSTANT = Date.UTC(9999, 0);

export const keyOf = ({ collection, ...selection }: Source) =>
  `${collection.name} ${JSON.stringify(selection)}`;

const collectionOf = (key: string) => key.slice(0, key.indexOf(' '));

type Fields = Record<string, unknown>;

/** What a call is about to do to a record. It shows for as long as the record is as it was. */
export interface Expectation {
  collection: string;
  id: string;
  from: Fields;
  to: Fields;
}

interface LiveState {
  /** The last rows that the server gave for each source, least recently updated first. */
  entries: Record<string, Stored[]>;
  failed: Record<string, boolean>;
  /** When the server was last known to agree with each entry. */
  asOf: Record<string, number>;
  /** The entries that screens are showing. */
  watched: string[];
  expectations: (Expectation & { callId: string })[];
}

const initialState: LiveState = {
  entries: {},
  failed: {},
  asOf: {},
  watched: [],
  expectations: [],
};

/** Zod would compile a parser for each schema, which takes longer than a launch's one use of it. */
export const READ_ONCE = { jitless: true };

function soundEntries(entries: Record<string, unknown>) {
  const checked = Object.entries(entries).flatMap(([key, saved]) => {
    const rows = ALL_COLLECTIONS.find(({ name }) => name === collectionOf(key))
      ?.schema.array()
      .safeParse(saved, READ_ONCE).data;
    return rows ? [[key, rows] as const] : [];
  });
  return Object.fromEntries(checked);
}

/** The offline cache. A damaged entry is dropped and the others are kept. */
export const liveSchema = z
  .object({
    entries: z.record(z.string(), z.unknown()).transform(soundEntries),
    asOf: z.record(z.string(), instantField.max(LAST_INSTANT)),
  })
  .transform((saved): LiveState => ({ ...initialState, ...saved }));

export const appliesTo = ({ id, from }: Expectation, row: Stored) =>
  row.id === id &&
  Object.entries(from).every(([name, was]) => Reflect.get(row, name) === was);

/** Unchanged rows keep their identity, so that what shows them does not render again. */
function reuse(before: Stored[] | undefined, rows: Stored[]) {
  const known = new Map(before?.map(row => [JSON.stringify(row), row]));
  const after = rows.map(row => known.get(JSON.stringify(row)) ?? row);
  return before?.length === after.length &&
    after.every((row, index) => row === before[index])
    ? before
    : after;
}

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    rowsArrived(
      state,
      action: PayloadAction<{ key: string; rows: Stored[]; at: number }>,
    ) {
      const { key, rows, at } = action.payload;
      const before = original(state.entries)?.[key];
      const overtaken = (expectation: Expectation) =>
        expectation.collection === collectionOf(key) &&
        before?.some(row => appliesTo(expectation, row)) &&
        !rows.some(row => appliesTo(expectation, row));
      if (state.expectations.some(overtaken)) {
        state.expectations = state.expectations.filter(one => !overtaken(one));
      }
      delete state.entries[key];
      delete state.failed[key];
      state.entries[key] = reuse(before, rows);
      state.asOf[key] = at;
    },
    listenerFailed(state, { payload: key }: PayloadAction<string>) {
      state.failed[key] = true;
    },
    watchedChanged(state, { payload: watched }: PayloadAction<string[]>) {
      state.watched = watched;
      const idle = Object.keys(state.entries).filter(
        key => !watched.includes(key),
      );
      for (const key of idle.slice(0, -MAX_ENTRIES)) {
        delete state.entries[key];
        delete state.asOf[key];
      }
    },
    stillCurrent(state, { payload: at }: PayloadAction<number>) {
      for (const key of state.watched.filter(one => one in state.entries)) {
        state.asOf[key] = at;
      }
    },
    expected(
      state,
      action: PayloadAction<{ callId: string; expectations: Expectation[] }>,
    ) {
      const { callId, expectations } = action.payload;
      state.expectations.push(...expectations.map(one => ({ ...one, callId })));
    },
    unexpected(state, { payload: callId }: PayloadAction<string>) {
      if (state.expectations.some(one => one.callId === callId)) {
        state.expectations = state.expectations.filter(
          one => one.callId !== callId,
        );
      }
    },
  },
  selectors: {
    /** The time of the oldest thing that screens are showing, or null if they show nothing yet. */
    selectAsOf({ watched, asOf }) {
      const times = watched.flatMap(key => asOf[key] ?? []);
      return times.length > 0 ? Math.min(...times) : null;
    },
  },
});

export const {
  rowsArrived,
  listenerFailed,
  watchedChanged,
  stillCurrent,
  expected,
  unexpected,
} = liveSlice.actions;
export const { selectAsOf } = liveSlice.selectors;
