import { addChild } from '../../../dev/driver/family';
import { giveMoney, moveMoney } from '../../../dev/driver/money';
import { approveRequest } from '../../../dev/driver/spend';
import { newId } from '../../../domain/ids';
import { refusalOf } from '../../support/server';
import { newHousehold } from './household';

async function holding(areas) {
  const household = await newHousehold();
  const { driver, family, child } = household;
  await giveMoney(driver, family, child.id, areas);
  const move = (from, to, amount, as = child.signIn) =>
    moveMoney(driver, as, child.id, from, to, amount);
  return { ...household, move };
}

test('a child moves only what an area holds, to another area, and only their own', async () => {
  const { driver, family, move, books } = await holding({ spend: 1000 });
  const sibling = await addChild(driver, family, { displayName: 'Ben' });

  expect(await move('spend', 'save', 400)).toEqual({ requestId: null });

  expect(await refusalOf(move('spend', 'share', 601))).toMatchObject({
    code: 'insufficientArea',
    params: { area: 'spend', balanceCents: 600 },
  });
  expect(await refusalOf(move('spend', 'spend', 100))).toMatchObject({
    code: 'sameArea',
  });
  expect(await refusalOf(move('spend', 'save', -100))).toMatchObject({
    code: 'amountRange',
  });
  expect(
    await refusalOf(move('spend', 'save', 100, sibling.signIn)),
  ).toMatchObject({ code: 'notAllowed' });
  expect(await books()).toMatchObject({ save: 400, share: 0, spend: 600 });
});

test('a double tap on moving 6.00 out of 15.00 leaves 9.00', async () => {
  const { driver, child, books } = await holding({ spend: 1500 });
  const input = {
    operationId: newId(),
    childId: child.id,
    from: 'spend',
    to: 'save',
    amountCents: 600,
  };
  const tap = () => driver.call(child.signIn, 'moveMoney', input);

  await Promise.all([tap(), tap()]);

  expect(await books()).toMatchObject({ spend: 900, save: 600 });
});

test('two moves at once cannot take an area below zero', async () => {
  const { family, move, books } = await holding({ spend: 1000 });

  await Promise.allSettled([
    move('spend', 'save', 700),
    move('spend', 'share', 700, family.owner),
  ]);

  const { save, share, spend } = await books();
  expect([spend, save + share]).toEqual([300, 700]);
});

test("leaving Save waits for a parent's approval, unless a parent does it or the family allows it", async () => {
  const { driver, family, move, books } = await holding({ save: 1000 });

  expect(await refusalOf(move('save', 'spend', 1001))).toMatchObject({
    code: 'insufficientArea',
  });
  const { requestId } = await move('save', 'spend', 400);
  expect(await books()).toMatchObject({ save: 1000, spend: 0 });
  expect(await approveRequest(driver, family.owner, requestId)).toMatchObject({
    kind: 'save_withdraw',
    status: 'fulfilled',
  });
  expect(await books()).toMatchObject({ save: 600, spend: 400 });

  await move('save', 'share', 100, family.owner);
  await driver.call(family.owner, 'updateSettings', {
    requireSaveApproval: false,
  });
  await move('save', 'share', 200);
  expect(await books()).toMatchObject({ save: 300, share: 300, spend: 400 });
});
