import type { Locator, Page } from '@playwright/test';
import { assignChore } from '../../../dev/driver/chores';
import type { Driver } from '../../../dev/driver/driver';
import { addChild, startFamily } from '../../../dev/driver/family';
import { waitingInstances } from '../../../domain/queries/chores';
import type { Query } from '../../../domain/query';

type ChoreOverrides = Parameters<typeof assignChore>[3];
type ChildOverrides = Parameters<typeof addChild>[2];

export const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

export const fillTextbox = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name }).fill(text);

/** Taps the initial position of `control` `tapCount` times, even if another element moves there. */
export async function tapRepeatedly(
  page: Page,
  control: Locator,
  tapCount: number,
) {
  await control.hover();
  for (let index = 0; index < tapCount; index++) {
    await page.mouse.down();
    await page.mouse.up();
  }
}

/** Creates a family with one child, Maya, and one chore (daily and 1.00 by default) per entry of `chores`. */
export async function createFamilyWithChores(
  driver: Driver,
  chores: ChoreOverrides[] = [],
  childOverrides: ChildOverrides = {},
) {
  const family = await startFamily(driver);
  const maya = await addChild(driver, family, childOverrides);
  const choreIds = [];
  for (const chore of chores) {
    choreIds.push(await assignChore(driver, family, [maya.id], chore));
  }
  const listRecords = (query: Query) =>
    driver.read(family.familyId).list(query);
  return {
    family,
    maya,
    choreIds,
    listRecords,
    listSubmittedInstances: () => listRecords(waitingInstances()),
  };
}
