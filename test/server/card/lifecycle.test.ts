import { cardOrder, orderCard } from '../../../dev/driver/card';
import { MAX_CARD_ORDERS } from '../../../domain/calls/card';
import { HOUR } from '../../../domain/days';
import { openCards } from '../../../domain/queries/card';
import { outboxOf } from '../../../domain/queries/household';
import { refusalOf } from '../../support/server';
import { withCard, withChild } from './setUp';

test('a card is issued to the parent, and the issuer follows each change of status', async () => {
  const { driver, family, child, issuer, cardOf } = await withChild();
  const typed = { state: ' new york ', zip: '12203 1234' };
  const cardId = await orderCard(driver, family, child.id, typed);

  expect(await issuer.issued(cardId)).toMatchObject({
    holder: { name: 'Dana Rivera', phone: family.phone },
    nameOnCard: 'Maya',
    address: { state: 'NY', zip: '12203-1234' },
    status: 'inactive',
    last4: (await cardOf(cardId)).last4,
  });
  const outbox = await driver
    .read(family.familyId)
    .list(outboxOf(family.familyId));
  expect(JSON.stringify([outbox, await cardOf(cardId)])).not.toContain('Maple');

  for (const [call, input, ours, theirs] of [
    ['activateCard', {}, 'active', 'active'],
    ['freezeCard', { frozen: true }, 'frozen', 'inactive'],
    ['activateCard', {}, 'frozen', 'inactive'],
    ['freezeCard', { frozen: false }, 'active', 'active'],
    ['closeCard', {}, 'closed', 'closed'],
    ['closeCard', {}, 'closed', 'closed'],
  ]) {
    await driver.call(family.owner, call, { cardId, ...input });
    await driver.settle();
    expect((await cardOf(cardId)).status).toBe(ours);
    expect((await issuer.issued(cardId)).status).toBe(theirs);
  }
  const thaw = driver.call(family.owner, 'freezeCard', {
    cardId,
    frozen: false,
  });
  expect((await refusalOf(thaw)).code).toBe('cardClosed');
});

test('a child has one open card: a replacement closes the last, up to a limit', async () => {
  const { driver, family, child, issuer } = await withChild();
  const order = changes => orderCard(driver, family, child.id, changes);
  const { operationId } = cardOrder(child.id);
  const first = await order({ operationId });

  expect(await order({ operationId })).toBe(first);
  expect((await refusalOf(order())).code).toBe('cardExists');

  let replacesId = first;
  for (let count = 1; count < MAX_CARD_ORDERS; count++) {
    replacesId = await order({ replacesId });
  }
  expect((await issuer.issued(first)).status).toBe('closed');
  expect((await refusalOf(order({ replacesId }))).code).toBe('tooManyCards');
  expect(await driver.read(family.familyId).list(openCards())).toMatchObject([
    { id: replacesId },
  ]);
});

test('a bad order names the field at fault', async () => {
  const { driver, family, child } = await withChild();
  for (const [field, value, code] of [
    ['state', 'Narnia', 'badState'],
    ['zip', '1220', 'badZip'],
    ['street', '  ', 'required'],
    ['dailyLimitCents', 50_001, 'amountRange'],
  ]) {
    const order = orderCard(driver, family, child.id, { [field]: value });
    expect(await refusalOf(order)).toMatchObject({ code, field });
  }
});

test('a refused order closes the card, and a lost answer ends with one card', async () => {
  const { driver, family, child, issuer, cardOf } = await withChild();
  await issuer.setBehaviour('reject');
  const refused = await orderCard(driver, family, child.id);
  expect(await cardOf(refused)).toMatchObject({
    status: 'closed',
    refused: true,
  });

  await issuer.setBehaviour('loseAnswer');
  const cardId = await orderCard(driver, family, child.id);
  const early = driver.call(family.owner, 'activateCard', { cardId });
  expect((await refusalOf(early)).code).toBe('cardNotIssued');

  await driver.travelTo(driver.world.now() + HOUR);
  expect(await issuer.allIssued()).toMatchObject([
    { last4: (await cardOf(cardId)).last4 },
  ]);
});

test('a card closed before the issuer has answered is closed there too', async () => {
  const { driver, family, child, issuer } = await withChild();
  await issuer.setBehaviour('loseAnswer');
  const cardId = await orderCard(driver, family, child.id);
  await driver.call(family.owner, 'closeCard', { cardId });
  await issuer.setBehaviour('succeed');
  await driver.travelTo(driver.world.now() + HOUR);

  expect((await issuer.issued(cardId)).status).toBe('closed');
});

test('with no issuer, a card can be stopped but not ordered, thawed or used', async () => {
  const { driver, family, child, cardId, hold, spend } = await withCard();
  delete driver.world.gateways.cards;
  const freeze = frozen =>
    driver.call(family.owner, 'freezeCard', { cardId, frozen });

  expect(await driver.call(child.signIn, 'cardAvailability', {})).toEqual({
    available: false,
  });
  await expect(hold(100)).rejects.toThrow('503');
  const replacement = orderCard(driver, family, child.id, {
    replacesId: cardId,
  });
  expect((await refusalOf(replacement)).code).toBe('unavailable');
  await freeze(true);
  expect((await refusalOf(freeze(false))).code).toBe('unavailable');
  expect(await spend()).toBe(1500);
});
