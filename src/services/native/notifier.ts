import type { Event, Notification } from '@notifee/react-native';
import { escape, sortBy } from 'es-toolkit';
import { t } from 'i18next';
import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';
import type { PushMessage } from '../../../domain/notices';
import type { LocalNotice, Notifier, Storage } from '../platform';

type Notifee = typeof import('@notifee/react-native');

const CHANNEL = 'family';
const ASKED_KEY = 'notificationsAsked';
/** Android keeps 50 scheduled notifications for an app, and iOS 64. */
const MAX_REMINDERS = 50;

async function compose(
  { default: notifee, AndroidImportance }: Notifee,
  { id, title, body, message }: LocalNotice,
): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: CHANNEL,
    name: t('common.noticeChannel'),
    importance: AndroidImportance.HIGH,
  });
  // Android reads a notification as HTML, and these quote what people typed.
  const asText = Platform.OS === 'android' ? escape : String;
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: { message: JSON.stringify(message) },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  };
}

/** Notices through Notifee. Whatever fails, even loading it, is reported and goes no further. */
export function createNotifier(
  storage: Storage,
  report: (error: unknown) => void,
): Notifier {
  const handlers = new Set<(message: PushMessage) => void>();
  const inTurn = pLimit(1);
  /** The tap that launched the app arrives before any screen listens. */
  let tapped: PushMessage | undefined;

  async function attempt<Result>(work: (library: Notifee) => Promise<Result>) {
    try {
      return await work(require('@notifee/react-native'));
    } catch (error) {
      report(error);
    }
  }

  function handOver() {
    const message = tapped;
    if (message && handlers.size > 0) {
      tapped = undefined;
      handlers.forEach(handler => handler(message));
    }
  }

  function open(notification: Notification | undefined) {
    if (typeof notification?.data?.message === 'string') {
      tapped = JSON.parse(notification.data.message);
      handOver();
    }
  }

  attempt(async ({ default: notifee, EventType }) => {
    const onEvent = async ({ type, detail }: Event) =>
      open(type === EventType.PRESS ? detail.notification : undefined);
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    // iOS sends the launching tap as an event. Android has to be asked.
    if (Platform.OS === 'android') {
      open((await notifee.getInitialNotification())?.notification);
    }
  });

  async function isAllowed({ default: notifee, AuthorizationStatus }: Notifee) {
    // Android would show its question a second time.
    const asked = await storage.getItem(ASKED_KEY);
    await storage.setItem(ASKED_KEY, 'yes');
    const { authorizationStatus } = await (asked
      ? notifee.getNotificationSettings()
      : notifee.requestPermission());
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  }

  return {
    requestPermission: async () =>
      (await inTurn(attempt<boolean>, isAllowed)) ?? false,
    openSettings: () => Linking.openSettings().catch(report),
    show: notice =>
      attempt(async library => {
        await library.default.displayNotification(
          await compose(library, notice),
        );
      }),
    setReminders: reminders =>
      inTurn(attempt<void>, async library => {
        const { default: notifee, TriggerType } = library;
        await notifee.cancelTriggerNotifications();
        const ahead = reminders.filter(({ at }) => at > Date.now());
        for (const reminder of sortBy(ahead, ['at']).slice(0, MAX_REMINDERS)) {
          await notifee.createTriggerNotification(
            await compose(library, reminder),
            { type: TriggerType.TIMESTAMP, timestamp: reminder.at },
          );
        }
      }),
    onOpen(handler) {
      handlers.add(handler);
      handOver();
      return () => handlers.delete(handler);
    },
  };
}
