import { range, sortBy } from 'es-toolkit';
import { cashOut, fund, giveMoney, withdraw } from '../../../dev/driver/money';
import { HOUR, MINUTE } from '../../../domain/days';
import {
  MAX_REFUNDS_AT_ONCE,
  refundablePayments,
} from '../../../domain/queries/funding';
import { Payments } from '../../../domain/records/funding';
import { transact } from '../../../functions/src/core/work';
import { refusalOf } from '../../support/server';
import { newHousehold } from './household';

async function funded() {
  const household = await newHousehold();
  const { driver, family, processor } = household;
  await fund(driver, family, 2000);
  return {
    ...household,
    takeOut: amount => withdraw(driver, family, amount),
    sent: async () =>
      sortBy(await processor.transfers(family.familyId), ['amountCents']),
  };
}

test('paying a child out returns the money to the family: all of it, or none', async () => {
  const { driver, family, child, books } = await newHousehold();
  await giveMoney(driver, family, child.id, {
    save: 600,
    share: 100,
    spend: 300,
  });
  const payOut = parts => cashOut(driver, family, child.id, parts);

  expect(await refusalOf(payOut({}))).toMatchObject({
    code: 'nothingToPayOut',
  });
  expect(await refusalOf(payOut({ save: 600, share: 101 }))).toMatchObject({
    code: 'insufficientArea',
    params: { area: 'share' },
  });
  await payOut({ save: 600, spend: 1 });

  expect(await books()).toEqual({
    save: 0,
    share: 100,
    spend: 299,
    family: 601,
    owed: 0,
  });
});

test('the balance is refunded to its payments, newest first, with no minimum', async () => {
  const { driver, family, takeOut, sent, books, transactions } = await funded();
  await driver.setClock(driver.world.now() + MINUTE);
  await fund(driver, family, 1000);

  expect(await refusalOf(takeOut(3001))).toMatchObject({
    code: 'insufficientFamily',
    params: { shortCents: 1 },
  });
  expect(await takeOut(1)).toEqual({ refundCents: 1, payoutCents: 0 });
  expect(await takeOut(1499)).toEqual({ refundCents: 1499, payoutCents: 0 });

  const [cent, older, newer] = await sent();
  expect([cent, older, newer].map(({ amountCents }) => amountCents)).toEqual([
    1, 500, 999,
  ]);
  expect(newer.paymentId).toBe(cent.paymentId);
  expect(older.paymentId).not.toBe(cent.paymentId);
  expect(
    (await transactions('withdrawal')).map(({ status }) => status),
  ).toEqual(['posted', 'posted', 'posted']);
  expect(await books()).toMatchObject({ family: 1500 });
});

test('a refund that the bank returns comes back once, and then goes out as a payout', async () => {
  const { processor, takeOut, sent, books, transactions, notices } =
    await funded();
  await takeOut(1500);
  const [{ id, tag }] = await sent();

  await processor.finishTransfer(id, 'rejected');
  await processor.finishTransfer(id, 'rejected');
  await processor.sendEvent({
    ...tag,
    kind: 'transferChanged',
    status: 'succeeded',
  });

  expect(await books()).toMatchObject({ family: 2000 });
  expect(await transactions('withdrawal')).toMatchObject([
    { status: 'failed', reason: 'refundRejected' },
  ]);
  expect(await notices()).toMatchObject([
    { kind: 'withdrawalFailed', amountCents: 1500 },
  ]);
  expect(await takeOut(2000)).toEqual({ refundCents: 0, payoutCents: 2000 });
  expect((await sent())[1]).toMatchObject({
    paymentId: null,
    status: 'succeeded',
  });
  expect(await books()).toMatchObject({ family: 0 });
});

test.each(['timeOut', 'loseAnswer'])(
  'after a %s, a refund stays pending until it is looked up, and is sent once',
  async behaviour => {
    const { driver, processor, takeOut, sent, books, transactions } =
      await funded();
    await processor.setBehaviour(behaviour);
    await takeOut(2000);
    expect(await transactions('withdrawal')).toMatchObject([
      { status: 'pending' },
    ]);

    await processor.setBehaviour('succeed');
    await driver.travelTo(driver.world.now() + HOUR);

    expect(await transactions('withdrawal')).toMatchObject([
      { status: 'posted' },
    ]);
    expect(await sent()).toHaveLength(1);
    expect(await books()).toMatchObject({ family: 0 });
  },
);

test('no payout is made while older payments could take a refund, nor to a lost phone', async () => {
  const { driver, family, read, takeOut, books } = await funded();
  const { familyId, owner } = family;
  const [payment] = await read().list(refundablePayments());
  const store = payments =>
    transact(driver.world, familyId, async work =>
      payments.forEach(one => work.put(Payments, one)),
    );
  const newer = range(MAX_REFUNDS_AT_ONCE).map(number => ({
    ...payment,
    id: `newer${number}`,
    amountCents: 1,
    createdAt: payment.createdAt + 1,
  }));

  await store([{ ...payment, refundable: false }]);
  await driver.call(owner, 'reportLostPhone', {
    parentId: owner.session.userId,
    deviceId: null,
    freezeCards: false,
  });
  expect((await refusalOf(takeOut(2000))).code).toBe('payoutPhoneLost');

  await store([payment, ...newer]);
  expect(await refusalOf(takeOut(2000))).toMatchObject({
    code: 'withdrawInParts',
    params: { refundCents: MAX_REFUNDS_AT_ONCE },
  });
  expect(await books()).toMatchObject({ family: 2000 });
});
