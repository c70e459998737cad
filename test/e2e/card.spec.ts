import { activeCard, payByCard, swipe } from '../../dev/driver/card';
import { addChild, startFamily } from '../../dev/driver/family';
import { balancesOf, giveMoney } from '../../dev/driver/money';
import { expect, show, snap, test } from './support';
import { button } from './support/find';

async function withSpend(driver, spend, details = {}) {
  const family = await startFamily(driver);
  const child = await addChild(driver, family, details);
  await giveMoney(driver, family, child.id, { spend });
  return { family, child, childId: child.id };
}

const purchaseAt = (page, name) => page.getByRole('group', { name });
const face = page => page.getByRole('group', { name: /^Spend Card,/ });

test('acceptance 11: a frozen card declines a purchase, which is logged', async ({
  driver,
  openAs,
}) => {
  const { family, childId } = await withSpend(driver, 1500);
  const cardId = await activeCard(driver, family, childId);
  const parent = await openAs(family.owner);
  await button(parent, /^Maya/).click();
  await button(parent, /^Spend Card/).click();
  await expect(face(parent)).toContainText('Active');
  await snap(parent, 'card-active');

  await parent.getByRole('switch', { name: 'Freeze card' }).click();
  await expect(face(parent)).toContainText('Frozen');
  await expect(face(parent)).not.toHaveAttribute('aria-busy', 'true');
  expect((await swipe(driver, cardId, 400)).approved).toBe(false);

  await expect(purchaseAt(parent, 'Corner Books')).toContainText(
    /Declined.*The card was frozen.*\$4\.00/,
  );
  expect((await balancesOf(driver, family, childId)).spend).toBe(1500);
  await snap(parent, 'card-frozen');

  await show(parent, 'ParentTabs', { screen: 'Activity' });
  await expect(button(parent, /Corner Books/).last()).toContainText(
    'The card was frozen',
  );
});

test('spend: a card pays up to its daily limit, and declines a cent over it', async ({
  driver,
  openAs,
}) => {
  const { family, child, childId } = await withSpend(driver, 3000);
  const cardId = await activeCard(driver, family, childId, 1000);
  const page = await openAs(child.signIn);
  await show(page, 'SpendCard', { childId });
  const screen = page.getByRole('main');
  await expect(screen).toContainText(/Left to spend today\$10\.00/);

  await payByCard(driver, cardId, 650, 'Corner Books');
  expect((await swipe(driver, cardId, 350, 'Scoops')).approved).toBe(true);
  expect((await swipe(driver, cardId, 1, 'Gumballs')).approved).toBe(false);

  await expect(purchaseAt(page, 'Gumballs')).toContainText(
    'It was over the daily limit',
  );
  await expect(purchaseAt(page, 'Scoops')).toContainText(/Pending.*\$3\.50/);
  await expect(screen).toContainText(
    /Left to spend today\$0\.00.*\$10\.00 of \$10\.00.*In Spend\$20\.00/,
  );
  await snap(page, 'card-child');
  await purchaseAt(page, 'Corner Books').scrollIntoViewIfNeeded();
  await snap(page, 'card-purchases');

  await driver.setClock('2027-01-12T05:00:00Z');
  await expect(screen).toContainText(/Left to spend today\$10\.00/);
});

test('card: a parent orders, activates, limits and closes a card on a small phone', async ({
  driver,
  openAs,
}) => {
  const { family, childId } = await withSpend(driver, 1500, {
    displayName: 'Maximiliana Wolfeschlegelstein',
  });
  const parent = await openAs(family.owner, {
    viewport: { width: 320, height: 640 },
  });
  await show(parent, 'SpendCard', { childId });
  await expect(parent.getByText('No card yet')).toBeVisible();
  await snap(parent, 'card-none');

  await button(parent, 'Order a card').click();
  const field = name => parent.getByRole('textbox', { name });
  await expect(field('City')).toBeAttached();
  await snap(parent, 'card-order');
  await field('Your full legal name').fill('Dana Parker');
  await field('Street address').fill('12 Maple Lane');
  await field('City').fill('Albany');
  await field('State').fill('new york');
  await field('ZIP code').fill('1220');
  await button(parent, 'Order card').click();
  await expect(parent.getByText('Enter a five-digit ZIP code.')).toBeVisible();
  await field('ZIP code').fill('12203');
  await button(parent, 'Order card').click();

  await expect(button(parent, 'Activate card')).toBeEnabled();
  const [issued] = await driver.controls.cards.allIssued();
  await expect(face(parent)).toContainText(issued.last4);
  await snap(parent, 'card-ordered');
  await button(parent, 'Activate card').click();
  await expect(face(parent)).toContainText('Active');

  await button(parent, /^Daily limit/).click();
  await field('Most to spend in a day').fill('7,50');
  await snap(parent, 'card-limit');
  await button(parent, 'Save limit').click();
  await expect(button(parent, /^Daily limit/)).toContainText('$7.50');

  await button(parent, 'Replace or close').click();
  await snap(parent, 'card-end');
  await button(parent, /^Close card/).click();
  await button(parent, 'Close it for good').click();
  await expect(
    parent.getByText(`The card ending in ${issued.last4} is closed`),
  ).toBeVisible();
  await snap(parent, 'card-closed');
});
