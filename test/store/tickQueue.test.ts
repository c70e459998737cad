import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { MAX_QUEUED_TICKS } from '../../domain/chores/limits';
import { connectionChanged } from '../../src/store/connection';
import { saveChanges } from '../../src/store/effects';
import { rootReducer } from '../../src/store/rootReducer';
import { personalKey, readPersonal } from '../../src/store/saved';
import { signedIn } from '../../src/store/session';
import { queueTick, replayTicks } from '../../src/store/tickQueue';
import { withTicks } from '../../src/store/withTicks';
import { anInstance } from '../support/instances';

const TODAY = '2027-01-11';
const KEY = personalKey('maya', 'ticks');
const [bed, cat] = ['bed', 'cat'].map(choreId => anInstance({ choreId }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** The store of an app that has just started offline as Maya, on a device that holds `disk`. */
async function launch(disk = new Map()) {
  const storage = {
    getItem: async key => disk.get(key) ?? null,
    setItem: jest.fn(async (key, value) => disk.set(key, value)),
  };
  const call = jest.fn(async () => ({ ok: true }));
  const platform = { storage, clock: { now: Date.now } };
  const extra = { platform, api: async () => ({ call }) };
  const effects = createListenerMiddleware({ extra });
  saveChanges(effects.startListening);
  replayTicks(effects.startListening);
  const { dispatch, getState } = configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      defaults({ thunk: { extraArgument: extra } }).prepend(effects.middleware),
  });
  const app = {
    disk,
    storage,
    call,
    queue: (...entry) => dispatch(queueTick(...entry)),
    rows: (stored = [bed, cat], today = TODAY) =>
      withTicks(stored, getState().ticks, today),
    sent: () =>
      call.mock.calls.map(
        ([name, { instanceId, revision }]) =>
          `${name} ${instanceId.slice(0, 3)} ${revision}`,
      ),
    async switchTo(userId) {
      const saved = await readPersonal(platform, userId);
      dispatch(signedIn({ session: { userId, role: 'child' }, saved }));
      await jest.advanceTimersByTimeAsync(0);
    },
    async connect() {
      dispatch(connectionChanged({ network: true }));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
  dispatch(connectionChanged({ network: false }));
  await app.switchTo('maya');
  return app;
}

test('five fast taps send one tick', async () => {
  const app = await launch();
  await app.connect();
  await Promise.all([1, 2, 3, 4, 5].map(() => app.queue('tickChore', cat)));
  await jest.advanceTimersByTimeAsync(0);
  expect(app.sent()).toEqual(['tickChore cat 0']);
});

test('ticks, undos and notes survive a restart, and replay in order, once', async () => {
  const first = await launch();
  const tappedAt = Date.now();
  await first.queue('tickChore', cat);
  await first.queue('tickChore', bed);
  await first.queue('undoTick', first.rows()[1]);
  await first.queue('noteChore', first.rows()[0], 'Pillows too');
  await jest.advanceTimersByTimeAsync(60_000);

  const second = await launch(first.disk);
  expect(second.rows()).toMatchObject([
    { status: 'submitted', note: 'Pillows too', unsent: true },
    { status: 'open' },
  ]);
  await second.connect();
  expect(second.sent()).toEqual([
    'tickChore cat 0',
    'tickChore bed 0',
    'undoTick cat 1',
    'noteChore bed 1',
  ]);
  expect(second.call.mock.calls[0][1].tickedAt).toBe(tappedAt);

  const third = await launch(first.disk);
  await third.connect();
  expect(third.sent()).toEqual([]);
});

test("a child's ticks wait while a sibling uses the device", async () => {
  const app = await launch();
  await app.queue('tickChore', cat);
  await app.switchTo('ben');
  await app.connect();
  expect([app.sent(), app.rows([])]).toEqual([[], []]);
  await app.switchTo('maya');
  expect(app.sent()).toEqual(['tickChore cat 0']);
});

test('a tick that cannot be stored is not shown', async () => {
  const app = await launch();
  app.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  expect(await app.queue('tickChore', cat)).toEqual({ code: 'tickNotStored' });
  expect(app.rows()).toEqual([bed, cat]);
});

async function tickBothWithFirstAnswer(answer) {
  const app = await launch();
  app.call.mockResolvedValueOnce({ ok: false, ...answer });
  await app.queue('tickChore', bed);
  await app.queue('tickChore', cat);
  await app.connect();
  return app;
}

test('a refused tick says so on its row, and blocks no other', async () => {
  const cause = { code: 'choreChanged' };
  const app = await tickBothWithFirstAnswer({ refused: true, cause });
  expect(app.rows()).toMatchObject([
    { status: 'open', refusal: cause },
    { status: 'submitted', unsent: false },
  ]);
  await app.queue('tickChore', bed);
  expect(app.rows()[0].refusal).toBeUndefined();
});

test('a server fault is tried again, and blocks no other', async () => {
  const app = await tickBothWithFirstAnswer({
    refused: false,
    cause: { code: 'serverFault' },
  });
  expect(app.sent()).toEqual(['tickChore bed 0', 'tickChore cat 0']);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.sent().slice(2)).toEqual(['tickChore bed 0']);
});

test('a damaged entry is dropped, and a full queue refuses', async () => {
  const { disk, queue } = await launch();
  await queue('tickChore', cat);
  await jest.advanceTimersByTimeAsync(0);
  const saved = JSON.parse(disk.get(KEY));
  const data = [{ id: 7 }, ...Array(MAX_QUEUED_TICKS).fill(saved.data[0])];
  disk.set(KEY, JSON.stringify({ ...saved, data }));
  const app = await launch(disk);
  expect(await app.queue('tickChore', bed)).toEqual({ code: 'tickQueueFull' });
  expect(app.rows()).toMatchObject([
    { status: 'open' },
    { status: 'submitted' },
  ]);
});

test("a queued tick outlasts its day and its chore, and gives way to a parent's decision", async () => {
  const app = await launch();
  await app.queue('tickChore', cat);
  expect(app.rows([bed], '2027-01-12')).toMatchObject([
    { status: 'missed' },
    { status: 'submitted' },
  ]);
  const rejected = { ...cat, status: 'rejected', revision: 2 };
  expect(app.rows([rejected])).toEqual([rejected]);
});
