import { approve, assignChore, tick } from '../../dev/driver/chores';
import { addChild, startFamily } from '../../dev/driver/family';
import { fund, giveMoney, payBonus } from '../../dev/driver/money';
import {
  buildPayday,
  lastText,
  paydayOn,
  replyByText,
  runPayday,
  textsTo,
  travelToMoment,
} from '../../dev/driver/payday';
import { expect, show, snap, test } from './support';
import { button, group, openTab } from './support/find';

const FRIDAY = '2027-01-15';
const LONG_NAME = 'Maximiliana Wolfeschlegelstein';
const NARROW = { viewport: { width: 320, height: 640 } };

async function household(driver, funds = 50_00) {
  const family = await startFamily(driver);
  const [maya] = await Promise.all([
    addChild(driver, family),
    fund(driver, family, funds),
  ]);
  const ticked = async (chore, child = maya) =>
    tick(driver, child, await assignChore(driver, family, [child.id], chore));
  return { family, maya, ticked };
}

const paydayCard = page => group(page, 'Payday for Fri, Jan 15');

async function expectTiles(page, save, share, spend) {
  for (const label of [`Save $${save}`, `Share $${share}`, `Spend $${spend}`]) {
    await expect(page.getByLabel(label, { exact: true })).toBeVisible();
  }
}

test('acceptance 4: YES to the Thursday text pays 3.50, 1.40 and 2.10 on Friday', async ({
  driver,
  openAs,
}) => {
  const { family, maya, ticked } = await household(driver);
  await ticked({ title: 'Dishes' });
  await ticked({ title: 'Make the bed' });
  await approve(driver, family);
  const [parent, child] = await Promise.all([
    openAs(family.owner),
    openAs(maya.signIn),
  ]);
  await expect(child.getByText('4 days to payday')).toBeVisible();
  await openTab(parent, 'Approvals');
  await button(parent, /Coming Fri, Jan 15/).click();
  await expect(group(parent, 'Estimate for Fri, Jan 15 $7.00')).toBeVisible();
  await expect(group(parent, /^Maya$/)).toContainText(
    /2 chores\$2\.00Allowance\$5\.00.*Save \$3\.50Share \$1\.40Spend \$2\.10/,
  );
  await snap(parent, 'payday-estimate');

  await buildPayday(driver, family);
  await expect(button(parent, 'Approve payday · $7.00')).toBeVisible();
  await snap(parent, 'payday-pending');
  expect(await lastText(driver, family.phone)).toMatch(/\$7\.00.*YES.*NO/s);
  await replyByText(driver, family.phone, 'YES');
  await expect(child.getByText('Payday is tomorrow')).toBeVisible();
  await expectTiles(child, '0.00', '0.00', '0.00');

  await travelToMoment(driver, family, 'postAt', FRIDAY);
  await expectTiles(child, '3.50', '1.40', '2.10');
  await button(parent, 'Back').click();
  await openTab(parent, 'Activity');
  await expect(button(parent, /^Payday \+/)).toContainText('+$7.00');
});

test('acceptance 5: with no reply by Friday 23:59 the payday is held and no balance changes', async ({
  driver,
  openAs,
}) => {
  const { family, maya } = await household(driver);
  await buildPayday(driver, family);
  await travelToMoment(driver, family, 'expiresAt', FRIDAY);
  const parent = await openAs(family.owner);
  await expect(group(parent, 'Family balance $50.00')).toBeVisible();
  await openTab(parent, 'Approvals');
  await expect(paydayCard(parent)).toContainText(
    'On holdNobody approved it by Friday night',
  );
  await snap(parent, 'payday-unanswered');
  expect((await paydayOn(driver, family, FRIDAY)).status).toBe('held');
  await show(parent, 'ChildDetail', { childId: maya.id });
  await expectTiles(parent, '0.00', '0.00', '0.00');
});

test('acceptance 6: approving beyond the family balance holds the payday with "Fund now"', async ({
  driver,
  openAs,
}) => {
  const { family } = await household(driver, 0);
  await buildPayday(driver, family);
  const parent = await openAs(family.owner);
  await openTab(parent, 'Approvals');
  await button(parent, 'Approve payday · $5.00').click();
  await expect(paydayCard(parent)).toContainText(
    'On holdThe family balance is $5.00 short',
  );
  await expect
    .poll(() => paydayOn(driver, family, FRIDAY))
    .toMatchObject({ status: 'held', heldReason: 'unfunded' });
  await snap(parent, 'payday-unfunded');

  await button(parent, 'Fund now').click();
  await expect(button(parent, 'Pay $10.00')).toBeVisible();
  await fund(driver, family, 10_00);
  await button(parent, 'Back').click();
  await expect(paydayCard(parent)).toContainText('Approved');
});

test('a week of 20 chores and its payday takes four taps', async ({
  driver,
  openAs,
}) => {
  const { family, maya } = await household(driver);
  const children = [
    maya,
    await addChild(driver, family, { displayName: LONG_NAME }),
  ];
  for (let count = 1; count <= 10; count++) {
    const choreId = await assignChore(
      driver,
      family,
      children.map(({ id }) => id),
      { title: `Job ${count}` },
    );
    await Promise.all(children.map(child => tick(driver, child, choreId)));
  }
  await travelToMoment(driver, family, 'postAt');
  const parent = await openAs(family.owner, NARROW);

  await openTab(parent, 'Approvals');
  await button(parent, 'Approve all · $20.00').click();
  await expect(button(parent, 'Approve all')).toBeHidden();
  await expect(button(parent, 'Add $20.00 to this payday')).toBeVisible();
  await snap(parent, 'payday-late-chores-narrow');
  await button(parent, 'Add $20.00 to this payday').click();
  await button(parent, 'Approve payday · $30.00').click();
  await expect(parent.getByText('Paid $30.00')).toBeVisible();

  await show(parent, 'PaydayPreview', {});
  await expect(group(parent, LONG_NAME)).toContainText('10 chores$10.00');
  await snap(parent, 'payday-paid-narrow');
});

test('a parent holds a payday, cancels it and rebuilds it', async ({
  driver,
  openAs,
}) => {
  const { family, maya } = await household(driver);
  await buildPayday(driver, family);
  const parent = await openAs(family.owner);
  const standing = words =>
    parent.getByRole('status').filter({ hasText: words });
  await show(parent, 'PaydayPreview', { paydayId: FRIDAY });
  await button(parent, 'Hold this payday').click();
  await parent.getByRole('textbox', { name: 'Reason' }).fill('Tidy up first');
  await snap(parent, 'payday-hold');
  await button(parent, 'Hold $5.00').click();
  await expect(standing('Dana said no')).toContainText('Tidy up first');

  await button(parent, 'Cancel this payday').click();
  await button(parent, 'Cancel $5.00 payday').click();
  await expect(standing('Canceled')).toBeVisible();
  await snap(parent, 'payday-cancelled');
  await payBonus(driver, family, maya.id, 100, { mode: 'payday' });
  await button(parent, 'Rebuild payday').click();
  await expect(button(parent, 'Approve payday · $6.00')).toBeEnabled();

  await parent.context().setOffline(true);
  await expect(button(parent, 'Approve payday · $6.00')).toBeDisabled();
  await snap(parent, 'payday-offline');
});

test('habits: a pay slip explains every cent, and opening it is a celebration', async ({
  driver,
  openAs,
}) => {
  const { family, maya, ticked } = await household(driver);
  await giveMoney(driver, family, maya.id, { save: 20_00 });
  const [parent, child] = await Promise.all([
    openAs(family.owner),
    openAs(maya.signIn),
  ]);
  await show(parent, 'Interest', {});
  await parent.getByRole('radio', { name: '1%' }).click();
  await expect(parent.getByRole('main')).toContainText(
    'Interest next payday$0.20',
  );
  await expect(
    parent.getByRole('img', { name: /Save grows from \$20\.00/ }),
  ).toBeVisible();
  await snap(parent, 'interest');
  await button(child, 'Pay slips').click();
  await expect(child.getByText('No pay slips yet')).toBeVisible();
  await snap(child, 'pay-slips-empty');
  await button(child, 'Back').click();

  await ticked({ title: 'Rake leaves', icon: 'leaf', valueCents: 175 });
  await runPayday(driver, family);
  await approve(driver, family);
  await driver.travelTo('2027-01-18T15:00Z');
  await ticked({ title: 'Dishes', trusted: true });
  await ticked({ title: 'Wash the car', icon: 'car', valueCents: 300 });
  await payBonus(driver, family, maya.id, 200, {
    mode: 'payday',
    message: 'Great report card',
  });
  await runPayday(driver, family);

  await expect(button(child, 'You got paid $9.97!')).toBeVisible();
  await snap(child, 'pay-slip-new');
  await button(child, 'You got paid $9.97!').click();
  await expect(child.getByText('You earned it')).toBeVisible();
  const rowsOf = name => group(child, name).getByRole('group');
  await expect(rowsOf('Where it came from')).toHaveText([
    /Allowance\$5\.00/,
    /Rake leavesJan 11\sRolled over: approved after .*\$1\.75/,
    /DishesJan 18\$1\.00/,
    /BonusGreat report card\$2\.00/,
    /Interest on Save1% of \$22\.60\$0\.22/,
  ]);
  await expect(rowsOf("How it's split")).toHaveText([
    /Save50%.*\$4\.98/,
    /Share20%.*\$1\.99/,
    /Spend30%.*\$3\.00/,
  ]);
  await expect(rowsOf('Waiting for a parent')).toHaveText([
    /Wash the car.*\$3\.00/,
  ]);
  await snap(child, 'pay-slip');
  await rowsOf('Waiting for a parent').scrollIntoViewIfNeeded();
  await snap(child, 'pay-slip-foot');

  await button(child, 'Back').click();
  await expect(button(child, 'You got paid $5.20!')).toBeVisible();
  await button(child, 'Pay slips').click();
  await expect(button(child, /^Jan/)).toHaveText([
    /Jan 22.*\+\$9\.97/,
    /Jan 15.*\+\$5\.20/,
  ]);
  await snap(child, 'pay-slips');
});

test('habits: a parent runs the week by text in two replies', async ({
  driver,
  openAs,
}) => {
  const { family, maya, ticked } = await household(driver);
  await ticked({ title: 'Dishes' });
  await ticked({ title: 'Make the bed', valueCents: 50 });
  await ticked({ title: 'Walk the dog', valueCents: 200 });
  await travelToMoment(driver, family, 'remindAt');
  const child = await openAs(maya.signIn);
  const text = body => replyByText(driver, family.phone, body);

  expect(await lastText(driver, family.phone)).toContain(
    '3. Walk the dog (Jan 11) $2.00',
  );
  expect(await text('ok 1 3')).toContain('Approved 2 chores ($3.00)');
  await buildPayday(driver, family);
  await expect(child.getByText('Your pay comes to $8.00')).toBeVisible();
  expect(await text('YES')).toContain('It will be paid on Friday');

  await travelToMoment(driver, family, 'postAt', FRIDAY);
  await expectTiles(child, '4.00', '1.60', '2.40');
});

test('habits: Parent Home forecasts the balance, and warns before Thursday', async ({
  driver,
  openAs,
}) => {
  const { family, ticked } = await household(driver, 12_00);
  const parent = await openAs(family.owner);
  await expect(parent.getByText('Covers 2 more paydays')).toBeVisible();
  await snap(parent, 'forecast');

  await ticked({ title: 'Clear the garage', valueCents: 10_00, days: [1] });
  await expect(
    parent.getByText('About $3.00 short for payday on Fri, Jan 15'),
  ).toBeVisible();
  await snap(parent, 'forecast-short');
  await travelToMoment(driver, family, 'remindAt');
  expect(await textsTo(driver, family.phone)).toContainEqual(
    expect.stringContaining('$3.00 short'),
  );
  await fund(driver, family, 10_00);
  await expect(parent.getByText('Covers 1 more payday')).toBeVisible();
});

test('older pay slips come a page at a time', async ({ driver, openAs }) => {
  const { maya } = await household(driver, 0);
  await driver.travelTo('2027-04-12T15:00Z');
  const child = await openAs(maya.signIn);
  await button(child, 'Pay slips').click();
  await expect(button(child, 'Not paid yet')).toHaveCount(12);
  await button(child, 'Show older').click();
  await button(child, 'Jan 15, 2027').click();
  await expect(group(child, 'Maya · Jan 9 – Jan 15 $5.00')).toBeVisible();
  await expect(child.getByText('You earned it')).toBeHidden();
});
