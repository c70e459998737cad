import { ageOn, type Day } from './days';

export const MIN_AGE = 5;
export const MAX_AGE = 16;

/** Asked only when a birth date is entered or changed: a child who turns 17 keeps everything. */
export function isOfAge(birthDate: Day, today: Day): boolean {
  const age = ageOn(birthDate, today);
  return age >= MIN_AGE && age <= MAX_AGE;
}
