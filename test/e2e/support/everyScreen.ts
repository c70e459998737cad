import type { Page } from '@playwright/test';
import type { Driver } from '../../../dev/driver/driver';
import { goHome, openVisit } from '../../../dev/screens/openVisit';
import { visitsOf } from '../../../dev/screens/visits';
import type { Session } from '../../../domain/session';
import { issueToken } from '../../../functions/src/signIn/sessions';

export const tokenOf = async ({ world }: Driver, session?: Session) =>
  session && (await issueToken(world, session)).token;

/** Welcome shows until the sign-in is through, and it ignores a signed-in person's routes. */
export const firstScreen = (page: Page, session?: Session) =>
  page
    .getByText(session ? /^Good (morning|afternoon|evening)/ : "I'm a parent")
    .waitFor();

/** The count of chores done is the last thing that a home screen loads. */
export const choresShown = (page: Page) =>
  page
    .getByText(/of \d+ (chores )?done/)
    .first()
    .waitFor();

/** Opens each of a person's screens in turn, about one child, and gives its name. */
export async function* everyScreen(
  page: Page,
  session: Session | undefined,
  childId: string,
  only = /./,
) {
  await firstScreen(page, session);
  for (const visit of visitsOf(
    session?.role ?? 'guest',
    childId,
    '2027-01-15',
  )) {
    if (only.test(visit.label)) {
      await goHome(page);
      await openVisit(page, visit);
      yield visit.label;
    }
  }
}

/** Makes the window as tall as the screen's content, so that all of it can be seen at once. */
export async function unfold(page: Page, width: number, height: number) {
  await page.setViewportSize({ width, height });
  const hidden = await page.evaluate(async () => {
    await new Promise(resolve =>
      requestAnimationFrame(() => setTimeout(resolve)),
    );
    const scrollers = [...document.querySelectorAll('main div')].filter(
      one => getComputedStyle(one).overflowY === 'auto',
    );
    return Math.max(
      0,
      ...scrollers.map(one =>
        one.closest('[aria-hidden=true]')
          ? 0
          : one.scrollHeight - one.clientHeight,
      ),
    );
  });
  await page.setViewportSize({
    width,
    height: Math.min(height + hidden, 2400),
  });
}
