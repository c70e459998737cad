import {
  addDays,
  DAY,
  instantOf,
  localDay,
  MINUTE,
  type UtcOffsets,
} from '../days';

const UTC = [{ from: 0, minutes: 0 }];

/**
 * The family's clocks after a move to the zone `next`. They switch at the first moment when both
 * zones show the same date, so no day is cut short, skipped or lived twice. The past stays as it was.
 */
export function moveClocks(
  current: UtcOffsets,
  next: UtcOffsets,
  now: number,
): UtcOffsets[number][] {
  const past = current.filter(({ from }, index) => index === 0 || from <= now);
  const today = localDay(past, now);
  const midnight = (offsets: UtcOffsets, daysOn: number) =>
    instantOf(offsets, addDays(today, daysOn), '00:00');

  // Zones a whole day apart never share a date, so the clocks stop over in between.
  if (Math.abs(midnight(next, 1) - midnight(past, 1)) >= DAY) {
    const halfway = moveClocks(past, UTC, now);
    return moveClocks(halfway, next, halfway.at(-1)?.from ?? now);
  }
  const switchAt =
    localDay(next, now) > today
      ? midnight(past, 1)
      : Math.max(midnight(next, 0), now - (now % MINUTE));
  const coming = next
    .filter((_, index) => (next[index + 1]?.from ?? Infinity) > switchAt)
    .map(({ from, minutes }) => ({ from: Math.max(from, switchAt), minutes }));
  return [...past, ...coming];
}
