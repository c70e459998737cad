import { instantOf, MINUTE, type UtcOffsets } from '../days';
import type { ChoreInstance } from '../records/chores';
import { REMINDER_MINUTES } from './limits';

/** When to remind a child of each chore that is still to do by a set time. */
export const remindersFor = (
  instances: readonly ChoreInstance[],
  offsets: UtcOffsets,
  now: number,
) =>
  instances
    .flatMap(({ id, title, status, offered, dueDate, dueTime }) => {
      if (status !== 'open' || offered || !dueTime) {
        return [];
      }
      const dueAt = instantOf(offsets, dueDate, dueTime);
      return { id, title, at: dueAt - REMINDER_MINUTES * MINUTE };
    })
    .filter(({ at }) => at > now);
