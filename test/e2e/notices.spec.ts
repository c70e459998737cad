import { assignChore } from '../../dev/driver/chores';
import { addChild, startFamily } from '../../dev/driver/family';
import { fund } from '../../dev/driver/money';
import { buildPayday, lastText, runPayday } from '../../dev/driver/payday';
import { waitingInstances } from '../../domain/queries/chores';
import { PushAddresses } from '../../domain/records/notices';
import { expect, snap, test } from './support';

const notice = (page, name) =>
  page.locator('#notices').getByRole('button', { name });

async function setUp(driver) {
  const family = await startFamily(driver);
  const maya = await addChild(driver, family);
  await assignChore(driver, family, [maya.id]);
  await fund(driver, family, 5000);
  return { family, maya, records: () => driver.read(family.familyId) };
}

test('a tap on a notice opens its screen, for a parent and for a child', async ({
  driver,
  openAs,
}) => {
  const { family, maya, records } = await setUp(driver);
  const people = [family.owner, maya.signIn];
  const [parent, child] = await Promise.all(people.map(one => openAs(one)));
  for (const { session } of people) {
    await expect
      .poll(() => records().get(PushAddresses, session.deviceId))
      .toBeTruthy();
  }
  await parent.getByRole('button', { name: /^Maya/ }).click();

  await child.getByRole('checkbox', { name: 'Feed the cat' }).click();
  await notice(parent, 'Maya finished a chore').click();
  await parent.getByRole('button', { name: 'Approve Feed the cat' }).click();
  await notice(child, 'You earned $1.00').click();
  await expect(child.getByRole('heading', { name: 'My week' })).toBeVisible();

  await runPayday(driver, family);
  await notice(child, "It's payday! $6.00").click();
  await expect(child.getByRole('heading', { name: 'Pay slip' })).toBeVisible();
});

test('denied notices give a banner until they are turned on, and texts are still sent', async ({
  driver,
  openAs,
}) => {
  const { family } = await setUp(driver);
  const parent = await openAs(family.owner, { notifications: 'denied' });
  const banner = parent.getByText('Notifications are off');
  await expect(banner).toBeVisible();

  await buildPayday(driver, family);
  expect(await lastText(driver, family.phone)).toMatch(/\$5\.00.*YES/s);
  await expect(parent.getByRole('button', { name: '1 payday' })).toBeVisible();
  await snap(parent, 'home-notices-off');

  await parent.getByRole('button', { name: 'Turn on notifications' }).click();
  await expect(banner).toBeHidden();
  await snap(parent, 'home-parent');
});

test('approvals and texts work while the notifier throws', async ({
  driver,
  openAs,
}) => {
  const { family, maya, records } = await setUp(driver);
  const [parent, child] = await Promise.all(
    [family.owner, maya.signIn].map(one =>
      openAs(one, { notifications: 'broken' }),
    ),
  );

  await child.getByRole('checkbox', { name: 'Feed the cat' }).click();
  await parent.getByRole('tab', { name: 'Approvals, 1 waiting' }).click();
  await parent.getByRole('button', { name: 'Approve Feed the cat' }).click();
  await expect.poll(() => records().list(waitingInstances())).toEqual([]);
  await runPayday(driver, family);

  await expect(child.getByRole('group', { name: 'Save $3.00' })).toBeVisible();
});
