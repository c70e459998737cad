import { cashOut, fund, payBonus, startTopUp } from '../../../dev/driver/money';
import { paydayOn, runPayday } from '../../../dev/driver/payday';
import { HOUR } from '../../../domain/days';
import { newId } from '../../../domain/ids';
import { pendingTopUps } from '../../../domain/queries/funding';
import { TopUps } from '../../../domain/records/funding';
import { refusalOf } from '../../support/server';
import { newHousehold } from './household';

test('a top-up is credited on the signed confirmation, and once however often that comes', async () => {
  const { driver, family, processor, books, read } = await newHousehold();
  const { tag, checkoutId, topUpId } = await startTopUp(driver, family, 2500);
  const paid = {
    ...tag,
    kind: 'paid',
    payment: { paymentId: checkoutId, amountCents: 2500 },
  };

  for (const headers of [{}, { 'x-signature': 'guessed' }]) {
    const request = { url: '/', headers, rawBody: JSON.stringify(paid) };
    expect(await driver.deliver('paymentsWebhook', request)).toEqual({
      status: 403,
    });
  }
  expect(await books()).toMatchObject({ family: 0 });

  await processor.finishCheckout(checkoutId, 'paid');
  await processor.sendEvent(paid);
  await processor.sendEvent({ ...tag, kind: 'failed' });

  expect(await books()).toMatchObject({ family: 2500 });
  expect(await read().need(TopUps, topUpId)).toMatchObject({ status: 'paid' });
});

test('a top-up is from 10.00 to 1,000.00, and a repeat gives the same checkout', async () => {
  const { driver, family, processor } = await newHousehold();
  for (const amount of [999, 100_001]) {
    expect(await refusalOf(startTopUp(driver, family, amount))).toEqual({
      code: 'amountRange',
      field: 'amountCents',
      params: { minCents: 1000, maxCents: 100_000 },
    });
  }
  const input = { operationId: newId(), amountCents: 100_000 };
  const first = await driver.call(family.owner, 'fundFamily', input);

  expect(await driver.call(family.owner, 'fundFamily', input)).toEqual(first);
  expect(await processor.checkouts(family.familyId)).toHaveLength(1);
});

test('a checkout that is declined, cancelled or left closes, and one whose webhook was lost is found', async () => {
  const { driver, family, processor, books, read } = await newHousehold();
  const topUps = [];
  for (const amount of [1000, 2000, 4000, 8000]) {
    topUps.push(await startTopUp(driver, family, amount));
  }
  const [declined, cancelled, , unheard] = topUps;

  await processor.finishCheckout(declined.checkoutId, 'failed');
  await driver.call(family.owner, 'cancelTopUp', {
    topUpId: cancelled.topUpId,
  });
  await processor.finishCheckout(cancelled.checkoutId, 'paid');
  await processor.finishCheckout(unheard.checkoutId, 'paid', {
    loseWebhook: true,
  });
  expect(await books()).toMatchObject({ family: 0 });
  await driver.travelTo(driver.world.now() + HOUR);

  const stored = await Promise.all(
    topUps.map(({ topUpId }) => read().need(TopUps, topUpId)),
  );
  expect(stored.map(({ status }) => status)).toEqual([
    'failed',
    'closed',
    'closed',
    'paid',
  ]);
  expect(await books()).toMatchObject({ family: 8000 });
});

test('a processor that is down, or absent, leaves no top-up waiting', async () => {
  const { driver, family, processor, read } = await newHousehold();
  const refusal = async () =>
    (await refusalOf(startTopUp(driver, family, 1000))).code;
  for (const behaviour of ['reject', 'timeOut', 'loseAnswer']) {
    await processor.setBehaviour(behaviour);
    expect(await refusal()).toBe('checkoutUnavailable');
  }
  delete driver.world.gateways.payments;

  expect(await refusal()).toBe('unavailable');
  expect(await read().list(pendingTopUps())).toEqual([]);
});

test('the family gets what the processor took, and news that fits nothing goes to the operator', async () => {
  const { driver, family, processor, books } = await newHousehold();
  const { tag } = await startTopUp(driver, family, 2500);
  const confirm = (amountCents, changes) =>
    processor.sendEvent({
      ...tag,
      kind: 'paid',
      payment: { paymentId: 'pi/1', amountCents },
      ...changes,
    });

  await confirm(2500, { familyId: 'deleted' });
  await confirm(-2500);
  await confirm(2400);

  expect(await books()).toMatchObject({ family: 2400 });
  expect(driver.reports.map(({ event }) => event)).toEqual([
    'paymentEventUnmatched',
    'paymentEventUnmatched',
    'topUpAmountDiffers',
  ]);
});

test('a top-up releases an approved payday that was held for funds, and records that', async () => {
  const { driver, family, processor, books, read } = await newHousehold();
  expect(await runPayday(driver, family)).toMatchObject({
    heldReason: 'unfunded',
  });

  const { checkoutId, topUpId } = await startTopUp(driver, family, 1000);
  await processor.finishCheckout(checkoutId, 'paid');

  expect(await books()).toMatchObject({
    family: 500,
    save: 250,
    share: 100,
    spend: 150,
  });
  expect(await paydayOn(driver, family, '2027-01-15')).toMatchObject({
    status: 'paid',
  });
  expect((await read().need(TopUps, topUpId)).releasedPaydays).toEqual([
    '2027-01-15',
  ]);
});

describe('a disputed top-up of 20.00, of which a child has 15.00', () => {
  async function disputed(...news) {
    const household = await newHousehold();
    const { driver, family, child, processor } = household;
    const { checkoutId } = await startTopUp(driver, family, 2000);
    await processor.finishCheckout(checkoutId, 'paid');
    await payBonus(driver, family, child.id, 1500);
    for (const status of news) {
      await processor.dispute(checkoutId, status);
    }
    return household;
  }

  test('is taken from the family once, never from the child, and the next top-up repays first', async () => {
    const { driver, family, books, notices } = await disputed(
      'open',
      'open',
      'lost',
    );
    expect(await notices()).toMatchObject([
      { kind: 'topUpDisputed', amountCents: 2000 },
    ]);
    expect(await books()).toMatchObject({ spend: 1500, family: 0, owed: 1500 });

    await fund(driver, family, 1000);
    expect(await books()).toMatchObject({ family: 0, owed: 500 });
    await fund(driver, family, 1200);
    expect(await books()).toMatchObject({ spend: 1500, family: 700, owed: 0 });
  });

  test('comes back once if the dispute fails, even when that news arrives first', async () => {
    const { books, transactions } = await disputed('won', 'open', 'won');

    expect(await books()).toMatchObject({ spend: 1500, family: 500, owed: 0 });
    expect(await transactions('dispute')).toHaveLength(2);
  });

  test("is repaid by paying the child out, without the child's records showing the debt", async () => {
    const { driver, family, child, books, transactions } = await disputed(
      'lost',
    );
    await cashOut(driver, family, child.id, { spend: 600 });

    expect(await books()).toMatchObject({ spend: 900, family: 0, owed: 900 });
    const accounts = (await transactions())
      .filter(({ childId }) => childId === child.id)
      .flatMap(({ legs }) => legs.map(leg => leg.account));
    expect(new Set(accounts)).toEqual(new Set(['family', 'spend']));
  });
});

test('cancelTopUp is refused when the processor times out', async () => {
  const { driver, family, processor, read } = await newHousehold();
  const { topUpId } = await startTopUp(driver, family, 2500);
  await processor.setBehaviour('timeOut');

  const refusal = await refusalOf(
    driver.call(family.owner, 'cancelTopUp', { topUpId }),
  );

  expect(refusal.code).toBe('cancelUnconfirmed');
  expect((await read().need(TopUps, topUpId)).status).toBe('pending');
});
