import type { Page } from '@playwright/test';
import type { Visit } from './visits';

/** Goes back to the first screen, and waits until it has drawn. */
export async function goHome(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(async () => {
    if (window.navigationRef.getRootState()?.index) {
      window.navigationRef.dispatch({ type: 'POP_TO_TOP' });
    }
    await new Promise(requestAnimationFrame);
  });
}

/** Opens a screen, and gives the milliseconds until a frame shows it with nothing left loading. */
export const openVisit = (page: Page, { name, params }: Visit) =>
  page.evaluate(
    async payload => {
      const start = performance.now();
      const before = window.navigationRef.getCurrentRoute()?.name;
      const left = [...document.querySelectorAll('main')].findLast(main =>
        main.checkVisibility(),
      );
      window.navigationRef.dispatch({ type: 'NAVIGATE', payload });
      for (;;) {
        await new Promise(resolve =>
          requestAnimationFrame(() => setTimeout(resolve)),
        );
        const shown = [...document.querySelectorAll('main')].findLast(
          main => main.checkVisibility() && !main.closest('[aria-hidden=true]'),
        );
        const arrived =
          shown !== left ||
          [payload.name, Reflect.get(payload.params ?? {}, 'screen')].includes(
            before,
          );
        const ms = performance.now() - start;
        if (
          shown &&
          arrived &&
          !shown.querySelector('[role=progressbar]:not([aria-valuenow])')
        ) {
          return ms;
        }
        if (ms > 60_000) {
          throw new Error(`${payload.name} is still loading`);
        }
      }
    },
    { name: String(name), params: params as object | undefined, pop: true },
  );
