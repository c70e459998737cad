import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { projectId } from '../../dev/addresses';
import { updateChild } from '../../dev/driver/family';
import { inBothThemes, test } from '../e2e/support';
import {
  choresShown,
  everyScreen,
  firstScreen,
  tokenOf,
  unfold,
} from '../e2e/support/everyScreen';
import { fixture, loadFixture } from '../support/fixture';

const { owner, youngest, middle, eldest, neighbour, neighbourChild } =
  fixture.sessions;
const SIZES = { 320: 640, 390: 844, 820: 1180 };
const RULES = readFileSync('firestore.rules', 'utf8');

const setRules = async rules =>
  (
    await initializeTestEnvironment({ projectId, firestore: { rules } })
  ).cleanup();
test.afterEach(() => setRules(RULES));

/** A phone's text size setting, which a browser lacks. Icons keep their size, as they do on a phone. */
const doubleText = () => {
  for (const text of document.querySelectorAll('div[dir], h1, h2, h3, input')) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
    if (!text.dataset.doubled && !fontFamily.includes('Icons')) {
      text.dataset.doubled = 'true';
      text.style.fontSize = `calc(2 * ${fontSize})`;
      text.style.lineHeight = `calc(2 * ${lineHeight})`;
    }
  }
};

const FAMILY = {
  parent: [owner, eldest],
  child: [middle, middle],
  young: [youngest, youngest, /ChildHome/],
};
const EVERYONE = { guest: [undefined, middle], ...FAMILY };

const STATES = {
  full: {
    people: {
      ...EVERYONE,
      teen: [eldest, eldest, /ChildHome|Wallet|Stock|SpendCard/],
    },
  },
  empty: {
    people: {
      parent: [neighbour, neighbourChild],
      child: [neighbourChild, neighbourChild],
    },
  },
  offline: {
    people: FAMILY,
    async before(page) {
      await choresShown(page);
      await page.context().setOffline(true);
    },
  },
  error: {
    people: FAMILY,
    async before(page) {
      await page.route('**/app/*', route =>
        route.fulfill({
          status: 500,
          json: { error: { status: 'UNKNOWN', message: 'serverFault' } },
          headers: { 'access-control-allow-origin': '*' },
        }),
      );
      await setRules(
        RULES.replaceAll('allow read: if', 'allow read: if false &&'),
      );
    },
  },
  large: {
    people: EVERYONE,
    widths: [390],
    async before(page, driver, childId) {
      await page.evaluate(() => window.reportFontScale(2));
      await page.setViewportSize({ width: 390, height: 800 });
      const family = {
        familyId: owner.familyId,
        owner: { token: await tokenOf(driver, owner) },
      };
      await updateChild(driver, family, childId, {
        displayName: 'Maximiliana Wolfeschlegelstein',
      });
    },
    each: page => page.evaluate(doubleText),
  },
};

for (const [
  state,
  { people, widths = [320, 390, 820], before, each },
] of Object.entries(STATES)) {
  for (const [who, [session, child, only]] of Object.entries(people)) {
    test(`${state} ${who}`, async ({ driver, openDevice }) => {
      test.setTimeout(600_000);
      await loadFixture(driver);
      const page = await openDevice('phone', {
        token: await tokenOf(driver, session),
      });
      await firstScreen(page, session);
      await before?.(page, driver, child.userId);

      for await (const screen of everyScreen(
        page,
        session,
        child.userId,
        only,
      )) {
        await each?.(page);
        await inBothThemes(page, async theme => {
          for (const width of widths) {
            await unfold(page, width, SIZES[width]);
            await page.screenshot({
              path: `out/screens/${state}/${width}/${who}-${screen}.${theme}.png`,
            });
          }
        });
      }
    });
  }
}
