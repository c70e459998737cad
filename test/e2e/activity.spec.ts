import { range } from 'es-toolkit';
import { assignChore, decide, tick } from '../../dev/driver/chores';
import { addChild, startFamily } from '../../dev/driver/family';
import { fund, moveMoney, payBonus } from '../../dev/driver/money';
import { postDividends } from '../support/feed';
import { expect, snap, test } from './support';

const rowsOf = page => page.getByTestId('activity-row');

async function openActivity(openAs, { owner }) {
  const page = await openAs(owner, { timezoneId: 'Asia/Tokyo' });
  await page.getByRole('tab', { name: 'Activity' }).click();
  return page;
}

/** Scrolls down until `text` shows. Gives each row that it passed, and the most that were mounted. */
const scrollTo = (page, text) =>
  page.getByTestId('activity-list').evaluate(async (list, wanted) => {
    const passed = new Set();
    let mostMounted = 0;
    for (let found = false; !found; list.scrollTop += list.clientHeight / 2) {
      await new Promise(requestAnimationFrame);
      const rows = [...list.querySelectorAll('[data-testid=activity-row]')];
      const titles = rows.map(
        row => row.innerText.match(/No\. \d+|Top-up|Bonus|Feed the cat/)[0],
      );
      if (new Set(titles).size < titles.length) {
        throw new Error(`A row is repeated in ${titles}`);
      }
      titles.forEach(title => passed.add(title));
      mostMounted = Math.max(mostMounted, rows.length);
      found = list.innerText.includes(wanted);
    }
    return { passed: [...passed], mostMounted };
  }, text);

test('activity: chores and money show with who did them, filtered by child, type and date', async ({
  driver,
  openAs,
}) => {
  const family = await startFamily(driver);
  const maya = await addChild(driver, family);
  const ben = await addChild(driver, family, { displayName: 'Ben' });
  const parent = await openActivity(openAs, family);
  const rows = rowsOf(parent);
  await expect(parent.getByText('No activity yet')).toBeVisible();
  await snap(parent, 'activity-empty');

  await fund(driver, family, 2000);
  const choreId = await assignChore(driver, family, [maya.id, ben.id]);
  await decide(
    driver,
    family,
    [await tick(driver, ben, choreId)],
    'rejected',
    'The bowl is empty',
  );
  await tick(driver, maya, choreId, 'She was hungry');
  await driver.setClock('2027-01-12T01:30:00Z');
  await payBonus(driver, family, maya.id, 500, { mode: 'split' });
  await driver.setClock('2027-01-12T15:00:00Z');
  await moveMoney(driver, maya.signIn, maya.id, 'spend', 'save', 100);

  await expect(rows).toHaveText([
    /Today.*Spend to Save\$1\.00By Maya/,
    /Yesterday.*Bonus\+\$5\.00Maya · By Dana · 8:30 PM.*Save\s\$2\.50/,
    /Feed the cat.*Checked off by Maya.*She was hungry.*Waiting for a parent/,
    /Feed the cat.*Ben · Rejected by Dana.*The bowl is empty/,
    /Top-up\+\$20\.00By Dana/,
  ]);
  await snap(parent, 'activity');
  await parent.getByRole('button', { name: /^Bonus/ }).click();
  await expect(
    parent.getByRole('button', { name: 'Take back $4.00' }),
  ).toBeVisible();
  await snap(parent, 'activity-details');
  await parent.getByRole('button', { name: 'Close' }).click();

  await parent.getByRole('radio', { name: 'Maya' }).click();
  await expect(rows).toHaveText([/Spend to Save/, /Bonus/, /She was hungry/]);
  await parent.getByRole('button', { name: /^Dates/ }).click();
  await parent.getByLabel('First day').fill('2027-01-12');
  await parent.getByLabel('Last day').fill('2027-01-11');
  await parent.getByRole('button', { name: 'Show these dates' }).click();
  await expect(parent.getByRole('alert')).toHaveText(
    "The last day can't be before the first.",
  );
  await snap(parent, 'activity-dates');
  await parent.getByLabel('First day').fill('2027-01-11');
  await parent.getByRole('button', { name: 'Show these dates' }).click();
  await expect(rows).toHaveText([/Bonus/, /She was hungry/]);
  await parent.getByRole('button', { name: /^Type/ }).click();
  await snap(parent, 'activity-types');
  await parent.getByRole('radio', { name: 'Bonuses' }).click();
  await expect(rows).toHaveText([/Bonus/]);
  await parent.getByRole('radio', { name: 'Ben' }).click();
  await expect(parent.getByText('Nothing matches')).toBeVisible();
  await snap(parent, 'activity-no-match');
  await parent.getByRole('button', { name: 'Clear filters' }).click();
  await expect(rows).toHaveText([/The bowl is empty/]);
});

test('activity: paging skips and repeats nothing while rows arrive, and keeps few mounted', async ({
  driver,
  openAs,
}) => {
  const count = 200;
  const family = await startFamily(driver);
  const maya = await addChild(driver, family);
  await fund(driver, family, 1000);
  await tick(driver, maya, await assignChore(driver, family, [maya.id]));
  await postDividends(driver, family, maya.id, count);
  const parent = await openActivity(openAs, family);

  const start = await scrollTo(parent, `No. ${count - 40} `);
  await payBonus(driver, family, maya.id, 100);
  await expect(rowsOf(parent).first()).toContainText('Bonus');
  const rest = await scrollTo(parent, 'Top-up');

  expect(new Set([...start.passed, ...rest.passed])).toEqual(
    new Set([
      'Bonus',
      ...range(count).map(index => `No. ${index + 1}`),
      'Feed the cat',
      'Top-up',
    ]),
  );
  expect(rest.mostMounted).toBeLessThan(100);
});
