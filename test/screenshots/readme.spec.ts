import { inBothThemes, test } from '../e2e/support';
import { choresShown, everyScreen, tokenOf } from '../e2e/support/everyScreen';
import { fixture, loadFixture } from '../support/fixture';

const { owner, youngest, middle } = fixture.sessions;
const SHOWN = [
  [owner, /ParentHome|Approvals/, 'light'],
  [middle, /ChildHome/, 'dark'],
  [youngest, /ChildHome/, 'light'],
];

const sideBySide = pictures => `
  <style>
    main { display: flex; gap: 24px; width: max-content; padding: 32px; background: #EFEAF8 }
    img { width: 390px; border: 1px solid #CAC4D0; border-radius: 16px }
  </style>
  <main>${pictures
    .map(png => `<img src="data:image/png;base64,${png.toString('base64')}">`)
    .join('')}</main>`;

test("the README's picture", async ({ driver, openDevice }) => {
  await loadFixture(driver);
  const pictures = new Map();
  let page;
  for (const [session, only, wanted] of SHOWN) {
    page = await openDevice(session.userId, {
      token: await tokenOf(driver, session),
    });
    await choresShown(page);
    for await (const screen of everyScreen(
      page,
      session,
      session.userId,
      only,
    )) {
      await inBothThemes(
        page,
        async theme =>
          theme === wanted &&
          pictures.set(`${session.userId} ${screen}`, await page.screenshot()),
      );
    }
  }
  const sheet = await page.context().newPage();
  await sheet.setContent(sideBySide([...pictures.values()]));
  await sheet.locator('main').screenshot({ path: 'out/screens/readme.png' });
});
