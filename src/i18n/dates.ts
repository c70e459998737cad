import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { addDays, daysBetween, MINUTE, type Day } from '../../domain/days';

// No zone changed its clocks on this day, so every time of day exists on it.
const A_SUNDAY: Day = '2023-01-08';

const dayAs = (pattern: string) => (day: Day) => format(parseISO(day), pattern);

/** "Fri, Jan 15" */
export const formatDay = dayAs('EEE, MMM d');

/** "Jan 15" */
export const formatMonthDay = dayAs('MMM d');

/** "Jan 15, 2027" */
export const formatDayWithYear = dayAs('MMM d, yyyy');

/** "Jan 2027" */
export const formatShortMonth = dayAs('MMM yyyy');

/** "Today", "Yesterday", "Tomorrow", or else the day, with its year if that isn't this one. */
export function formatRelativeDay(day: Day, today: Day): string {
  const near = (['yesterday', 'today', 'tomorrow'] as const)[
    daysBetween(today, day) + 1
  ];
  if (near) {
    return t(`common.days.${near}`);
  }
  return day.slice(0, 4) === today.slice(0, 4)
    ? formatDay(day)
    : formatDayWithYear(day);
}

/** "Jan 9 – Jan 15" */
export const formatWeekRange = (weekEnding: Day): string =>
  `${formatMonthDay(addDays(weekEnding, -6))} – ${formatMonthDay(weekEnding)}`;

const WEEKDAY_PATTERNS = { long: 'EEEE', short: 'EEE', narrow: 'EEEEE' };

/** "Sunday", "Sun" or "S" for weekday 0. */
export const weekdayName = (
  weekday: number,
  width: keyof typeof WEEKDAY_PATTERNS = 'long',
): string => dayAs(WEEKDAY_PATTERNS[width])(addDays(A_SUNDAY, weekday));

/** A date that stands for `HH:MM` on the device's clock. */
export const atClockTime = (time: string) => parseISO(`${A_SUNDAY}T${time}`);

/** "8:00 AM" for `08:00`. */
export const formatClockTime = (time: string): string =>
  format(atClockTime(time), 'h:mm a');

/** "1 minute", "15 minutes" or "3 hours", never less than the real wait. */
export const formatWait = (minutes: number): string =>
  formatDistanceStrict(minutes * MINUTE, 0, { roundingMethod: 'ceil' });
