// Only the server imports this file: on Hermes, @date-fns/tz needs Intl polyfills.
import { tzOffset } from '@date-fns/tz';
import { DAY, MINUTE, type Day } from './days';
import { timesOf } from './payday/times';

/** No zone changes its clocks twice within this. */
const SCAN_STEP = 7 * DAY;

/** The zone's offset at `start`, then each change up to `end`, to the minute. */
export function utcOffsetsOf(timezone: string, start: number, end: number) {
  const minutesAt = (instant: number) => tzOffset(timezone, new Date(instant));
  const first = start - (start % MINUTE);
  const offsets = [{ from: first, minutes: minutesAt(first) }];
  for (let step = first; step < end; step += SCAN_STEP) {
    let [before, after] = [step, step + SCAN_STEP];
    const minutes = minutesAt(after);
    if (minutes === minutesAt(before)) {
      continue;
    }
    while (after - before > MINUTE) {
      const middle =
        before + Math.floor((after - before) / MINUTE / 2) * MINUTE;
      [before, after] =
        minutesAt(middle) === minutes ? [before, middle] : [middle, after];
    }
    offsets.push({ from: after, minutes });
  }
  return offsets;
}

/** When a week's payday is texted, posted, and held if nobody has answered. */
export function paydayTimes(
  weekEnding: Day,
  timezone: string,
  textTime: string,
) {
  const friday = Date.parse(weekEnding);
  const utcOffsets = utcOffsetsOf(timezone, friday - 3 * DAY, friday + 3 * DAY);
  const { textAt, postAt, expiresAt } = timesOf(
    { utcOffsets, textTime },
    weekEnding,
  );
  return { textAt, postAt, expiresAt };
}
