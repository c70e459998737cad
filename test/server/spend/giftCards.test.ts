import { addChild } from '../../../dev/driver/family';
import { askForGiftCard } from '../../../dev/driver/spend';
import { ALL_COLLECTIONS } from '../../../domain/allCollections';
import {
  MAX_UNUSED_GIFT_CARDS,
  unusedGiftCardsOf,
  usedGiftCardsOf,
} from '../../../domain/queries/giftCards';
import { GiftCards, GiftCodes } from '../../../domain/records/giftCards';
import { refusalOf } from '../../support/server';
import { childWith } from './scene';

async function childWithCard() {
  const scene = await childWith({ spend: 1500 });
  const { driver, child } = scene;
  const { id } = await scene.approve(askForGiftCard(driver, child, 1000));
  const [order] = await driver.controls.giftCards.orders();
  const named = { childId: child.id, giftCardId: id };
  return { ...scene, id, named, code: order.answer.receipt.code };
}

test('a brand sells only its own amounts', async () => {
  const { driver, child } = await childWith({ spend: 10_001 });
  const outcome = (brandId, amount) =>
    askForGiftCard(driver, child, amount, brandId).then(
      () => 'asked',
      error => error.reason.code,
    );
  expect(await outcome('pixel-burrow', 1000)).toBe('asked');
  expect(await outcome('pixel-burrow', 1500)).toBe('amountNotSold');
  expect(await outcome('threadlark', 499)).toBe('amountNotSold');
  expect(await outcome('threadlark', 500)).toBe('asked');
  expect(await outcome('threadlark', 10_000)).toBe('asked');
  expect(await outcome('threadlark', 10_001)).toBe('amountNotSold');
  expect(await outcome('no/such/brand', 1000)).toBe('notFound');
});

test('a code is revealed to its child and to a parent, and not to a sibling', async () => {
  const { driver, family, child, named, code } = await childWithCard();
  for (const person of [child.signIn, family.owner]) {
    expect(await driver.call(person, 'revealGiftCode', named)).toEqual({
      code,
    });
  }
  const sibling = await addChild(driver, family, { displayName: 'Ben' });
  const peek = childId =>
    refusalOf(
      driver.call(sibling.signIn, 'revealGiftCode', { ...named, childId }),
    );
  expect((await peek(child.id)).code).toBe('notAllowed');
  expect((await peek(sibling.id)).code).toBe('notFound');
});

test('no record holds a code in the clear, and a copy of the sealed one cannot be read', async () => {
  const { driver, child, id, named, code, read, multiply } =
    await childWithCard();
  await driver.call(child.signIn, 'revealGiftCode', named);
  const stored = JSON.stringify(
    await Promise.all(
      ALL_COLLECTIONS.map(collection =>
        read().list({ collection, limit: 100 }),
      ),
    ),
  );
  expect(stored).toContain('codeEncrypted');
  expect(stored).not.toContain(code);

  for (const collection of [GiftCards, GiftCodes]) {
    await multiply(collection, await read().need(collection, id), 1);
  }
  await expect(
    driver.call(child.signIn, 'revealGiftCode', {
      ...named,
      giftCardId: 'copy0',
    }),
  ).rejects.toThrow(/authenticate/);
});

test('a card marked as used keeps its code, and can be marked back', async () => {
  const { driver, child, named, code, read } = await childWithCard();
  async function mark(used) {
    await driver.call(child.signIn, 'markGiftCard', { ...named, used });
    const lists = [unusedGiftCardsOf, usedGiftCardsOf].map(query =>
      read().list(query(child.id)),
    );
    return (await Promise.all(lists)).map(list => list.length);
  }
  expect(await mark(true)).toEqual([0, 1]);
  expect(await driver.call(child.signIn, 'revealGiftCode', named)).toEqual({
    code,
  });
  expect(await mark(false)).toEqual([1, 0]);
});

test('the Wallet takes no more unused cards than it can show', async () => {
  const { driver, child, id, named, read, multiply, approve } =
    await childWithCard();
  await multiply(
    GiftCards,
    await read().need(GiftCards, id),
    MAX_UNUSED_GIFT_CARDS - 1,
  );
  expect((await refusalOf(askForGiftCard(driver, child, 100))).code).toBe(
    'tooManyGiftCards',
  );
  await driver.call(child.signIn, 'markGiftCard', { ...named, used: true });
  await approve(askForGiftCard(driver, child, 100));
  const markBack = driver.call(child.signIn, 'markGiftCard', {
    ...named,
    used: false,
  });
  expect((await refusalOf(markBack)).code).toBe('tooManyGiftCards');
});
