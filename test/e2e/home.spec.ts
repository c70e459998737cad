import { approve, assignChore, tick } from '../../dev/driver/chores';
import { addChild, startFamily, updateChild } from '../../dev/driver/family';
import { fund, giveMoney } from '../../dev/driver/money';
import { buildPayday, paydayOn, travelToMoment } from '../../dev/driver/payday';
import { askToDonate } from '../../dev/driver/spend';
import { expect, snap, test } from './support';
import { button, group } from './support/find';

test('a new family is led to a child, a chore, a device and a top-up', async ({
  driver,
  openAs,
}) => {
  const family = await startFamily(driver);
  const parent = await openAs(family.owner);
  await expect(
    parent.getByRole('heading', { name: /^Add .*child/i }),
  ).toBeVisible();
  await button(parent, 'Back').click();
  await expect(button(parent, 'Add your first child')).toBeVisible();
  await snap(parent, 'home-parent-empty');

  const maya = await addChild(driver, family);
  await driver.call(family.owner, 'revokeDevice', {
    deviceId: maya.signIn.session.deviceId,
  });
  await expect(parent.getByText('1 of 4 steps done')).toBeVisible();
  await snap(parent, 'home-parent-first-steps');
  await button(parent, 'Pick a first chore').click();
  await button(parent, 'Assign Clear the table').click();
  await button(parent, 'Back').click();
  await expect(parent.getByText('2 of 4 steps done')).toBeVisible();
  for (const [step, screen] of [
    ['Pair their device', /^Pair/],
    ['Top up the balance', /^Fund/],
  ]) {
    await button(parent, step).click();
    await expect(parent.getByRole('heading', { name: screen })).toBeVisible();
    await button(parent, 'Back').click();
  }

  await addChild(driver, family, { displayName: 'Ben' });
  await fund(driver, family, 5000);
  await expect(group(parent, 'Family balance $50.00')).toBeVisible();
  await expect(parent.getByText('Get started')).toBeHidden();
  await button(parent, 'Quick actions').click();
  await snap(parent, 'home-quick-actions');
  await button(parent, 'Reward something special').click();
  await expect(
    parent.getByRole('heading', { name: /bonus/i }).first(),
  ).toBeVisible();
});

test('a week of 20 chores and its payday take 4 taps from Parent Home', async ({
  driver,
  openAs,
}) => {
  const family = await startFamily(driver);
  const maya = await addChild(driver, family);
  await fund(driver, family, 10_000);
  const choreIds = [];
  for (const title of ['Bed', 'Cat', 'Dishes', 'Plants', 'Shoes']) {
    choreIds.push(await assignChore(driver, family, [maya.id], { title }));
  }
  for (const day of [11, 12, 13, 14]) {
    await driver.travelTo(`2027-01-${day}T23:00:00Z`);
    for (const choreId of choreIds) {
      await tick(driver, maya, choreId);
    }
  }
  const parent = await openAs(family.owner);
  const taps = [
    '20 chores · 1 payday',
    /^Approve all/,
    'Add $20.00 to this payday',
    /^Approve payday.*\$25\.00/,
  ];

  for (const name of taps) {
    await button(parent, name).click();
  }

  await expect(
    parent.getByRole('tab', { name: 'Approvals', exact: true }),
  ).toBeVisible();
  await expect
    .poll(async () => (await paydayOn(driver, family, '2027-01-15')).status)
    .toBe('approved');
  await travelToMoment(driver, family, 'postAt', '2027-01-15');
  await expect(parent.getByText('All caught up')).toBeVisible();
  await snap(parent, 'home-approvals-empty');
  await parent.getByRole('tab', { name: 'Home' }).click();
  await expect(group(parent, 'Family balance $75.00')).toBeVisible();
  await button(parent, /^Maya/).click();
  await expect(group(parent, 'Save $12.50')).toBeVisible();
  await snap(parent, 'home-child-detail');
  await button(parent, 'Spend Card').scrollIntoViewIfNeeded();
  await snap(parent, 'home-child-detail-more');
});

test("both homes follow other devices, and a child's shows no sibling or family balance", async ({
  driver,
  openAs,
}) => {
  const family = await startFamily(driver);
  const maya = await addChild(driver, family);
  await addChild(driver, family, {
    displayName: 'Bartholomew Wolfeschlegelstein',
    birthDate: '2019-06-01',
  });
  await assignChore(driver, family, [maya.id]);
  const [parent, child] = await Promise.all([
    openAs(family.owner, { viewport: { width: 320, height: 1100 } }),
    openAs(maya.signIn),
  ]);
  const card = button(parent, /^Maya.*Earned/);
  await expect(card).toContainText('0 of 5 chores done');

  await giveMoney(driver, family, maya.id, { share: 300, spend: 700 });
  await expect(group(child, 'Spend $7.00')).toBeVisible();
  await buildPayday(driver, family);
  await askToDonate(driver, maya, 200);
  await child.getByRole('checkbox', { name: 'Feed the cat' }).click();
  await expect(button(parent, '1 chore · 1 request · 1 payday')).toBeVisible();
  await expect(
    parent.getByRole('tab', { name: 'Approvals, 3 waiting' }),
  ).toBeVisible();
  await expect(card).toContainText(
    /1 of 5 chores done.*\$1\.00 more once you approve/,
  );
  await snap(parent, 'home-parent-narrow');

  await approve(driver, family);
  const later = "$1.00 of it comes with next week's payday";
  await expect(card).toContainText(`Earned this week$1.00${later}`);
  await expect(child.getByText(later)).toBeVisible();
  await expect(child.getByText(/Bartholomew|Family balance/)).toHaveCount(0);
  await expect(button(child, 'Settings')).toHaveCount(0);
  await snap(child, 'home-child');
});

test('habits: a child of six uses Child Home by its pictures', async ({
  driver,
  openAs,
}) => {
  const family = await startFamily(driver);
  const leo = await addChild(driver, family, {
    displayName: 'Leo',
    birthDate: '2020-06-01',
  });
  await assignChore(driver, family, [leo.id]);
  await assignChore(driver, family, [leo.id], {
    title: 'Put toys away',
    icon: 'teddy-bear',
  });
  await giveMoney(driver, family, leo.id, {
    save: 1050,
    share: 140,
    spend: 600,
  });
  const child = await openAs(leo.signIn, {
    viewport: { width: 320, height: 1400 },
  });

  await expect(group(child, 'Save $10.50').getByTestId('coin')).toHaveCount(10);
  await expect(group(child, 'Share $1.40').getByTestId('coin')).toHaveCount(1);
  await expect(
    group(child, '4 sleeps to payday').getByTestId('moon'),
  ).toHaveCount(4);
  const toys = child.getByRole('checkbox', { name: 'Put toys away' });
  const { width, height } = await toys.boundingBox();
  expect(Math.min(width, height)).toBeGreaterThan(100);
  await toys.click();
  await expect(toys).toBeChecked();
  await snap(child, 'home-child-pictures');

  await driver.travelTo('2027-01-12T15:00:00Z');
  await expect(child.getByTestId('moon')).toHaveCount(3);
  await expect(toys).not.toBeChecked();

  await updateChild(driver, family, leo.id, { birthDate: '2019-01-12' });
  await expect(child.getByTestId('coin')).toHaveCount(0);
  await expect(group(child, 'Save $10.50')).toBeVisible();
});
