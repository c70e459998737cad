import { orderCard, swipe } from '../../../dev/driver/card';
import { moveMoney } from '../../../dev/driver/money';
import { withCard } from './setUp';

test('a hold leaves Spend at once, and a repeat of it takes nothing more', async () => {
  const { issuer, hold, spend, loggedFor } = await withCard();
  const { purchase, approved } = await hold(400);

  expect(approved).toBe(true);
  expect(await issuer.authorize(purchase)).toBe(true);
  expect(await issuer.authorize({ ...purchase, amountCents: 401 })).toBe(false);
  expect(await spend()).toBe(1100);
  expect(await loggedFor(purchase)).toMatchObject([
    {
      type: 'card_spend',
      status: 'pending',
      fromArea: 'spend',
      amountCents: 400,
    },
  ]);

  const check = await hold(0);
  expect([check.approved, await loggedFor(check.purchase)]).toEqual([true, []]);
});

test('each decline is logged once as a failed card_spend, with its reason', async () => {
  const scene = await withCard({ limit: 1000, spend: 1500, save: 5000 });
  const { driver, family, child, cardId, issuer } = scene;
  await driver.call(family.owner, 'registerPush', { address: 'parent' });
  async function expectDecline(card, amountCents, reason) {
    const { purchase, approved } = await swipe(driver, card, amountCents);
    expect([approved, await issuer.authorize(purchase)]).toEqual([
      false,
      false,
    ]);
    await issuer.tell(purchase, { kind: 'decline' });
    expect(await scene.loggedFor(purchase)).toMatchObject([
      { type: 'card_spend', status: 'failed', amountCents, reason, legs: [] },
    ]);
  }

  await expectDecline(cardId, 1501, 'cardSpendShort');
  await expectDecline(cardId, 1001, 'cardOverLimit');
  await driver.call(family.owner, 'freezeCard', { cardId, frozen: true });
  await expectDecline(cardId, 1, 'cardFrozen');
  const next = await orderCard(driver, family, child.id, {
    replacesId: cardId,
  });
  await expectDecline(cardId, 1, 'cardClosed');
  await expectDecline(next, 1, 'cardNotActive');

  await driver.settle();
  expect(await scene.spend()).toBe(1500);
  const notices = await driver.controls.push.inbox('parent');
  expect(notices.map(({ message }) => message.kind)).toEqual(
    Array(5).fill('cardDeclined'),
  );
});

test("the limit counts holds, can be met exactly, and restarts at the family's midnight", async () => {
  const { driver, issuer, hold, pay } = await withCard({
    limit: 1000,
    spend: 5000,
  });
  const approves = async amount => (await hold(amount)).approved;
  const paid = await pay(600);
  const held = await hold(400);
  expect([held.approved, await approves(1)]).toEqual([true, false]);

  await issuer.tell(paid.purchase, { kind: 'refund' });
  expect(await approves(1)).toBe(false);
  await issuer.tell(held.purchase, { kind: 'reversal', amountCents: 100 });
  expect([await approves(101), await approves(100)]).toEqual([false, true]);

  await driver.setClock('2027-01-12T04:59:00Z');
  expect(await approves(1)).toBe(false);
  await driver.setClock('2027-01-12T05:00:00Z');
  expect(await approves(1000)).toBe(true);
  await issuer.tell(held.purchase, { kind: 'expiry' });
  expect(await approves(1)).toBe(false);
});

test('a new limit applies at once, and a new zone does not restart the day', async () => {
  const { driver, family, cardId, hold } = await withCard({ limit: 500 });
  await driver.setClock('2027-01-12T06:00:00Z');
  await hold(500);
  await driver.call(family.owner, 'updateSettings', {
    timezone: 'Pacific/Honolulu',
  });
  await driver.setClock('2027-01-12T10:30:00Z');
  expect((await hold(100)).approved).toBe(false);

  await driver.call(family.owner, 'setCardLimit', {
    cardId,
    dailyLimitCents: 600,
  });
  expect((await hold(100)).approved).toBe(true);
});

test('simultaneous purchases overdraw neither Spend nor the limit', async () => {
  async function race(money, rival = ({ hold }) => hold(700)) {
    const scene = await withCard(money);
    const outcomes = await Promise.allSettled([
      scene.hold(700),
      scene.hold(700),
      rival(scene),
    ]);
    const through = outcomes.filter(
      ({ value }) => value && value.approved !== false,
    );
    return { through: through.length, spend: await scene.spend() };
  }
  const move = ({ driver, child }) =>
    moveMoney(driver, child.signIn, child.id, 'spend', 'save', 700);

  expect(
    await Promise.all([
      race({ spend: 1000, limit: 5000 }),
      race({ spend: 5000, limit: 1000 }),
      race({ spend: 1000, limit: 5000 }, move),
    ]),
  ).toEqual([
    { through: 1, spend: 300 },
    { through: 1, spend: 4300 },
    { through: 1, spend: 300 },
  ]);
});

test('a message that is unsigned, altered or unsound moves nothing', async () => {
  const { driver, issuer, cardId, spend } = await withCard();
  const purchase = await issuer.ringUp(cardId, 500);
  const signers = {
    cardAuthorization: issuer.signedAuthorization,
    cardEvent: one => issuer.signedEvent(one, { kind: 'refund' }),
  };
  for (const [webhook, sign] of Object.entries(signers)) {
    const statusOf = async request =>
      (await driver.deliver(webhook, request)).status;
    const signed = await sign(purchase);
    const { rawBody } = await sign({ ...purchase, amountCents: 900 });

    expect(await statusOf({ ...signed, headers: {} })).toBe(403);
    expect(await statusOf({ ...signed, rawBody })).toBe(403);
    expect(await statusOf(await sign({ ...purchase, amountCents: -500 }))).toBe(
      400,
    );
    expect(await statusOf(await sign({ ...purchase, amountCents: 4.99 }))).toBe(
      400,
    );
  }
  await expect(issuer.tell(purchase, { kind: 'chargeback' })).rejects.toThrow(
    '400',
  );
  await expect(
    issuer.tell(purchase, { kind: 'capture', id: '' }),
  ).rejects.toThrow('400');
  expect(await spend()).toBe(1500);
});
