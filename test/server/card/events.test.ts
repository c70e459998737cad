import { fund, payBonus } from '../../../dev/driver/money';
import { withCard } from './setUp';

const orderings = items =>
  items.length === 0
    ? [[]]
    : items.flatMap(item =>
        orderings(items.filter(other => other !== item)).map(rest => [
          item,
          ...rest,
        ]),
      );

const event = (kind, amountCents = 1000) => ({
  kind,
  amountCents,
  id: `${kind}-${amountCents}`,
});

test.each([
  [
    'a tip and a part refund',
    [event('capture', 1200), event('refund', 300)],
    900,
  ],
  [
    'a part reversal and the capture of the rest',
    [event('reversal', 400), event('capture', 600)],
    600,
  ],
  ['two captures', [event('capture', 300), event('capture', 450)], 750],
  ['an expiry and a late capture', [event('expiry'), event('capture')], 1000],
  [
    "a reversal and the issuer's decline",
    [event('reversal'), event('decline')],
    0,
  ],
])(
  'a 10.00 purchase with %s ends the same in any order, with repeats',
  async (_, events, cost) => {
    const { issuer, cardId, spend, loggedFor } = await withCard({
      spend: 10_000,
      limit: 50_000,
    });
    let expected = 10_000;
    for (const steps of orderings(['authorize', ...events])) {
      const purchase = await issuer.ringUp(cardId, 1000);
      for (const step of [...steps, steps[0]]) {
        await (step === 'authorize'
          ? issuer.authorize(purchase)
          : issuer.tell(purchase, step));
      }
      expected -= cost;
      const pending = (await loggedFor(purchase)).filter(
        ({ status }) => status === 'pending',
      );
      expect({ steps, spend: await spend(), pending }).toEqual({
        steps,
        spend: expected,
        pending: [],
      });
    }
  },
);

test('a hold ends as posted or failed, and money goes back by a linked refund', async () => {
  const { issuer, hold, loggedFor } = await withCard({ spend: 5000 });
  const released = { status: 'failed', reason: 'cardHoldReleased' };
  const fraud = { reason: 'cardSuspectedFraud' };
  for (const [sequel, ending, backCents] of [
    [event('capture', 800), { status: 'posted' }, 200],
    [event('reversal'), released, 1000],
    [event('expiry'), released, 1000],
    [{ ...event('decline'), ...fraud }, { status: 'failed', ...fraud }, 1000],
  ]) {
    const { purchase } = await hold(1000);
    await issuer.tell(purchase, sequel);
    const logged = await loggedFor(purchase);
    expect(logged).toMatchObject([
      { type: 'card_spend', amountCents: 1000, ...ending },
      { type: 'refund', amountCents: backCents, linkedId: logged[0].id },
    ]);
  }
});

test('a forced capture takes Spend, then the family balance, then is owed until a top-up', async () => {
  const { driver, family, child, issuer, cardId, spend, funds } =
    await withCard({ save: 5000 });
  await fund(driver, family, 1000);
  await driver.call(family.owner, 'freezeCard', { cardId, frozen: true });
  const purchase = await issuer.ringUp(cardId, 3000);

  await issuer.tell(purchase, { kind: 'capture' });
  expect(await spend()).toBe(0);
  expect(await funds()).toMatchObject({ balanceCents: 0, owedCents: 500 });

  await fund(driver, family, 1000);
  expect(await funds()).toMatchObject({ balanceCents: 500, owedCents: 0 });

  await payBonus(driver, family, child.id, 500);
  await issuer.tell(purchase, { kind: 'refund', amountCents: 2000 });
  expect(await funds()).toMatchObject({ balanceCents: 1500 });
  expect(await spend()).toBe(1000);
});
