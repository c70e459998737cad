import './nativeModules';
import '../../../src/i18n';
import { beforeEach, expect, jest, test } from '@jest/globals';
import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import storage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';
import { Platform } from 'react-native';
import { createNotifier } from '../../../src/services/native/notifier';

const message = { kind: 'choreSubmitted', userId: 'dana' };
const notice = { id: 'one', title: 'Mia', body: 'Feed <b>Rex</b>', message };
const report = jest.fn();
let notifier;

beforeEach(async () => {
  jest.clearAllMocks();
  await storage.clear();
  notifier = createNotifier(storage, report);
});

test('a notice shows what was typed as text, on a named channel', async () => {
  await notifier.show(notice);
  expect(notifee.createChannel.mock.calls[0][0].name).toBe('Chores and money');
  expect(notifee.displayNotification.mock.calls[0][0].body).toBe(
    Platform.OS === 'android' ? 'Feed &lt;b&gt;Rex&lt;/b&gt;' : notice.body,
  );
});

test('a tap that comes before any screen listens is handed over once', async () => {
  await notifier.show(notice);
  const [notification] = notifee.displayNotification.mock.calls[0];
  const [onEvent] = notifee.onForegroundEvent.mock.calls[0];
  await onEvent({ type: EventType.PRESS, detail: { notification } });

  const opened = jest.fn();
  notifier.onOpen(opened)();
  notifier.onOpen(opened);
  expect(opened.mock.calls).toEqual([[message]]);
});

test('permission is asked for once, and a later change in Settings is seen', async () => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  expect(await notifier.requestPermission()).toBe(false);
  expect(await notifier.requestPermission()).toBe(true);
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test('the 50 soonest reminders are scheduled, and none that has passed', async () => {
  const now = Date.now();
  const inHours = hours => now + hours * 3_600_000;
  await notifier.setReminders(
    range(60, -2, -1).map(hours => ({ ...notice, at: inHours(hours) })),
  );
  expect(
    notifee.createTriggerNotification.mock.calls.map(([, on]) => on.timestamp),
  ).toEqual(range(1, 51).map(inHours));
});

test('a failure in Notifee is reported, and goes no further', async () => {
  const fault = new Error('No channel');
  notifee.displayNotification.mockRejectedValueOnce(fault);
  await notifier.show(notice);
  expect(report.mock.calls).toEqual([[fault]]);
});
