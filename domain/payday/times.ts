import { addDays, instantOf, type Day, type UtcOffsets } from '../days';

const WEDNESDAY_EVENING = '18:00';

/** A week's moments are never stored, so a new zone or text time moves them and adds or drops none. */
export const timesOf = (
  { utcOffsets, textTime }: { utcOffsets: UtcOffsets; textTime: string },
  weekEnding: Day,
) => ({
  remindAt: instantOf(utcOffsets, addDays(weekEnding, -2), WEDNESDAY_EVENING),
  textAt: instantOf(utcOffsets, addDays(weekEnding, -1), textTime),
  postAt: instantOf(utcOffsets, weekEnding, '00:00'),
  expiresAt: instantOf(utcOffsets, addDays(weekEnding, 1), '00:00'),
});
