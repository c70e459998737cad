import { addDays, instantOf, type Day } from '../../../domain/days';
import type { Family } from '../../../domain/records/family';
import { paydayTimes } from '../../../domain/zones';

const WEDNESDAY_EVENING = '18:00';

/** Never stored, so that a new zone or text time moves a week's moments and adds or drops none. */
export const timesOf = (family: Family, weekEnding: Day) => ({
  ...paydayTimes(weekEnding, family.timezone, family.textTime),
  remindAt: instantOf(
    family.utcOffsets,
    addDays(weekEnding, -2),
    WEDNESDAY_EVENING,
  ),
});
