import { approve, assignChore, tick } from '../../dev/driver/chores';
import { addChild, startFamily } from '../../dev/driver/family';
import { fund, giveMoney } from '../../dev/driver/money';
import { runPayday, setInterest } from '../../dev/driver/payday';
import {
  approveRequest,
  askForGiftCard,
  askToDonate,
} from '../../dev/driver/spend';
import { expect, show, snap, test } from './support';
import { button } from './support/find';

async function addGoal(page, picture, amount) {
  await button(page, 'New goal').click();
  await page.getByRole('radio', { name: picture, exact: true }).click();
  await page.getByRole('textbox', { name: 'How much is it?' }).fill(amount);
  await button(page, 'Save goal').click();
}

test('habits: goals share Save without counting a dollar twice, and interest helps them along', async ({
  driver,
  openAs,
}) => {
  const family = await startFamily(driver);
  const maya = await addChild(driver, family);
  await giveMoney(driver, family, maya.id, { save: 2000 });
  const child = await openAs(maya.signIn);
  await button(child, 'Goals').click();
  await expect(child.getByText('No goals yet')).toBeVisible();
  await snap(child, 'goals-empty');

  await addGoal(child, 'Book', '0.50');
  await expect(
    child.getByText('Enter an amount from $1.00 to $10,000.00.'),
  ).toBeVisible();
  await snap(child, 'goals-form');
  await child.getByRole('textbox', { name: 'How much is it?' }).fill('$12');
  await button(child, 'Save goal').click();
  await addGoal(child, 'Bike', '18,25');
  const [book, bike] = [button(child, /^Book/), button(child, /^Bike/)];
  await expect(book).toContainText(/\$12\.00 of \$12\.00.*Goal reached/);
  await expect(bike).toContainText(/\$8\.00 of \$18\.25.*About 5 more paydays/);
  await expect(button(child, 'Save earns interest')).toBeHidden();

  await setInterest(driver, family, maya.id, 100);
  await expect(bike).toContainText('About 4 more paydays');
  await snap(child, 'goals');
  await fund(driver, family, 1000);
  await runPayday(driver, family);
  await expect(bike).toContainText(
    /\$10\.60 of \$18\.25.*About 3 more paydays/,
  );

  await bike.click();
  await snap(child, 'goals-sheet');
  await button(child, 'Save for this first').click();
  await expect(book).toContainText('$4.35 of $12.00');
  await bike.click();
  await button(child, 'Remove goal').click();
  await expect(child.getByText('Your money stays in Save.')).toBeVisible();
  await button(child, 'Remove goal').click();
  await expect(book).toContainText('Goal reached');
  await book.click();
  await button(child, 'Change goal').click();
  await child.getByRole('textbox', { name: 'How much is it?' }).fill('30');
  await button(child, 'Save goal').click();
  await button(child, 'Save earns interest').click();
  await expect(
    child.getByRole('img', { name: 'Save grows from $22.60' }),
  ).toBeVisible();
  await show(child, 'ChildHome');
  await expect(book).toContainText('$22.60 of $30.00');
  await snap(child, 'home-child-goal');

  const parent = await openAs(family.owner);
  await show(parent, 'Goals', { childId: maya.id });
  await expect(parent.getByText('$22.60 of $30.00')).toBeVisible();
  await expect(button(parent, /New goal|Book/)).toHaveCount(0);
  await snap(parent, 'goals-parent');
});

test('habits: a streak counts scheduled days only, and the report charts chores and money by week', async ({
  driver,
  openAs,
}) => {
  const family = await startFamily(driver);
  const maya = await addChild(driver, family);
  await fund(driver, family, 5000);
  const parent = await openAs(family.owner, {
    viewport: { width: 320, height: 1100 },
  });
  await show(parent, 'Report', { childId: maya.id });
  await expect(parent.getByText('Nothing to show yet')).toBeVisible();
  await snap(parent, 'report-empty');
  await button(parent, 'Back').click();

  const choreId = await assignChore(driver, family, [maya.id], {
    days: [1, 3],
  });
  async function doChoreOn(day) {
    await driver.travelTo(`${day}T20:00:00Z`);
    await approve(driver, family, [await tick(driver, maya, choreId)]);
  }
  await doChoreOn('2027-01-11');
  await doChoreOn('2027-01-13');
  await runPayday(driver, family);
  await doChoreOn('2027-01-18');
  await approveRequest(
    driver,
    family.owner,
    await askToDonate(driver, maya, 140),
  );
  await approveRequest(
    driver,
    family.owner,
    await askForGiftCard(driver, maya, 200),
  );

  await button(parent, /^Maya.*3-day streak/).click();
  await button(parent, 'Report').click();
  await expect(parent.getByText('3 of 3 chores')).toBeVisible();
  await expect(
    parent.getByRole('main').getByText('3-day streak'),
  ).toBeVisible();
  await expect(
    parent.getByRole('img', { name: /^Chores done.*Jan 15: 2, Jan 22: 1$/ }),
  ).toBeVisible();
  await snap(parent, 'report');
  for (const [total, lastWeeks] of [
    ['Earned $7.00', 'Jan 15: $7.00, Jan 22: $0.00'],
    ['Saved $3.50', 'Jan 15: $3.50, Jan 22: $0.00'],
    ['Given $1.40', 'Jan 15: $0.00, Jan 22: $1.40'],
    ['Spent $2.00', 'Jan 15: $0.00, Jan 22: $2.00'],
  ]) {
    await parent.getByRole('radio', { name: total }).click();
    await expect(parent.getByRole('img', { name: lastWeeks })).toBeVisible();
  }
});
