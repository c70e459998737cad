import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { sumBy } from 'es-toolkit';
import { activeCard, payByCard } from '../../dev/driver/card';
import { assignChore, tick } from '../../dev/driver/chores';
import { addChild, startFamily } from '../../dev/driver/family';
import { everyDocument } from '../../dev/driver/household';
import { fund, giveMoney } from '../../dev/driver/money';
import { textsTo } from '../../dev/driver/payday';
import {
  approveRequest,
  askForGiftCard,
  askForStock,
} from '../../dev/driver/spend';
import { recordsAfter } from '../../domain/queries/household';
import { Families, Parents } from '../../domain/records/family';
import { Transactions } from '../../domain/records/ledger';
import { Preferences } from '../../domain/records/notices';
import { expect, snap, test } from './support';
import { button } from './support/find';

const goBack = page =>
  page.getByRole('button', { name: 'Back', exact: true }).click();

test("household: a changed text time moves Thursday's text", async ({
  driver,
  openAs,
}) => {
  const family = await startFamily(driver);
  await addChild(driver, family);
  const parent = await openAs(family.owner);
  await button(parent, 'Settings').click();
  await expect(button(parent, /^Thursday's text/)).toContainText('8:00 AM');
  await snap(parent, 'settings');

  await button(parent, /^Thursday's text/).click();
  await parent.getByLabel('Send it at').fill('17:30');
  await snap(parent, 'settings-text-time');
  await button(parent, 'Save changes').click();
  await expect(button(parent, /^Thursday's text/)).toContainText('5:30 PM');

  const paydayTexts = async () =>
    (await textsTo(driver, family.phone)).filter(text => text.includes('YES'));
  await driver.travelTo('2027-01-14T22:28:00Z');
  expect(await paydayTexts()).toEqual([]);
  await driver.travelTo('2027-01-14T22:30:00Z');
  expect(await paydayTexts()).toHaveLength(1);
});

test('household: every other setting is saved, and waits for a connection', async ({
  driver,
  openAs,
}) => {
  const family = await startFamily(driver);
  await addChild(driver, family);
  const stored = collection => async () =>
    (await driver.read(family.familyId).list(recordsAfter(collection)))[0] ??
    {};
  const parent = await openAs(family.owner, {
    viewport: { width: 320, height: 640 },
  });
  const toggle = name => parent.getByRole('switch', { name });
  await button(parent, 'Settings').click();

  await button(parent, /^The Parkers/).click();
  await parent
    .getByRole('textbox', { name: 'Family name' })
    .fill('The Featherstonehaugh-Nováks');
  await button(parent, /^Time zone/).click();
  await parent.getByRole('radio', { name: /Chicago/ }).click();
  await snap(parent, 'settings-family');
  await button(parent, 'Save changes').click();
  await toggle('Approve moves out of Save').click();
  await parent.getByRole('radio', { name: 'Spend' }).click();
  await snap(parent, 'settings-rules');
  await toggle('Text messages').click();
  await toggle('App notifications').click();

  await expect.poll(stored(Families)).toMatchObject({
    name: 'The Featherstonehaugh-Nováks',
    timezone: 'America/Chicago',
    requireSaveApproval: false,
    stockArea: 'spend',
  });
  await expect.poll(stored(Parents)).toMatchObject({ smsOptIn: false });
  await expect.poll(stored(Preferences)).toMatchObject({ notices: false });
  await snap(parent, 'settings-notifications');

  await button(parent, /^How it works/).click();
  await expect(parent.getByText(/Each Thursday at 8:00 AM/)).toBeVisible();
  await snap(parent, 'settings-help');
  await goBack(parent);

  await parent.context().setOffline(true);
  await expect(toggle('Text messages')).toBeDisabled();
  await expect(toggle('Approve moves out of Save')).toBeDisabled();
  await snap(parent, 'settings-offline');
  await parent.getByRole('radio', { name: 'Dark' }).click();
  await expect(parent.getByRole('heading', { name: 'Appearance' })).toHaveCSS(
    'color',
    'rgb(230, 225, 229)',
  );
});

test('household: an export holds every transaction', async ({
  driver,
  openAs,
}) => {
  const family = await startFamily(driver);
  const child = await addChild(driver, family);
  await giveMoney(driver, family, child.id, {
    save: 500,
    share: 200,
    spend: 300,
  });
  await tick(
    driver,
    child,
    await assignChore(driver, family, [child.id], { title: '=1+1' }),
  );
  const parent = await openAs(family.owner);
  await button(parent, 'Settings').click();
  await button(parent, /^Export your data/).click();
  async function download(name) {
    const [file] = await Promise.all([
      parent.waitForEvent('download'),
      button(parent, name).click(),
    ]);
    expect(file.suggestedFilename()).toMatch(/^tidypenny-2027-01-11-/);
    return readFile(await file.path(), 'utf8');
  }

  const rows = parse(await download('Export spreadsheet'), {
    columns: true,
    bom: true,
  });
  const records = JSON.parse(await download('Export records'));
  await snap(parent, 'export');

  const stored = await driver
    .read(family.familyId)
    .list(recordsAfter(Transactions));
  const ids = stored.map(({ id }) => id);
  expect(ids).toHaveLength(4);
  expect(rows.map(row => row.ID)).toEqual(expect.arrayContaining(ids));
  expect(rows.at(-1)).toMatchObject({ Child: 'Maya', Description: "'=1+1" });
  expect(records.transactions).toEqual(stored);
});

test('household: a child is paid out and deleted, and their tablet is signed out', async ({
  driver,
  openAs,
}) => {
  const family = await startFamily(driver);
  const child = await addChild(driver, family);
  await addChild(driver, family, { displayName: 'Ben' });
  await giveMoney(driver, family, child.id, { spend: 1200 });
  const [parent, tablet] = await Promise.all([
    openAs(family.owner),
    openAs(child.signIn),
  ]);
  await expect(tablet.getByText('$12.00').first()).toBeVisible();
  await button(parent, /^Maya/).click();
  await button(parent, /^Edit/).click();
  await button(parent, 'Delete Maya').click();
  await expect(parent.getByText('$12.00 to pay out')).toBeVisible();
  await expect(button(parent, 'Delete Maya')).toBeDisabled();
  await snap(parent, 'delete-child');

  await payOut(parent);
  await button(parent, 'Delete Maya').click();
  await snap(parent, 'delete-child-confirm');
  await button(parent, 'Delete for good').click();

  await expect(parent.getByText('Maya was deleted')).toBeVisible();
  await expect(button(parent, /^Ben/)).toBeVisible();
  await expect(button(parent, /^Maya/)).toBeHidden();
  await expect(tablet.getByText('Maya')).toHaveCount(0);
});

async function payOut(parent) {
  await button(parent, 'Pay out').click();
  await button(parent, 'Everything').click();
  await button(parent, /^Record/).click();
}

test('household: a family with balances, stock and a card leaves with every cent, and leaves no data', async ({
  driver,
  openAs,
}) => {
  const family = await startFamily(driver);
  const child = await addChild(driver, family);
  await fund(driver, family, 1000);
  await giveMoney(driver, family, child.id, {
    save: 2000,
    share: 300,
    spend: 1700,
  });
  await approveRequest(
    driver,
    family.owner,
    await askForStock(driver, child, 1000),
  );
  await approveRequest(
    driver,
    family.owner,
    await askForGiftCard(driver, child, 500),
  );
  await payByCard(driver, await activeCard(driver, family, child.id), 199);
  await driver.controls.broker.setPrice('RKTL', 8000);
  const parent = await openAs(family.owner);
  await button(parent, 'Settings').click();
  await button(parent, /^Delete account/).click();
  await expect(parent.getByText('5 things to settle first')).toBeVisible();
  await snap(parent, 'delete-family');

  await button(parent, 'Sell stock').click();
  await button(parent, /Rocketlark/).click();
  await button(parent, 'Sell all').click();
  await button(parent, /^Sell all, about/).click();
  await button(parent, 'Done').click();
  await goBack(parent);
  await goBack(parent);
  await expect(parent.getByText('$43.01 to pay out')).toBeVisible();

  await button(parent, 'Close the card').click();
  await button(parent, 'Replace or close').click();
  await button(parent, /^Close card/).click();
  await button(parent, 'Close it for good').click();
  await goBack(parent);

  await button(parent, 'Keep the codes').click();
  await expect(button(parent, "I've saved them")).toBeDisabled();
  await button(parent, 'Show the codes').click();
  await expect(parent.getByText(/^\w{4}-\w{4}-\w{4}$/)).toBeVisible();
  await snap(parent, 'delete-gift-codes');
  await button(parent, "I've saved them").click();

  await payOut(parent);
  await expect(parent.getByText('$53.01 to take out')).toBeVisible();
  await button(parent, 'Take it out').click();
  await button(parent, 'Take out everything').click();
  await button(parent, 'Take out $53.01').click();
  await expect(
    parent.getByRole('status').getByText('on its way to you'),
  ).toBeVisible();
  await goBack(parent);

  await expect(button(parent, 'Delete family')).toBeEnabled();
  await snap(parent, 'delete-family-ready');
  await button(parent, 'Delete family').click();
  await button(parent, 'Delete for good').click();
  await expect(parent.getByText('Your family was deleted')).toBeVisible();
  await driver.settle();

  // 50.00 came in and the stock gained 10.00. The gift card took 5.00 and the shop 1.99.
  const sent = await driver.controls.payments.transfers(family.familyId);
  expect(
    sumBy(sent, one => (one.status === 'succeeded' ? one.amountCents : 0)),
  ).toBe(5301);
  const left = Object.values(await everyDocument(driver));
  expect(left.filter(({ purgeAt }) => !purgeAt)).toEqual([]);
  expect(JSON.stringify(left)).not.toMatch(
    new RegExp(`\\b(Maya|Dana|Parkers|Maple)\\b|${family.phone.slice(2)}`),
  );
  expect((await driver.world.auth.listUsers()).users).toEqual([]);
  expect(await parent.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /"(Maya|The Parkers)/,
  );
});
