import { assignChore } from '../../dev/driver/chores';
import { addChild, startFamily } from '../../dev/driver/family';
import { fund, payBonus } from '../../dev/driver/money';
import { runPayday } from '../../dev/driver/payday';
import { expect, snap, test } from './support';

const isBackend = url => url.port !== process.env.TIDYPENNY_PORT;
const tile = (page, name) => page.getByRole('group', { name });
const chore = (page, name = 'Feed the cat') =>
  page.getByRole('checkbox', { name });
const stored = page => page.evaluate(() => JSON.stringify(localStorage));

/** Maya's home with 6.00 in Spend, once the device has saved it. */
async function cachedHome(driver, openAs) {
  const family = await startFamily(driver);
  const maya = await addChild(driver, family);
  await assignChore(driver, family, [maya.id]);
  await assignChore(driver, family, [maya.id], { title: 'Bins', days: [3] });
  await fund(driver, family, 5000);
  await payBonus(driver, family, maya.id, 600);
  const page = await openAs(maya.signIn);
  for (const text of ['balanceCents', 'Feed the cat', 'birthDate']) {
    await expect.poll(() => stored(page)).toContain(text);
  }
  return { family, page, cacheKey: `child/people/${maya.id}/live` };
}

/** Changes the device's storage while the app is not running, and launches it again. */
async function relaunchAfter(page, damage, argument) {
  const app = page.url();
  await page.route('/closed', route =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  await page.goto('/closed');
  await page.evaluate(damage, argument);
  await page.goto(app);
}

test('the app opens on its cache before any answer, on a later day too, and catches up with a payday that it slept through', async ({
  driver,
  openAs,
}) => {
  const { family, page } = await cachedHome(driver, openAs);
  const moveMoney = page.getByRole('button', { name: 'Move money' });

  const neverAnswer = () => {};
  await page.route(isBackend, neverAnswer);
  await page.reload();
  await expect(
    page.getByText(/Updating\. Shown as of 10:0\d AM/),
  ).toBeVisible();
  await expect(tile(page, 'Spend $6.00')).toBeVisible();
  await expect(chore(page)).toBeVisible();
  await expect(chore(page, 'Bins')).toBeHidden();

  // A refused connection makes Firestore hand every listener an empty snapshot from its own cache.
  await page.route(isBackend, route => route.abort());
  await driver.travelTo('2027-01-13T15:00:00Z');
  await page.reload();
  await expect(
    page.getByText(/offline\. Shown as of Mon, Jan 11, 10:0\d AM/),
  ).toBeVisible();
  await expect(tile(page, 'Spend $6.00')).toBeVisible();
  await expect(chore(page, 'Bins')).toBeVisible();
  await expect(moveMoney).toBeDisabled();
  await snap(page, 'home-child-offline');

  await page.evaluate(() => window.fetchScreens());
  await page.context().setOffline(true);
  await page.unroute(isBackend);
  await runPayday(driver, family);
  await page.context().setOffline(false);
  await expect(tile(page, 'Spend $7.50')).toBeVisible();
  await expect(page.getByText('Shown as of')).toBeHidden();
  await expect(moveMoney).toBeEnabled();
});

test('damaged storage loses only what is damaged, and signing out clears the cache', async ({
  driver,
  openAs,
}) => {
  const { page, cacheKey } = await cachedHome(driver, openAs);

  await page.route(isBackend, route => route.abort());
  await relaunchAfter(
    page,
    key =>
      (localStorage[key] = localStorage[key].replace(
        '"balanceCents":600',
        '"balanceCents":"six"',
      )),
    cacheKey,
  );
  await expect(chore(page)).toBeVisible();
  await expect(page.getByText('This will load when')).toBeVisible();
  await expect(tile(page, /^Spend/)).toBeHidden();

  await relaunchAfter(page, () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('child/'))
      .forEach(key => (localStorage[key] = localStorage[key].slice(0, 25))),
  );
  await page.unroute(isBackend);
  await page.reload();
  await expect(tile(page, 'Spend $6.00')).toBeVisible();
  await expect.poll(() => stored(page)).toContain('balanceCents');

  await page.getByRole('button', { name: 'Switch' }).click();
  await expect(tile(page, /^Spend/)).toBeHidden();
  await expect
    .poll(() => stored(page))
    .not.toMatch(/balanceCents|Feed the cat/);
});
