import { createStore } from '../../src/store/createStore';
import { scheduleReminders } from '../../src/store/reminders';
import { signedIn, signedOut } from '../../src/store/session';
import { anInstance } from '../support/instances';

test("a child's reminders leave the device when they do", () => {
  const setReminders = jest.fn(async () => {});
  const { dispatch } = createStore({
    clock: { now: () => 0 },
    notifier: { setReminders },
  });
  dispatch(signedIn({ session: { userId: 'maya', role: 'child' }, saved: {} }));
  const timed = anInstance({ title: 'Dishes', dueTime: '18:00' });
  dispatch(scheduleReminders('maya', [timed], [{ from: 0, minutes: 0 }]));
  expect(setReminders.mock.lastCall[0]).toMatchObject([
    { body: 'Dishes is due soon.', message: { userId: 'maya' } },
  ]);
  dispatch(signedOut({ revoked: false }));
  expect(setReminders).toHaveBeenLastCalledWith([]);
});
