import { Cards, TopUps } from '../../../domain/records';
import { webhooks } from '../../../functions/src/features';
import { fixture, storedIn } from '../../support/fixture';
import { dryRun } from './dryRun';

const { driver, outcomeOf } = dryRun();
const { sms, payments, broker, cards } = driver.controls;
const purchase = () => cards.ringUp(storedIn(Cards)[0].id, 100);

/** For each webhook, something that its vendor does and that would change the family's records. */
const VENDOR_ACTS = {
  smsReply: () => sms.reply('+12025550110', 'YES'),
  paymentsWebhook: () =>
    payments.sendEvent({
      kind: 'paid',
      familyId: fixture.sessions.owner.familyId,
      recordId: storedIn(TopUps)[0].id,
      payment: { paymentId: 'another', amountCents: 5000 },
    }),
  brokerEvents: () => broker.payDividend('RKTL', 100),
  cardAuthorization: async () => cards.authorize(await purchase()),
  cardEvent: async () => cards.tell(await purchase(), { kind: 'capture' }),
};

async function signedRequestFor(name) {
  const deliver = jest
    .spyOn(driver, 'deliver')
    .mockResolvedValue({ status: 200, body: {} });
  await VENDOR_ACTS[name]();
  const [[, request]] = deliver.mock.calls;
  deliver.mockRestore();
  return request;
}

test.each(Object.keys(webhooks))(
  '%s acts only on what its vendor signed',
  async name => {
    const signed = await signedRequestFor(name);
    const send = changes =>
      outcomeOf(driver.deliver(name, { ...signed, ...changes }));
    for (const changes of [
      { headers: {} },
      { headers: { 'x-signature': '0'.repeat(64) } },
      { rawBody: `${signed.rawBody} ` },
      { rawBody: '' },
    ]) {
      expect(await send(changes)).toEqual({ answer: { status: 403 } });
    }
    expect(await send({})).toEqual({ wrote: true });
  },
);
