import { activeCard, orderCard, swipe } from '../../../dev/driver/card';
import { addCoParent } from '../../../dev/driver/family';
import { balancesOf, giveMoney } from '../../../dev/driver/money';
import { lastText } from '../../../dev/driver/payday';
import { withChild } from './setUp';

const INITIAL_SPEND_CENTS = 1500;

let driver;
let family;
let child;
let coParent;
let getCard;

beforeEach(async () => {
  ({ driver, family, child, cardOf: getCard } = await withChild());
  coParent = await addCoParent(driver, family);
  await giveMoney(driver, family, child.id, { spend: INITIAL_SPEND_CENTS });
});

// `orderCard` and `activeCard` call the backend as `owner`, who becomes the cardholder.
function createOrderedCard(cardholderSignIn) {
  return orderCard(driver, { owner: cardholderSignIn }, child.id);
}

function createActiveCard(cardholderSignIn) {
  return activeCard(driver, { owner: cardholderSignIn }, child.id);
}

async function leaveFamily() {
  await driver.call(coParent.signIn, 'leaveFamily', {});
  await driver.settle();
}

async function getCardStatus(cardId) {
  const card = await getCard(cardId);
  return card.status;
}

test("removeCoParent closes the co-parent's card", async () => {
  const cardId = await createActiveCard(coParent.signIn);

  await driver.call(family.owner, 'removeCoParent', { parentId: coParent.id });

  expect(await getCardStatus(cardId)).toBe('closed');
});

test("leaveFamily closes the co-parent's card at the issuer", async () => {
  const cardId = await createActiveCard(coParent.signIn);

  await leaveFamily();

  const issuedCard = await driver.controls.cards.issued(cardId);
  expect(issuedCard.status).toBe('closed');
});

test('leaveFamily closes a card that has not been activated', async () => {
  const cardId = await createOrderedCard(coParent.signIn);

  await leaveFamily();

  expect(await getCardStatus(cardId)).toBe('closed');
});

test("leaveFamily does not close the owner's card", async () => {
  const cardId = await createActiveCard(family.owner);

  await leaveFamily();

  expect(await getCardStatus(cardId)).toBe('active');
});

test('a hold that expires after the card closes returns to Spend', async () => {
  const cardId = await createActiveCard(coParent.signIn);
  const { purchase, approved } = await swipe(driver, cardId, 400);
  expect(approved).toBe(true);
  await leaveFamily();

  await driver.controls.cards.tell(purchase, { kind: 'expiry' });

  const balances = await balancesOf(driver, family, child.id);
  expect(balances.spend).toBe(INITIAL_SPEND_CENTS);
});

test('the owner receives an SMS that names the closed card', async () => {
  await createActiveCard(coParent.signIn);

  await leaveFamily();

  expect(await lastText(driver, family.phone)).toContain(
    "Maya's Spend Card was in Sam's name",
  );
});

test('the owner receives a push notification about the closed card', async () => {
  await createActiveCard(coParent.signIn);
  await driver.call(family.owner, 'registerPush', { address: 'owner' });

  await leaveFamily();

  expect(await driver.controls.push.inbox('owner')).toMatchObject([
    { message: { kind: 'cardholderLeft', childId: child.id, name: 'Maya' } },
  ]);
});

test('the child receives a push notification about the closed card', async () => {
  await createActiveCard(coParent.signIn);
  await driver.call(child.signIn, 'registerPush', { address: 'child' });

  await leaveFamily();

  expect(await driver.controls.push.inbox('child')).toMatchObject([
    { message: { kind: 'cardholderLeft', childId: child.id } },
  ]);
});
