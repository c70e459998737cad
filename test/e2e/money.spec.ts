import { addChild, startFamily } from '../../dev/driver/family';
import {
  balancesOf,
  fund,
  giveMoney,
  moveMoney,
  payBonus,
} from '../../dev/driver/money';
import { runPayday } from '../../dev/driver/payday';
import { expect, show, snap, test } from './support';
import { exactly, words } from './support/find';

const { button, group: balance } = exactly;
const amount = page => page.getByRole('textbox', { name: 'Amount' });

async function household(driver) {
  const family = await startFamily(driver);
  return { family, maya: await addChild(driver, family) };
}

async function sendBonus(page, typed) {
  await show(page, 'Bonus', {});
  await amount(page).fill(typed);
  await button(page, `Pay Maya $${typed}`).click();
}

/** Lets the call reach the server, and loses its answer. */
async function dropAnswer(route) {
  await route.fetch();
  await route.abort();
}

test('acceptance 7: a child moves 4.00 to Save, and both tiles change at once', async ({
  driver,
  openAs,
}) => {
  const { family, maya } = await household(driver);
  await giveMoney(driver, family, maya.id, { spend: 1000 });
  const child = await openAs(maya.signIn);
  const held = [];
  await child.route('**/moveMoney', route => held.push(route), { times: 2 });
  const nextCall = async () => {
    await expect.poll(() => held.length).toBe(1);
    return held.pop();
  };

  await button(child, 'Move money').click();
  await amount(child).fill('10,01');
  await button(child, 'Move $10.01 to Save').click();
  await expect(child.getByRole('alert')).toHaveText(
    'Not enough in Spend. It has $10.00.',
  );
  await amount(child).fill('4');
  await button(child, 'Move $4.00 to Save').dblclick();

  for (const tile of ['Spend $6.00', 'Save $4.00']) {
    await expect(balance(child, tile)).toHaveAttribute('aria-busy', 'true');
  }
  await snap(child, 'move-pending');
  await (await nextCall()).continue();
  await expect(words(child, 'Moved $4.00 to Save')).toBeVisible();
  await expect(balance(child, 'Spend $6.00')).not.toHaveAttribute(
    'aria-busy',
    'true',
  );
  expect(await balancesOf(driver, family, maya.id)).toEqual({
    save: 400,
    share: 0,
    spend: 600,
  });

  await test.step('a move that the server refuses goes back, with the reason', async () => {
    await button(child, '$5.00').click();
    await button(child, 'Move $5.00 to Save').click();
    await expect(balance(child, 'Save $9.00')).toBeVisible();
    const call = await nextCall();
    await moveMoney(driver, family.owner, maya.id, 'spend', 'share', 200);
    await call.continue();
    await expect(child.getByRole('alert')).toContainText(
      'Not enough in Spend. It has $4.00.',
    );
    await expect(balance(child, 'Save $4.00')).toBeVisible();
    await expect(amount(child)).toHaveValue('5.00');
    await snap(child, 'move-refused');
  });

  await test.step('leaving Save asks a parent', async () => {
    await child
      .getByRole('radiogroup', { name: 'From' })
      .getByRole('radio', { name: 'Save' })
      .click();
    await amount(child).fill('$1');
    await button(child, 'Ask to move $1.00').click();
    await expect(
      words(child, 'You asked to move $1.00 to Spend'),
    ).toBeVisible();
    await expect(balance(child, 'Save $4.00')).toBeVisible();
    await snap(child, 'move-asked');
  });
});

test('acceptance 8: a 2.00 bonus reaches Spend at once', async ({
  driver,
  openAs,
}) => {
  const { family, maya } = await household(driver);
  await fund(driver, family, 1000);
  const [parent, child] = await Promise.all([
    openAs(family.owner),
    openAs(maya.signIn),
  ]);
  await expect(balance(child, 'Spend $0.00')).toBeVisible();

  await button(parent, 'Quick actions').click();
  await parent
    .getByRole('dialog')
    .getByRole('button', { name: /^Bonus/ })
    .click();
  await amount(parent).fill('2');
  await parent
    .getByRole('textbox', { name: 'Message' })
    .fill('Great report card!');
  await snap(parent, 'bonus');
  await button(parent, 'Pay Maya $2.00').click();

  await expect(balance(child, 'Spend $2.00')).toBeVisible();
  await expect(words(child, '“Great report card!”')).toBeVisible();
  await expect(balance(parent, 'Family balance $8.00')).toBeVisible();
  await snap(child, 'bonus-note');

  await test.step('a mistake is taken back, and the child sees that', async () => {
    await show(parent, 'Bonus', {});
    await parent.getByRole('button', { name: /^Great report card!/ }).click();
    await expect(button(parent, 'Take back $2.00')).toBeVisible();
    await snap(parent, 'bonus-take-back');
    await button(parent, 'Take back $2.00').click();
    await expect(balance(child, 'Spend $0.00')).toBeVisible();
    await expect(words(child, '$2.00 was taken back')).toBeVisible();
    await show(child, 'MoneyHistory', { childId: maya.id });
    await expect(child.getByTestId('activity-row')).toHaveText([
      /Bonus taken back.*-\$2\.00/,
      /Bonus\+\$2\.00By Dana/,
    ]);
    await snap(child, 'money-history');
  });
});

test('money: a top-up counts once it is paid, repays what is owed, and releases payday', async ({
  driver,
  openAs,
}) => {
  const { family, maya } = await household(driver);
  await fund(driver, family, 1000);
  await payBonus(driver, family, maya.id, 300);
  const [{ id }] = await driver.controls.payments.checkouts(family.familyId);
  await driver.controls.payments.dispute(id, 'lost');
  await runPayday(driver, family);
  const parent = await openAs(family.owner);
  async function checkOut() {
    const opening = parent.waitForEvent('popup');
    await button(parent, 'Pay $25.00').click();
    return opening;
  }

  await show(parent, 'Bonus', {});
  await amount(parent).fill('2');
  await expect(
    words(parent, 'The family balance is $2.00 short.'),
  ).toBeVisible();
  await snap(parent, 'bonus-short');
  await button(parent, 'Fund now').click();
  await expect(amount(parent)).toHaveValue('10.00');
  await amount(parent).fill('9.99');
  await button(parent, 'Pay $9.99').click();
  await expect(parent.getByRole('alert')).toHaveText(
    'Enter an amount from $10.00 to $1,000.00.',
  );
  await button(parent, '$25.00').click();
  await expect(
    words(parent, '$3.00 of this repays what the family owes'),
  ).toBeVisible();
  await expect(
    words(parent, 'releases the approved payday for Fri, Jan 15'),
  ).toBeVisible();
  await snap(parent, 'fund');

  await button(await checkOut(), 'Decline the card').click();
  await expect(words(parent, "The payment didn't go through")).toBeVisible();
  await snap(parent, 'fund-failed');
  await button(parent, 'Try again').click();
  const checkout = await checkOut();
  await expect(words(parent, 'Waiting for your $25.00')).toBeVisible();
  await snap(parent, 'fund-waiting');
  await button(checkout, 'Pay $25.00').click();

  await expect(
    words(parent, 'The family balance is now $17.00.'),
  ).toBeVisible();
  await expect(
    words(parent, 'payday for Fri, Jan 15 goes ahead'),
  ).toBeVisible();
  await snap(parent, 'fund-paid');
  await button(parent, 'Done').click();
  await button(parent, 'Pay Maya $2.00').click();
  await expect(balance(parent, 'Family balance $15.00')).toBeVisible();
});

test('money: a bonus whose answer is dropped is checked, and pays once', async ({
  driver,
  openAs,
}) => {
  const { family, maya } = await household(driver);
  await fund(driver, family, 1000);
  const parent = await openAs(family.owner);
  await parent.route('**/payBonus', dropAnswer);

  await sendBonus(parent, '2.00');

  await expect(
    words(parent, 'Checking whether that went through'),
  ).toBeVisible();
  await snap(parent, 'bonus-checking');
  await parent.unrouteAll({ behavior: 'wait' });
  await expect(balance(parent, 'Family balance $8.00')).toBeVisible();
  expect(await balancesOf(driver, family, maya.id)).toMatchObject({
    spend: 200,
  });
});

test('money: after a restart, an unanswered call is looked up, and sent again only if wanted', async ({
  driver,
  openAs,
}) => {
  const { family, maya } = await household(driver);
  await fund(driver, family, 1000);
  const parent = await openAs(family.owner);
  const prompt = parent.getByRole('dialog', { name: "This didn't go through" });
  const inSpend = async () => (await balancesOf(driver, family, maya.id)).spend;
  async function restartDuring(typed, network) {
    await parent.route('**/payBonus', network);
    await sendBonus(parent, typed);
    await expect(
      words(parent, 'Checking whether that went through'),
    ).toBeVisible();
    await parent.reload();
    await parent.unrouteAll({ behavior: 'ignoreErrors' });
  }

  await restartDuring('4.00', route => route.abort());
  await expect(prompt).toContainText('A $4.00 bonus for Maya');
  await snap(parent, 'unfinished-operation');
  await button(prompt, 'Forget it').click();

  await restartDuring('2.00', route => route.abort());
  await expect(prompt).toContainText('A $2.00 bonus for Maya');
  expect(await inSpend()).toBe(0);
  await button(prompt, 'Send it now').click();
  await expect(prompt).toBeHidden();
  expect(await inSpend()).toBe(200);

  await restartDuring('1.00', dropAnswer);
  await expect(
    words(parent, 'This went through: A $1.00 bonus for Maya'),
  ).toBeVisible();
  await expect(prompt).toBeHidden();
  expect(await inSpend()).toBe(300);
});

test('money: a child is paid out, and the balance goes back even when a refund fails', async ({
  driver,
  openAs,
}) => {
  const { family, maya } = await household(driver);
  await giveMoney(driver, family, maya.id, { save: 700, spend: 500 });
  const { payments } = driver.controls;
  const parent = await openAs(family.owner);

  await show(parent, 'CashOut', { childId: maya.id });
  await expect(balance(parent, 'Save $7.00')).toBeVisible();
  await button(parent, 'Everything').click();
  await snap(parent, 'cash-out');
  await button(parent, 'Record $12.00 paid out').click();
  await expect(balance(parent, 'Family balance $12.00')).toBeVisible();

  await payments.setBehaviour('reject');
  await show(parent, 'Withdraw');
  await button(parent, 'Take out everything').click();
  await expect(words(parent, 'Refunded to your cards')).toBeVisible();
  await snap(parent, 'withdraw');
  await button(parent, 'Take out $12.00').click();
  await expect(
    words(parent, "The card couldn't take the refund."),
  ).toBeVisible();

  await payments.setBehaviour('succeed');
  await button(parent, 'Take out everything').click();
  await expect(words(parent, 'Paid out to you')).toBeVisible();
  await snap(parent, 'withdraw-payout');
  await button(parent, 'Take out $12.00').click();
  await expect(words(parent, 'Payout to your bank')).toBeVisible();
  await expect(balance(parent, 'Family balance $0.00')).toBeVisible();
  await snap(parent, 'withdraw-done');
});
