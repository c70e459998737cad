import type { Page } from '@playwright/test';
import { seriousFindings } from './axe';

/** Resolves once fonts are in and nothing on the page has changed for a few frames. */
const comeToRest = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    // A spinner never rests, hence the cap.
    for (let frame = 0; frame < 90 && stillFrames < 6; frame++) {
      await new Promise(requestAnimationFrame);
      stillFrames++;
    }
    observer.disconnect();
  });

/** Shows the page in the dark theme and then the light one, and looks at each. */
export async function inBothThemes(
  page: Page,
  look: (theme: 'dark' | 'light') => Promise<unknown>,
) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await comeToRest(page);
    await look(colorScheme);
  }
}

/** With SCREENSHOTS=1, writes `out/screens/<name>.<theme>.png`, and prints what axe finds. */
export async function snap(page: Page, name: string) {
  if (process.env.SCREENSHOTS) {
    await inBothThemes(page, async theme => {
      await page.screenshot({ path: `out/screens/${name}.${theme}.png` });
      for (const finding of await seriousFindings(page)) {
        console.warn(`axe, ${name}.${theme}: ${finding}`);
      }
    });
  }
}
