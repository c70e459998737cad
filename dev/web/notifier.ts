import { mapValues, remove } from 'es-toolkit';
import type { PushMessage } from '../../domain/notices';
import type { LocalNotice, Notifier } from '../../src/services/platform';
import { clock } from './clock';
import { takeParam } from './page';
import { storage } from './storage';
import { showToast } from './toast';

const PERMISSION_KEY = 'dev/notifications';

const answer = takeParam('notifications');
if (answer) {
  storage.setItem(PERMISSION_KEY, answer);
}

const openHandlers = new Set<(message: PushMessage) => void>();
let reminders: Parameters<Notifier['setReminders']>[0] = [];

const isAllowed = async () =>
  (await storage.getItem(PERMISSION_KEY)) !== 'denied';

async function show({ title, body, message }: LocalNotice) {
  if (await isAllowed()) {
    showToast(title, body, () => openHandlers.forEach(open => open(message)));
  }
}

clock.watch(() =>
  remove(reminders, ({ at }) => at <= clock.now()).forEach(show),
);

const working: Notifier = {
  requestPermission: isAllowed,
  async openSettings() {
    await storage.removeItem(PERMISSION_KEY);
    // As on a phone, the app learns of the change when it comes back to the front.
    document.dispatchEvent(new Event('visibilitychange'));
  },
  show,
  async setReminders(next) {
    reminders = [...next];
  },
  onOpen(handler) {
    openHandlers.add(handler);
    return () => openHandlers.delete(handler);
  },
};

const broken = mapValues(working, () => () => {
  throw new Error('The notifier is broken');
});

/** Notices are allowed, unless the page was opened with `?notifications=denied` or `=broken`. */
export const notifier: Notifier = answer === 'broken' ? broken : working;
