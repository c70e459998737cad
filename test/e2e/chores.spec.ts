import { assignChore, deleteChore, tick } from '../../dev/driver/chores';
import { addChild, startFamily } from '../../dev/driver/family';
import { activeChores, waitingInstances } from '../../domain/queries/chores';
import { expect, show, snap, test } from './support';
import { exactly, openTab } from './support/find';

const NARROW = { viewport: { width: 320, height: 640 } };

const { button, checkbox: check, group: row } = exactly;
const choose = (page, name) => page.getByRole('radio', { name }).click();
const type = (page, name, text) =>
  page.getByRole('textbox', { name }).fill(text);

/** Taps one spot of the screen, whatever comes to be there. */
async function tapRepeatedly(page, control, times) {
  await control.hover();
  for (let taps = 0; taps < times; taps++) {
    await page.mouse.down();
    await page.mouse.up();
  }
}

/** A family whose child Maya has a daily 1.00 chore for each of `chores`. */
async function setUp(driver, chores = [], details = {}) {
  const family = await startFamily(driver);
  const maya = await addChild(driver, family, details);
  const choreIds = [];
  for (const chore of chores) {
    choreIds.push(await assignChore(driver, family, [maya.id], chore));
  }
  const list = query => driver.read(family.familyId).list(query);
  return {
    family,
    maya,
    choreIds,
    list,
    waiting: () => list(waitingInstances()),
  };
}

const CAT = { title: 'Feed the cat' };
const BED = { title: 'Make your bed', icon: 'bed' };
const PLANTS = { title: 'Water the plants', icon: 'watering-can' };

test('acceptance 3: a chore that the child checks off is submitted, and appears in Approvals', async ({
  driver,
  openAs,
}) => {
  const { family, maya, waiting } = await setUp(driver, [CAT, BED]);
  const [child, parent] = await Promise.all([
    openAs(maya.signIn),
    openAs(family.owner),
  ]);
  await openTab(parent, 'Approvals');
  const hers = row(child, CAT.title);
  const theirs = row(parent, CAT.title);

  await check(child, CAT.title).click();
  await expect(hers).toContainText('Waiting for a parent');
  await expect(theirs).toContainText('Today · $1.00');
  expect(await waiting()).toMatchObject([
    { ...CAT, status: 'submitted', valueCents: 100 },
  ]);

  await button(hers, 'Undo').click();
  await expect(theirs).toBeHidden();
  await check(child, CAT.title).click();
  await button(hers, 'Add a note').click();
  await type(child, 'Your note', 'x'.repeat(201));
  await button(child, 'Save note').click();
  await expect(child.getByText('Use 200 characters or fewer.')).toBeVisible();
  await type(child, 'Your note', 'She ate it all');
  await button(child, 'Close').click();
  await button(child, 'Keep editing').click();
  await button(child, 'Save note').click();
  await expect(theirs).toContainText('She ate it all');
  await snap(child, 'chores-today');

  await button(parent, 'Reject Feed the cat').click();
  await type(parent, 'Reason', 'Her water is empty');
  await snap(parent, 'chores-reject');
  await button(parent, 'Reject chore').click();
  await expect(hers).toContainText('Her water is empty');
  await snap(child, 'chores-today-rejected');
  await expect(theirs).toBeHidden();
  await check(child, CAT.title).click();
  await button(parent, 'Approve Feed the cat').click();
  await expect(hers).toContainText('Approved for payday Fri, Jan 15');
});

test('acceptance 12: a chore checked off offline syncs on reconnecting, and money was disabled', async ({
  driver,
  openAs,
}) => {
  const { family, maya, choreIds, waiting } = await setUp(driver, [BED, CAT]);
  const child = await openAs(maya.signIn);
  await expect(button(child, 'Move money')).toBeEnabled();
  await expect(check(child, CAT.title)).toBeVisible();

  await child.context().setOffline(true);
  await expect(
    child.getByText(/You're offline. Shown as of 10:0\d AM/),
  ).toBeVisible();
  await expect(button(child, 'Move money')).toBeDisabled();
  await deleteChore(driver, family, choreIds[0]);
  await check(child, BED.title).click();
  await check(child, CAT.title).click();
  await expect(row(child, CAT.title)).toContainText("Sends when you're online");
  await snap(child, 'chores-today-offline');
  expect(await waiting()).toEqual([]);

  await child.context().setOffline(false);
  await expect.poll(waiting).toMatchObject([{ ...CAT, status: 'submitted' }]);
  await expect(button(child, 'Move money')).toBeEnabled();
  await expect(
    child.getByText('This chore was taken off your list'),
  ).toBeVisible();
  await snap(child, 'chores-today-refused');
});

test('ticks survive a restart while the backend is unreachable, and arrive the next day', async ({
  driver,
  openAs,
}) => {
  const { family, maya, waiting } = await setUp(driver, [CAT, BED]);
  const child = await openAs(maya.signIn);
  await expect(check(child, CAT.title)).toBeVisible();
  await child.waitForFunction(
    title => JSON.stringify(localStorage).includes(title),
    CAT.title,
  );
  const appPort = new URL(child.url()).port;
  const backend = url => url.port !== appPort;
  await child.route(backend, route => route.abort());
  await check(child, CAT.title).click();
  await expect(check(child, CAT.title)).toBeChecked();

  await child.reload();
  await expect(check(child, CAT.title)).toBeChecked();
  await driver.travelTo('2027-01-12T12:00:00Z');
  await expect(check(child, CAT.title)).not.toBeChecked();
  await check(child, BED.title).click();
  await expect(child.getByText(/Shown as of Yesterday/)).toBeVisible();
  expect(await waiting()).toEqual([]);

  await child.unroute(backend);
  await expect.poll(waiting, { timeout: 30_000 }).toMatchObject([
    { ...CAT, dueDate: '2027-01-11', revision: 1 },
    { ...BED, dueDate: '2027-01-12', revision: 1 },
  ]);
  const parent = await openAs(family.owner, NARROW);
  await openTab(parent, 'Approvals');
  await expect(row(parent, CAT.title)).toContainText('Synced late');
  await expect(row(parent, BED.title)).not.toContainText('Synced late');
  await snap(parent, 'chores-approvals-late');
});

test('a double tap approves only the first of 20 chores, and one tap the rest', async ({
  driver,
  openAs,
}) => {
  const chores = Array.from({ length: 20 }, (_, index) => ({
    title: `Job ${index + 10}`,
    onceOn: '2027-01-11',
  }));
  const { family, maya, choreIds, waiting } = await setUp(driver, chores);
  for (const choreId of choreIds) {
    await tick(driver, maya, choreId);
  }
  await driver.settle();
  const parent = await openAs(family.owner);
  await openTab(parent, 'Approvals');
  await expect(button(parent, 'Approve all · $20.00')).toBeEnabled();
  await snap(parent, 'chores-approvals');

  await tapRepeatedly(parent, button(parent, 'Approve Job 10'), 2);
  await expect(row(parent, 'Job 10')).toBeHidden();
  await expect.poll(waiting).toHaveLength(19);
  await button(parent, 'Approve all · $19.00').click();
  await expect.poll(waiting).toEqual([]);
});

test('a parent assigns a suggestion in one tap, and writes, edits and deletes a chore', async ({
  driver,
  openAs,
}) => {
  const { family, list } = await setUp(driver);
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
  await type(parent, 'Value', '25');
  await choose(parent, 'Some days');
  await button(parent, 'Save chore').click();
  await expect(parent.getByRole('alert')).toHaveText([
    'Fill this in.',
    'Enter an amount from $0.00 to $20.00.',
    'Choose at least one day.',
  ]);
  await snap(parent, 'chores-form-errors');
  await type(parent, 'Title', 'Brush the dog');
  await type(parent, 'Value', '0,75');
  await check(parent, 'Saturday').click();
  await check(parent, 'Tuesday').click();
  await button(parent, /^Picture/).click();
  await snap(parent, 'chores-form-picture');
  await choose(parent, 'Dog');
  await button(parent, 'Save chore').click();

  await choose(parent, 'Assigned (2)');
  await button(parent, /Brush the dog.*\$0.75 · Tue, Sat/).click();
  await type(parent, 'Value', '2');
  await button(parent, 'Save chore').click();
  await expect(
    parent.getByText('Repeating chores pay up to $5.00 a week.'),
  ).toBeVisible();
  await button(parent, /Brush the dog.*\$2.00/).click();
  await type(parent, 'Title', 'Brush');
  await button(parent, 'Delete chore').click();
  await snap(parent, 'chores-delete');
  await button(parent, 'Delete').click();
  await expect(
    parent.getByRole('radio', { name: 'Assigned (1)' }),
  ).toBeVisible();
  expect(await list(activeChores())).toMatchObject([
    { title: 'Tidy your bedroom', ageBand: '8-10' },
  ]);
});

test('from the chart a parent credits a missed chore, ticks for the child and changes a decision', async ({
  driver,
  openAs,
}) => {
  const { family, maya, choreIds } = await setUp(driver, [
    CAT,
    BED,
    { ...PLANTS, days: [1, 4] },
  ]);
  await tick(driver, maya, choreIds[1]);
  await driver.travelTo('2027-01-12T15:00:00Z');
  const parent = await openAs(family.owner);
  await show(parent, 'ChildDetail', { childId: maya.id });

  await button(parent, 'Feed the cat, Mon, Jan 11: Missed').click();
  await snap(parent, 'chores-chart-missed');
  await button(parent, 'Give credit · $1.00').click();
  await button(parent, 'Feed the cat, Tue, Jan 12: To do').click();
  await button(parent, 'Mark done · $1.00').click();
  await button(parent, 'Feed the cat, Tue, Jan 12: Approved').click();
  await expect(parent.getByRole('dialog')).toContainText('Dana');
  await button(parent, 'Reject instead').click();
  await button(parent, 'Reject chore').click();
  await expect(parent.getByRole('dialog')).toBeHidden();
  await expect(
    button(parent, 'Feed the cat, Tue, Jan 12: Rejected'),
  ).toBeVisible();
  await button(parent, 'Water the plants, Mon, Jan 11: Missed').hover();
  await snap(parent, 'chores-chart');

  const child = await openAs(maya.signIn, NARROW);
  await button(child, 'My week').click();
  await expect(child.getByText('2 of 12 done').last()).toBeVisible();
  await snap(child, 'chores-my-week');
  await button(child, 'Feed the cat, Mon, Jan 11: Approved').click();
  await expect(child.getByRole('dialog')).toContainText(
    'Approved for payday Fri, Jan 15',
  );
  await expect(
    child.getByRole('dialog').getByRole('button'),
  ).toHaveAccessibleName('Close');
});

test('a six-year-old taps a picture five times, and one chore is submitted', async ({
  driver,
  openAs,
}) => {
  const { maya, waiting } = await setUp(driver, [CAT, BED, PLANTS], {
    birthDate: '2020-06-01',
  });
  const child = await openAs(maya.signIn);
  await expect(check(child, CAT.title)).toContainText(CAT.title);
  await tapRepeatedly(child, check(child, CAT.title), 5);
  await expect(child.getByText('1 of 3 done')).toBeVisible();
  await expect.poll(waiting).toMatchObject([{ ...CAT, revision: 1 }]);
  await snap(child, 'chores-today-pictures');
  await child.setViewportSize(NARROW.viewport);
  await button(child, 'Undo').hover();
  await snap(child, 'chores-today-pictures-narrow');
  await button(child, 'Undo').click();
  await expect.poll(waiting).toEqual([]);
});

test('habits: chores take turns, go to the first to claim them, remind, and approve themselves', async ({
  driver,
  openAs,
}) => {
  const { family, maya } = await setUp(driver);
  const sibling = 'Bartholomew Maximilian Quimby';
  const bart = await addChild(driver, family, {
    displayName: sibling,
    birthDate: '2018-06-01',
  });
  const parent = await openAs(family.owner);
  await openTab(parent, 'Chores');
  async function addForBoth(title, kind, fillIn) {
    await button(parent, 'New chore').click();
    await type(parent, 'Title', title);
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
    openAs(bart.signIn, NARROW),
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
  const { family, maya, choreIds } = await setUp(driver, [CAT]);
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
