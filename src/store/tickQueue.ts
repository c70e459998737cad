import { MAX_QUEUED_TICKS } from '../../domain/chores/limits';
import { asSeen } from '../../domain/chores/states';
import { newId } from '../../domain/ids';
import { Instances, type ChoreInstance } from '../../domain/records/chores';
import type { Cause } from '../../domain/refusal';
import type { StartListening } from './effects';
import { personalKey, writeSaved } from './saved';
import { RETRY_MS, send } from './send';
import {
  isUnsent,
  tickAnswered,
  tickQueued,
  withEntry,
  type TickEntry,
} from './ticks';
import type { RootState, Thunk } from './types';

const MAX_RETRY_GAP_MS = 60_000;

/** These say that somebody else is signed in by now, and nothing about the tick. */
const WRONG_PERSON = ['signedOut', 'notAllowed'];

const isRepeatOf = (last: TickEntry | undefined, entry: TickEntry) =>
  last?.refusal === null &&
  last.call === entry.call &&
  last.note === entry.note &&
  last.instance.revision === entry.instance.revision;

const store =
  (entry: TickEntry): Thunk<Promise<Cause | undefined>> =>
  async (dispatch, getState, { platform }) => {
    const { id, childId } = entry.instance;
    const isTheirs = () => getState().session.current?.userId === childId;
    const { ticks } = getState();
    const last = ticks.filter(({ instance }) => instance.id === id).pop();
    if (!isTheirs() || isRepeatOf(last, entry)) {
      return;
    }
    if (ticks.filter(isUnsent).length >= MAX_QUEUED_TICKS) {
      return { code: 'tickQueueFull' };
    }
    try {
      const key = personalKey(childId, 'ticks');
      await writeSaved(platform, key, withEntry(ticks, entry));
    } catch {
      return { code: 'tickNotStored' };
    }
    if (isTheirs()) {
      dispatch(tickQueued(entry));
    }
  };

// Taps are stored one at a time, or the second would overwrite the first.
let storing: Promise<Cause | undefined> = Promise.resolve(undefined);

/** Stores a child's change on the device, and only then shows it. Gives the cause if it cannot. */
export const queueTick =
  (
    call: TickEntry['call'],
    instance: ChoreInstance,
    note = '',
  ): Thunk<Promise<Cause | undefined>> =>
  (dispatch, _, { platform }) => {
    const entry: TickEntry = {
      id: newId(),
      call,
      instance: Instances.schema.parse(instance),
      note,
      madeAt: platform.clock.now(),
      answeredAt: null,
      refusal: null,
    };
    storing = storing.then(() => dispatch(store(entry)));
    return storing;
  };

function sendEntry({ call, instance, note, madeAt }: TickEntry) {
  const target = { childId: instance.childId, ...asSeen(instance) };
  const inputs = {
    tickChore: { ...target, note, tickedAt: madeAt },
    noteChore: { ...target, note },
    undoTick: target,
  };
  return send(call, inputs[call]);
}

const canSend = ({ connection, ticks }: RootState) =>
  connection.network && connection.answering && ticks.some(isUnsent);

/**
 * Tries each unsent entry once, in order, and says whether any met a fault. A fault holds back
 * the later entries of that chore alone.
 */
const sendUnsent =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { platform }) => {
    const sender = getState().session.current;
    const stuck = new Set<string>();
    const next = (state = getState()) =>
      state.session.current === sender && canSend(state)
        ? state.ticks.find(one => isUnsent(one) && !stuck.has(one.instance.id))
        : undefined;

    for (let entry = next(); entry; entry = next()) {
      const outcome = await dispatch(sendEntry(entry));
      const answer = { id: entry.id, at: platform.clock.now() };
      if (outcome.ok) {
        dispatch(tickAnswered(answer));
      } else if (
        outcome.refused &&
        !WRONG_PERSON.includes(outcome.cause.code)
      ) {
        dispatch(tickAnswered({ ...answer, cause: outcome.cause }));
      } else {
        stuck.add(entry.instance.id);
      }
    }
    return stuck.size > 0;
  };

/** Sends the queue whenever it holds something and the server can be reached. */
export function replayTicks(startListening: StartListening) {
  startListening({
    predicate: (_, state) => canSend(state),
    async effect(_, { dispatch, getState, condition, subscribe, unsubscribe }) {
      unsubscribe();
      try {
        for (let gap = RETRY_MS; canSend(getState()); ) {
          if ((await dispatch(sendUnsent())) && canSend(getState())) {
            await condition(
              (__, state, before) => state.ticks !== before.ticks,
              gap,
            );
            gap = Math.min(gap * 2, MAX_RETRY_GAP_MS);
          }
        }
      } finally {
        subscribe();
      }
    },
  });
}
