import { deleteChore, tick } from '../../dev/driver/chores';
import { expect, show, snap, test } from './support';
import {
  createFamilyWithChores,
  fillTextbox,
  SMALL_PHONE,
  tapRepeatedly,
} from './support/chores';
import { exactly, openTab } from './support/find';

const { button, checkbox: check, group: row } = exactly;

const CAT = { title: 'Feed the cat' };
const BED = { title: 'Make your bed', icon: 'bed' };
const PLANTS = { title: 'Water the plants', icon: 'watering-can' };

test('acceptance 3: a chore that the child checks off is submitted, and appears in Approvals', async ({
  driver,
  openAs,
}) => {
  const { family, maya, listSubmittedInstances } = await createFamilyWithChores(
    driver,
    [CAT, BED],
  );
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
  expect(await listSubmittedInstances()).toMatchObject([
    { ...CAT, status: 'submitted', valueCents: 100 },
  ]);

  await button(hers, 'Undo').click();
  await expect(theirs).toBeHidden();
  await check(child, CAT.title).click();
  await button(hers, 'Add a note').click();
  await fillTextbox(child, 'Your note', 'x'.repeat(201));
  await button(child, 'Save note').click();
  await expect(child.getByText('Use 200 characters or fewer.')).toBeVisible();
  await fillTextbox(child, 'Your note', 'She ate it all');
  await button(child, 'Close').click();
  await button(child, 'Keep editing').click();
  await button(child, 'Save note').click();
  await expect(theirs).toContainText('She ate it all');
  await snap(child, 'chores-today');

  await button(parent, 'Reject Feed the cat').click();
  await fillTextbox(parent, 'Reason', 'Her water is empty');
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
  const { family, maya, choreIds, listSubmittedInstances } =
    await createFamilyWithChores(driver, [BED, CAT]);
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
  expect(await listSubmittedInstances()).toEqual([]);

  await child.context().setOffline(false);
  await expect
    .poll(listSubmittedInstances)
    .toMatchObject([{ ...CAT, status: 'submitted' }]);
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
  const { family, maya, listSubmittedInstances } = await createFamilyWithChores(
    driver,
    [CAT, BED],
  );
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
  expect(await listSubmittedInstances()).toEqual([]);

  await child.unroute(backend);
  await expect.poll(listSubmittedInstances, { timeout: 30_000 }).toMatchObject([
    { ...CAT, dueDate: '2027-01-11', revision: 1 },
    { ...BED, dueDate: '2027-01-12', revision: 1 },
  ]);
  const parent = await openAs(family.owner, SMALL_PHONE);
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
  const { family, maya, choreIds, listSubmittedInstances } =
    await createFamilyWithChores(driver, chores);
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
  await expect.poll(listSubmittedInstances).toHaveLength(19);
  await button(parent, 'Approve all · $19.00').click();
  await expect.poll(listSubmittedInstances).toEqual([]);
});

test('from the chart a parent credits a missed chore, ticks for the child and changes a decision', async ({
  driver,
  openAs,
}) => {
  const { family, maya, choreIds } = await createFamilyWithChores(driver, [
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

  const child = await openAs(maya.signIn, SMALL_PHONE);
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
  const { maya, listSubmittedInstances } = await createFamilyWithChores(
    driver,
    [CAT, BED, PLANTS],
    {
      birthDate: '2020-06-01',
    },
  );
  const child = await openAs(maya.signIn);
  await expect(check(child, CAT.title)).toContainText(CAT.title);
  await tapRepeatedly(child, check(child, CAT.title), 5);
  await expect(child.getByText('1 of 3 done')).toBeVisible();
  await expect
    .poll(listSubmittedInstances)
    .toMatchObject([{ ...CAT, revision: 1 }]);
  await snap(child, 'chores-today-pictures');
  await child.setViewportSize(SMALL_PHONE.viewport);
  await button(child, 'Undo').hover();
  await snap(child, 'chores-today-pictures-narrow');
  await button(child, 'Undo').click();
  await expect.poll(listSubmittedInstances).toEqual([]);
});
