import { ageOn, type Day } from '../days';
import type { AgeBand } from '../records/chores';

/** A child who has turned 17 stays in the oldest band. */
export function ageBandOn(birthDate: Day, day: Day): AgeBand {
  const age = ageOn(birthDate, day);
  if (age <= 10) {
    return age <= 7 ? '5-7' : '8-10';
  }
  return age <= 13 ? '11-13' : '14-16';
}
