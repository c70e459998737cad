import { addDays, localDay, weekEndingOf } from '../../domain/days';
import { Families, type Family } from '../../domain/records/family';
import { paydayTimes } from '../../domain/zones';
import type { World } from '../../functions/src/core/world';

export type Milestone = keyof ReturnType<typeof paydayTimes>;

/** When the newest family, which is the one being tried, next reaches this point of its week. */
export async function nextMilestone(world: World, milestone: Milestone) {
  const { docs } = await world.db
    .collection(Families.name)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .get();
  const family = docs[0]?.data() as Family | undefined;
  if (!family) {
    throw new Error('There is no family yet. Set one up in the app first.');
  }
  const inWeek = (weekEnding: string) =>
    paydayTimes(weekEnding, family.timezone, family.textTime)[milestone];
  const friday = weekEndingOf(localDay(family.utcOffsets, world.now()));
  return inWeek(inWeek(friday) > world.now() ? friday : addDays(friday, 7));
}
