import { fixture, loadFixture } from '../support/fixture';
import { expect, inBothThemes, test } from './support';
import { seriousFindings } from './support/axe';
import { everyScreen, tokenOf } from './support/everyScreen';

const { owner, youngest, middle, eldest } = fixture.sessions;

const PEOPLE = {
  'a newcomer': [undefined, middle],
  'a parent': [owner, eldest],
  'a child of 10': [middle, middle],
  'a child of 6': [youngest, youngest, /ChildHome/],
};

for (const [who, [session, child, only]] of Object.entries(PEOPLE)) {
  test(`accessibility: axe finds nothing serious on any screen of ${who}, light or dark`, async ({
    driver,
    openDevice,
  }) => {
    test.slow();
    await loadFixture(driver);
    // Tall, since axe cannot judge the contrast of what is scrolled out of view.
    const page = await openDevice('phone', {
      token: await tokenOf(driver, session),
      viewport: { width: 390, height: 1600 },
    });

    const findings = {};
    for await (const screen of everyScreen(page, session, child.userId, only)) {
      await inBothThemes(page, async theme => {
        findings[`${screen}, ${theme}`] = await seriousFindings(page);
      });
    }
    expect(Object.keys(findings)).not.toEqual([]);
    expect(
      Object.entries(findings).filter(([, found]) => found.length > 0),
    ).toEqual([]);
  });
}
