import { addDays, localDay, weekEndingOf } from '../../domain/days';
import { Families, type Family } from '../../domain/records/family';
import { paydayTimes } from '../../domain/zones';
import type { World } from '../../functions/src/core/world';

export type Milestone = keyof ReturnType<typeof paydayTimes>;

/** When this family, or else the newest, next reaches a point of its week. */
export async function nextMilestone(
  world: World,
  milestone: Milestone,
  familyId?: string,
) {
  const { docs } = await world.db
    .collection(Families.name)
    .orderBy('createdAt', 'desc')
    .get();
  const tried = docs.find(({ id }) => id === familyId) ?? docs[0];
  const family = tried?.data() as Family | undefined;
  if (!family) {
    throw new Error('There is no family yet. Set one up in the app first.');
  }
  const inWeek = (weekEnding: string) =>
    paydayTimes(weekEnding, family.timezone, family.textTime)[milestone];
  const friday = weekEndingOf(localDay(family.utcOffsets, world.now()));
  return inWeek(inWeek(friday) > world.now() ? friday : addDays(friday, 7));
}
