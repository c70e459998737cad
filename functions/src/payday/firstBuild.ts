import {
  addDays,
  localDay,
  weekEndingOf,
  type Day,
} from '../../../domain/days';
import type { Family } from '../../../domain/records/family';
import { paydayTimes } from '../../../domain/zones';

/** A family that starts after this week's build has its first payday the week after. */
export function firstBuild(
  family: Pick<Family, 'timezone' | 'textTime' | 'utcOffsets' | 'createdAt'>,
): Day {
  const friday = weekEndingOf(localDay(family.utcOffsets, family.createdAt));
  const { textAt } = paydayTimes(friday, family.timezone, family.textTime);
  return family.createdAt < textAt ? friday : addDays(friday, 7);
}
