import { DAY, localDay } from '../../domain/days';
import { instancesBetween } from '../../domain/queries/chores';
import { runningPaydays } from '../../domain/queries/payday';
import { Families } from '../../domain/records/family';
import { approve, tick } from '../driver/chores';
import type { Driver } from '../driver/driver';
import { replyByText } from '../driver/payday';
import { setUpDemoFamily, type DemoFamily } from './setUp';
import { spendingOf } from './spending';

const DAYS_OF_HISTORY = 21;

/** Most of a past day's chores get done, and about half of today's. */
async function doChores(driver: Driver, family: DemoFamily, daysAgo: number) {
  const reader = driver.read(family.familyId);
  const { utcOffsets } = await reader.need(Families, family.familyId);
  const today = localDay(utcOffsets, reader.now);
  const due = await reader.list(instancesBetween(today, today));
  for (const child of [family.youngest, family.middle, family.eldest]) {
    const own = due.filter(
      ({ childId, status }) => childId === child.id && status === 'open',
    );
    const done =
      daysAgo > 0
        ? own.filter(({ title }) => (title.length + daysAgo) % 11 > 0)
        : own.slice(1);
    for (const { choreId } of done) {
      await tick(driver, child, choreId);
    }
  }
}

/** Lives the three weeks up to `until` through the real calls, and leaves the clock there. */
export async function seedDemoFamily(driver: Driver, until: number) {
  await driver.setClock(until - DAYS_OF_HISTORY * DAY);
  const family = await setUpDemoFamily(driver);
  const spending = spendingOf(driver, family);

  for (let daysAgo = DAYS_OF_HISTORY; daysAgo > 0; daysAgo--) {
    await doChores(driver, family, daysAgo);
    await approve(driver, family);
    const running = await driver.read(family.familyId).list(runningPaydays());
    if (running.some(({ status }) => status === 'pending')) {
      await replyByText(driver, family.phone, 'YES');
    }
    await spending[daysAgo]?.();
    await driver.travelTo(until - (daysAgo - 1) * DAY);
  }
  await doChores(driver, family, 0);
  await driver.settle();
  return family;
}
