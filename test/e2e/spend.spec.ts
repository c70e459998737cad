import { addChild, startFamily } from '../../dev/driver/family';
import { fund, giveMoney, moveMoney } from '../../dev/driver/money';
import {
  buildPayday,
  lastText,
  paydayOn,
  replyByText,
} from '../../dev/driver/payday';
import {
  approveRequest,
  askForGiftCard,
  askForStock,
  askToDonate,
} from '../../dev/driver/spend';
import { openRequestsOf } from '../../domain/queries/requests';
import { expect, show, snap, test } from './support';
import { exactly, words as text } from './support/find';

const HALF_AN_HOUR_LATER = '2027-01-11T15:30:00Z';
const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

async function childWith(driver, money, details = {}) {
  const family = await startFamily(driver);
  const child = await addChild(driver, family, details);
  await giveMoney(driver, family, child.id, money);
  return { family, child };
}

const { button, group, radio, tab } = exactly;
const typeAmount = (page, amount) =>
  page.getByRole('textbox', { name: 'Amount' }).fill(amount);

async function openApprovals(openAs, family, options?) {
  const parent = await openAs(family.owner, options);
  await tab(parent, /^Approvals/).click();
  return parent;
}

async function askForPixelBurrow(page) {
  await button(page, /^Pixel Burrow/).click();
  await radio(page, '$10.00').click();
  await snap(page, 'gift-card-amount');
  await button(page, 'Ask for $10.00').click();
  await expect(text(page, 'You asked!')).toBeVisible();
}

test('acceptance 9: an approved 10.00 gift card appears in the Wallet, and Spend shows 5.00', async ({
  driver,
  openAs,
}) => {
  const { family, child } = await childWith(driver, { spend: 1500 });
  const page = await openAs(child.signIn);
  await button(page, 'Spend Hub').click();
  await expect(button(page, /^Quillfern/)).toBeVisible();
  await snap(page, 'gift-cards');
  await page.getByRole('searchbox').fill('burrow');
  await expect(button(page, /^Quillfern/)).toBeHidden();
  await askForPixelBurrow(page);
  await snap(page, 'request-sent');
  await button(page, 'Done').click();
  await expect(group(page, 'Spend $15.00')).toBeVisible();

  await button(await openApprovals(openAs, family), 'Approve $10.00').click();
  await expect(group(page, 'Spend $5.00')).toBeVisible();
  await button(page, 'Wallet').click();
  await button(page, /\$10\.00 Pixel Burrow/).click();
  const [{ answer }] = await driver.controls.giftCards.orders();
  const { code } = answer.receipt;
  await expect(text(page, code)).toBeVisible();
  await snap(page, 'gift-code');
  await button(page, 'Copy code').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);

  await button(page, 'Mark as used').click();
  await expect(text(page, 'No gift cards to use')).toBeVisible();
  await button(page, 'Show used').click();
  await expect(button(page, /^Pixel Burrow Used/)).toBeVisible();
  await snap(page, 'wallet-empty');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    code,
  );
});

test('acceptance 9: a provider failure restores Spend to 15.00', async ({
  driver,
  openAs,
}) => {
  const { family, child } = await childWith(driver, { spend: 1500 });
  await driver.controls.giftCards.setBehaviour('timeOut');
  const page = await openAs(child.signIn);
  await button(page, 'Spend Hub').click();
  await askForPixelBurrow(page);
  await button(page, 'Done').click();
  await button(await openApprovals(openAs, family), 'Approve $10.00').click();
  await expect(group(page, 'Spend $5.00')).toBeVisible();

  await driver.controls.giftCards.setBehaviour('reject');
  await driver.travelTo(HALF_AN_HOUR_LATER);
  await expect(group(page, 'Spend $15.00')).toBeVisible();
  await button(page, 'My requests').click();
  await expect(group(page, 'Pixel Burrow gift card')).toContainText(
    'The $10.00 is back in Spend.',
  );
  await button(page, 'Open Wallet').click();
  await expect(text(page, 'No gift cards to use')).toBeVisible();
});

test('acceptance 10: a 5.00 donation is blocked when Share has 3.00', async ({
  driver,
  openAs,
}) => {
  const { family, child } = await childWith(driver, {
    share: 300,
    spend: 1500,
  });
  const page = await openAs(child.signIn, SMALL_PHONE);
  await button(page, 'Spend Hub').click();
  await expect(button(page, /^Quillfern/)).toBeVisible();
  await snap(page, 'gift-cards-small');
  await tab(page, 'Donate').click();
  await button(page, /^Whiskerwick/).click();
  await typeAmount(page, '5.00');
  await button(page, 'Ask a parent').click();

  await expect(text(page, 'Not enough in Share. It has $3.00.')).toBeVisible();
  await snap(page, 'donate-blocked');
  expect(
    await driver.read(family.familyId).list(openRequestsOf(child.id)),
  ).toEqual([]);
});

test('spend: a donation leaves Share and joins the giving so far', async ({
  driver,
  openAs,
}) => {
  const { family, child } = await childWith(driver, { share: 500 });
  await approveRequest(
    driver,
    family.owner,
    await askToDonate(driver, child, 100),
  );
  const page = await openAs(child.signIn);
  await show(page, 'SpendHub', { screen: 'Donate' });
  await radio(page, 'Nature').click();
  await expect(button(page, /^Whiskerwick/)).toBeHidden();
  await button(page, /^Acornfolk/).click();
  await typeAmount(page, '2,5');
  await button(page, 'Ask to give $2.50').click();
  await button(page, 'Done').click();

  await button(await openApprovals(openAs, family), 'Approve $2.50').click();
  await expect(group(page, 'Share $1.50')).toBeVisible();
  await expect(text(page, "You've given $3.50")).toBeVisible();
  await expect(button(page, /^Acornfolk/)).toContainText('You gave $2.50');
  await radio(page, 'All').click();
  await snap(page, 'donate');
});

test('spend: a child buys stock, sees it gain, and sells some and then all', async ({
  driver,
  openAs,
}) => {
  const { family, child } = await childWith(driver, { save: 2000 });
  const page = await openAs(child.signIn);
  await show(page, 'SpendHub', { screen: 'Invest' });
  await expect(text(page, 'up to 15 minutes old')).toBeVisible();
  await snap(page, 'invest');
  await page.getByRole('searchbox').fill('rktl');
  await expect(button(page, /^Wobbleworks/)).toBeHidden();
  await button(page, /^Rocketlark/).click();
  for (const range of ['1 week', '1 year', '1 month']) {
    await radio(page, RegExp(range)).click();
    await expect(
      page.getByRole('img', { name: `to $40.00 in ${range}` }),
    ).toBeVisible();
    await snap(page, `stock-${range.slice(2)}`);
  }
  await button(page, 'Buy').click();
  await typeAmount(page, '10');
  await expect(text(page, 'about 0.25 of a share')).toBeVisible();
  await snap(page, 'stock-buy');
  await button(page, 'Ask to buy $10.00').click();
  await button(page, 'Done').click();
  const parent = await openApprovals(openAs, family);
  await button(parent, 'Approve $10.00').click();
  await expect(text(page, '0.25 of a share')).toBeVisible();

  await driver.controls.broker.setPrice('RKTL', 5000);
  await driver.controls.broker.payDividend('RKTL', 100);
  await driver.setClock(HALF_AN_HOUR_LATER);
  await expect(text(page, '$2.50 more than it cost')).toBeVisible();
  await button(page, 'Sell').scrollIntoViewIfNeeded();
  await snap(page, 'stock-holding');
  await button(page, 'Sell').click();
  await typeAmount(page, '5');
  await button(page, 'Ask to sell $5.00').click();
  await button(page, 'Done').click();
  await button(parent, 'Approve $5.00').click();
  await expect(text(page, '0.15 of a share')).toBeVisible();

  await button(page, 'Sell all').click();
  await button(page, 'Ask to sell all, about $7.50').click();
  await button(page, 'Done').click();
  await button(parent, 'Approve about $7.50').click();
  await expect(text(page, 'What you own')).toBeHidden();
  await button(page, 'Back').click();
  await expect(group(page, 'Save $22.75')).toBeVisible();
});

test('spend: a 20.00 request is approved by text while a payday is also open', async ({
  driver,
  openAs,
}) => {
  const { family, child } = await childWith(driver, { spend: 2500 });
  await fund(driver, family, 1000);
  const { weekEnding } = await buildPayday(driver, family);
  const page = await openAs(child.signIn);
  await button(page, 'Spend Hub').click();
  await button(page, /^Quillfern/).click();
  await typeAmount(page, '20');
  await button(page, 'Ask for $20.00').click();
  await button(page, 'See my requests').click();
  await driver.settle();
  const [yes] = (await lastText(driver, family.phone)).match(/YES \d+/);

  expect(await replyByText(driver, family.phone, 'YES')).toContain('$20.00');
  const request = group(page, 'Quillfern Books gift card');
  await expect(request).toContainText('Waiting for a parent');
  await replyByText(driver, family.phone, yes);
  await expect(request).toContainText("It's in your Wallet.");
  await button(page, 'Back').click();
  await expect(group(page, 'Spend $5.00')).toBeVisible();
  expect((await paydayOn(driver, family, weekEnding)).status).toBe('pending');
});

test('spend: a double tap approves one request, a rejection gives its reason, and a child takes one back', async ({
  driver,
  openAs,
}) => {
  const { family, child } = await childWith(
    driver,
    { save: 500, share: 500, spend: 1500 },
    { displayName: 'Maximiliana Wolfeschlegelstein' },
  );
  await askForGiftCard(driver, child, 1000);
  await moveMoney(driver, child.signIn, child.id, 'save', 'spend', 200);
  await askForGiftCard(driver, child, 1000, 'cafe-sprinkle');
  const parent = await openApprovals(openAs, family, SMALL_PHONE);
  await expect(text(parent, 'From Save, which has $5.00.')).toBeVisible();
  await snap(parent, 'approvals-requests');
  await button(group(parent, /Quillfern/), 'Approve $10.00').dblclick({
    delay: 100,
  });

  const unaffordable = group(parent, /Sprinkledoodle/);
  await expect(unaffordable).toContainText(
    'Not enough in Spend. It has $5.00.',
  );
  await expect(button(unaffordable, 'Approve $10.00')).toBeDisabled();
  await button(unaffordable, 'Reject').click();
  await parent
    .getByRole('textbox', { name: 'Reason' })
    .fill('One card is enough');
  await snap(parent, 'request-reject');
  await button(parent, 'Reject request').click();

  const page = await openAs(child.signIn);
  await show(page, 'MyRequests');
  await expect(group(page, /Sprinkledoodle/)).toContainText(
    'Dana said: “One card is enough”',
  );
  await snap(page, 'my-requests');
  await button(group(page, 'Move from Save to Spend'), 'Take it back').click();
  await expect(group(parent, /Move from Save/)).toBeHidden();
  await expect(group(page, 'Move from Save to Spend')).toContainText([
    'Taken back',
  ]);
});

test("spend: a parent sells a child's stock, and the order waits for the market", async ({
  driver,
  openAs,
}) => {
  const { family, child } = await childWith(driver, {
    save: 2000,
    spend: 1000,
  });
  for (const id of [
    await askForStock(driver, child, 1000),
    await askForStock(driver, child, 1000, 'SPRK.B'),
    await askForGiftCard(driver, child, 1000),
  ]) {
    await approveRequest(driver, family.owner, id);
  }
  const { broker } = driver.controls;
  await broker.setPrice('RKTL', 3000);
  await broker.setPrice('SPRK.B', 4200);
  await broker.closeMarket();
  await driver.setClock(HALF_AN_HOUR_LATER);
  const page = await openAs(family.owner);
  await button(page, /^Maya/).click();
  await button(page, 'Wallet').click();
  await expect(group(page, 'All the stock is worth $21.49')).toBeVisible();
  await expect(button(page, /^Rocketlark/)).toContainText('Down $2.50');
  await snap(page, 'wallet');

  await button(page, /^Rocketlark/).click();
  await button(page, 'Sell all').click();
  await snap(page, 'stock-sell-all');
  await button(page, 'Sell all, about $7.50').click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await expect(text(page, 'market opens (Tomorrow, 9:30 AM)')).toBeVisible();
  await snap(page, 'wallet-order-waiting');
  await broker.openMarket();
  await expect(button(page, /^Rocketlark/)).toBeHidden();
  await button(page, 'Back').click();
  await expect(
    page.getByLabel('Save $7.50').filter({ visible: true }),
  ).toBeVisible();
});

test('spend: a tab whose provider is absent says so, and nothing can be asked for offline', async ({
  driver,
  openAs,
}) => {
  const { child } = await childWith(driver, { share: 500 });
  const page = await openAs(child.signIn);
  // The dev backend has every gateway, so the browser is given the refusal of one that lacks it.
  await page.route('**/listBrands', route =>
    route.fulfill({
      status: 400,
      json: {
        error: {
          status: 'FAILED_PRECONDITION',
          details: { code: 'unavailable' },
        },
      },
    }),
  );
  await button(page, 'Spend Hub').click();
  await expect(text(page, "Gift cards aren't available")).toBeVisible();
  await snap(page, 'gift-cards-unavailable');
  await button(page, 'My requests').click();
  await expect(text(page, 'No requests yet')).toBeVisible();
  await snap(page, 'my-requests-empty');
  await button(page, 'Take a look').click();

  await tab(page, 'Donate').click();
  await button(page, /^Whiskerwick/).click();
  await button(page, '$2.00').click();
  await page.context().setOffline(true);
  await expect(button(page, 'Ask to give $2.00')).toBeDisabled();
  await snap(page, 'donate-offline');
});
