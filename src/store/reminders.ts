import { remindersFor } from '../../domain/chores/reminders';
import type { UtcOffsets } from '../../domain/days';
import type { ChoreInstance } from '../../domain/records/chores';
import { wordNotice } from '../i18n/wordNotice';
import type { StartListening } from './effects';
import { harmlessly } from './notices';
import type { Thunk } from './types';

/** Hands the device a child's reminders, so that they fire offline and with the app closed. */
export const scheduleReminders =
  (userId: string, instances: ChoreInstance[], offsets: UtcOffsets): Thunk =>
  (_, __, { platform }) => {
    const { clock, notifier } = platform;
    const reminders = remindersFor(instances, offsets, clock.now()).map(
      ({ id, title, at }) => {
        const message = { kind: 'choreDue', userId, title } as const;
        return { id, at, message, ...wordNotice(message) };
      },
    );
    harmlessly(platform, () => notifier.setReminders(reminders));
  };

/** Siblings share tablets, so a child's reminders leave with them. */
export function clearRemindersOnLeaving(startListening: StartListening) {
  startListening({
    predicate: (_, { session }, { session: { current: left } }) =>
      left?.role === 'child' && left.userId !== session.current?.userId,
    effect: (_, { extra }) => extra.platform.notifier.setReminders([]),
  });
}
