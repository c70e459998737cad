/** A calendar day in the family's time zone, as `YYYY-MM-DD`. Days sort as text. */
export type Day = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const FRIDAY = 5;

// Days are counted on UTC's calendar, where each is 24 hours long whatever the device's zone.
const toInstant = (day: Day) => Date.parse(`${day}T00:00:00Z`);
const toDay = (instant: number): Day =>
  new Date(instant).toISOString().slice(0, 10);

export const addDays = (day: Day, count: number): Day =>
  toDay(toInstant(day) + count * DAY);

export const daysBetween = (from: Day, to: Day): number =>
  (toInstant(to) - toInstant(from)) / DAY;

/** Both ends are included. */
export const eachDay = (first: Day, last: Day): Day[] =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, index) =>
    addDays(first, index),
  );

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number =>
  new Date(toInstant(day)).getUTCDay();

/** The Friday that ends the Saturday-to-Friday week of `day`. */
export const weekEndingOf = (day: Day): Day =>
  addDays(day, (FRIDAY - weekdayOf(day) + 7) % 7);

export const daysOfWeek = (weekEnding: Day): Day[] =>
  eachDay(addDays(weekEnding, -6), weekEnding);

/** Whole years. A 29 February birthday falls on 1 March in other years. */
export function ageOn(birthDate: Day, day: Day): number {
  const years = Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return day.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

/**
 * A zone's distance from UTC over time, oldest first. The server publishes it, so that the app
 * knows the family's day offline and without time-zone data.
 */
export type UtcOffsets = readonly { from: number; minutes: number }[];

const offsetAt = (offsets: UtcOffsets, instant: number) =>
  offsets.reduce((current, next) => (next.from <= instant ? next : current))
    .minutes * MINUTE;

export const localDay = (offsets: UtcOffsets, instant: number): Day =>
  toDay(instant + offsetAt(offsets, instant));

/** `HH:MM` on the family's clocks. */
export const localTime = (offsets: UtcOffsets, instant: number): string =>
  new Date(instant + offsetAt(offsets, instant)).toISOString().slice(11, 16);

/** The first instant at which the family's clocks show `time` on `day`, or have jumped past it. */
export function instantOf(offsets: UtcOffsets, day: Day, time: string): number {
  const wallClock = Date.parse(`${day}T${time}:00Z`);
  const candidates = offsets.map(({ from, minutes }, index) => {
    const instant = Math.max(
      wallClock - minutes * MINUTE,
      index === 0 ? -Infinity : from,
    );
    return instant < (offsets[index + 1]?.from ?? Infinity)
      ? instant
      : Infinity;
  });
  return Math.min(...candidates);
}
