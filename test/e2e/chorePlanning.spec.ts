import { tick } from '../../dev/driver/chores';
import { addChild } from '../../dev/driver/family';
import { activeChores } from '../../domain/queries/chores';
import { expect, show, snap, test } from './support';
import {
  createFamilyWithChores,
  fillTextbox,
  SMALL_PHONE,
  tapRepeatedly,
} from './support/chores';
import { exactly, openTab } from './support/find';

const { button, checkbox: check, group: row } = exactly;
const choose = (page, name) => page.getByRole('radio', { name }).click();

const CAT = { title: 'Feed the cat' };

test('a parent assigns a suggestion in one tap, and writes, edits and deletes a chore', async ({
  driver,
  openAs,
}) => {
  const { family, listRecords } = await createFamilyWithChores(driver);
  const parent = await openAs(family.owner);
  await openTab(parent, 'Chores');
  await expect(
    parent.getByRole('heading', { name: 'For ages 8–10' }),
  ).toBeVisible();
  await expect(
    parent.getByText(/Put toys away|Wash the dishes|Mow the lawn/),
  ).toHaveCount(0);
  await tapRepeatedly(parent, button(parent, 'Assign Tidy your bedroom'), 2);
  await expect(
    parent.getByRole('radio', { name: 'Assigned (1)' }),
  ).toBeVisible();
  await snap(parent, 'chores-suggestions');

  await button(parent, 'New chore').click();
  await fillTextbox(parent, 'Value', '25');
  await choose(parent, 'Some days');
  await button(parent, 'Save chore').click();
  await expect(parent.getByRole('alert')).toHaveText([
    'Fill this in.',
    'Enter an amount from $0.00 to $20.00.',
    'Choose at least one day.',
  ]);
  await snap(parent, 'chores-form-errors');
  await fillTextbox(parent, 'Title', 'Brush the dog');
  await fillTextbox(parent, 'Value', '0,75');
  await check(parent, 'Saturday').click();
  await check(parent, 'Tuesday').click();
  await button(parent, /^Picture/).click();
  await snap(parent, 'chores-form-picture');
  await choose(parent, 'Dog');
  await button(parent, 'Save chore').click();

  await choose(parent, 'Assigned (2)');
  await button(parent, /Brush the dog.*\$0.75 · Tue, Sat/).click();
  await fillTextbox(parent, 'Value', '2');
  await button(parent, 'Save chore').click();
  await expect(
    parent.getByText('Repeating chores pay up to $5.00 a week.'),
  ).toBeVisible();
  await button(parent, /Brush the dog.*\$2.00/).click();
  await fillTextbox(parent, 'Title', 'Brush');
  await button(parent, 'Delete chore').click();
  await snap(parent, 'chores-delete');
  await button(parent, 'Delete').click();
  await expect(
    parent.getByRole('radio', { name: 'Assigned (1)' }),
  ).toBeVisible();
  expect(await listRecords(activeChores())).toMatchObject([
    { title: 'Tidy your bedroom', ageBand: '8-10' },
  ]);
});

test('habits: chores take turns, go to the first to claim them, remind, and approve themselves', async ({
  driver,
  openAs,
}) => {
  const { family, maya } = await createFamilyWithChores(driver);
  const sibling = 'Bartholomew Maximilian Quimby';
  const bart = await addChild(driver, family, {
    displayName: sibling,
    birthDate: '2018-06-01',
  });
  const parent = await openAs(family.owner);
  await openTab(parent, 'Chores');
  async function addForBoth(title, kind, fillIn) {
    await button(parent, 'New chore').click();
    await fillTextbox(parent, 'Title', title);
    await button(parent, '$2.00').click();
    await check(parent, sibling).click();
    await choose(parent, kind);
    await fillIn();
    await button(parent, 'Save chore').click();
    await expect(parent.getByText(`Saved ${title}`)).toBeVisible();
  }
  await addForBoth('Dishes', 'Take turns', async () => {
    await parent.getByRole('switch', { name: 'Set a time' }).click();
    await parent.getByLabel('Due by').fill('17:00');
    await parent.getByRole('switch', { name: 'Trusted' }).click();
    await snap(parent, 'chores-form');
  });
  await addForBoth('Wash the car', 'Open job', () =>
    choose(parent, 'Just once'),
  );
  await choose(parent, 'Assigned (2)');
  await expect(parent.getByText('$2.00 · Once, on Mon, Jan 11')).toBeVisible();
  await snap(parent, 'chores-assigned');

  const [first, second] = await Promise.all([
    openAs(maya.signIn),
    openAs(bart.signIn, SMALL_PHONE),
  ]);
  await expect(row(first, 'Dishes')).toContainText('By 5:00 PM');
  await expect(second.getByText('No chores today')).toBeVisible();
  await button(first, "I'll do it").hover();
  await snap(first, 'chores-open-job');
  await button(second, "I'll do it").click();
  await expect(row(first, 'Wash the car')).toBeHidden();
  await snap(second, 'chores-job-claimed');
  await button(second, 'Give it back').click();
  await expect(button(second, "I'll do it")).toBeVisible();
  await second.context().setOffline(true);
  await expect(
    second.getByText('You need to be online to take a job.'),
  ).toBeVisible();
  await second.context().setOffline(false);
  await button(first, "I'll do it").click();
  await check(first, 'Wash the car').click();
  await expect(row(second, 'Wash the car')).toBeHidden();

  await driver.setClock('2027-01-11T21:45:00Z');
  await expect(first.getByText('Dishes is due soon.')).toBeVisible();
  await check(first, 'Dishes').click();
  await expect(row(first, 'Dishes')).toContainText(
    'Approved for payday Fri, Jan 15',
  );
  await expect(first.locator('body')).not.toContainText('Bartholomew');
  await show(parent, 'ChildDetail', { childId: maya.id });
  await expect(button(parent, 'Dishes, Mon, Jan 11: Approved')).toBeVisible();

  await driver.travelTo('2027-01-12T15:00:00Z');
  await expect(check(second, 'Dishes')).toBeVisible();
  await expect(second.locator('body')).not.toContainText('Maya');
  await expect(first.getByText('No chores today')).toBeVisible();
});

test('habits: away days excuse a missed day, clear the chart, hold the streak and end', async ({
  driver,
  openAs,
}) => {
  const { family, maya, choreIds } = await createFamilyWithChores(driver, [
    CAT,
  ]);
  await tick(driver, maya, choreIds[0]);
  await driver.travelTo('2027-01-13T15:00:00Z');
  const [child, parent] = await Promise.all([
    openAs(maya.signIn),
    openAs(family.owner),
  ]);
  await expect(check(child, CAT.title)).toBeVisible();
  await openTab(parent, 'Chores');
  await button(parent, 'Away days').click();
  await expect(parent.getByText('No away days planned')).toBeVisible();
  await snap(parent, 'away-empty');
  async function addAway(firstDay, lastDay) {
    await button(parent, 'Add away days').click();
    await parent.getByLabel('First day').fill(firstDay);
    await parent.getByLabel('Last day').fill(lastDay);
  }

  await addAway('2027-01-12', '2027-01-11');
  await button(parent, 'Save away days').click();
  await expect(parent.getByRole('alert')).toHaveText(
    "The last day can't be before the first.",
  );
  await parent.getByLabel('Last day').fill('2027-01-13');
  await snap(parent, 'away-form');
  await button(parent, 'Save away days').click();
  await expect(child.getByText('You have today off')).toBeVisible();
  await snap(child, 'chores-today-away');

  await addAway('2027-01-15', '2027-01-21');
  await choose(parent, 'Other home');
  await parent.getByRole('switch', { name: 'Every other week' }).click();
  await button(parent, 'Save away days').click();
  await expect(
    parent.getByText('then every other week until Jan 13, 2028'),
  ).toBeVisible();
  await snap(parent, 'away-days');

  await driver.travelTo('2027-01-14T15:00:00Z');
  await check(child, CAT.title).click();
  await expect(child.getByText('2-day streak')).toBeVisible();
  await expect(parent.getByText('Maya · Sick')).toBeHidden();
  await button(child, 'My week').click();
  await expect(child.getByText('2 of 2 done').last()).toBeVisible();
  await snap(child, 'chores-my-week-away');
  await button(parent, 'End Maya · Other home').click();
  await button(parent, 'End away days').click();
  await expect(button(child, 'Feed the cat, Fri, Jan 15: To do')).toBeVisible();
});
