import { newId } from '../../../domain/ids';
import type {
  PaymentsGateway,
  PaymentTag,
} from '../../../functions/src/gateways/payments';
import type { WebhookRequest } from '../../../functions/src/gateways/webhook';
import { eventually, readSigned, type Open } from './shared';

export interface PaymentsSandbox {
  gateway: PaymentsGateway;
  /** A test number whose holder accepts a payout. */
  phone: string;
  /** Pays on a checkout page, with a good or a declined card, and gives the webhook that follows. */
  pay(url: string, outcome: 'paid' | 'failed'): Promise<WebhookRequest>;
  dispute(paymentId: string): Promise<WebhookRequest>;
  /** Has the bank send a refund back. */
  returnRefund(tag: PaymentTag): Promise<WebhookRequest>;
}

const CHECKOUT = { amountCents: 1999, returnUrl: 'tidypenny://funded' };

export function paymentsContract(openSandbox: Open<PaymentsSandbox>) {
  async function open() {
    const sandbox = await openSandbox();
    const { gateway } = sandbox;
    const familyId = newId();
    const newTag = () => ({ familyId, recordId: `${newId()}_0` });
    const tag = newTag();
    const { url } = await gateway.openCheckout(tag, CHECKOUT);
    const read = request => readSigned(one => gateway.readEvent(one), request);
    return {
      ...sandbox,
      newTag,
      tag,
      url,
      read,
      finish: async outcome => read(await sandbox.pay(url, outcome)),
      expectEnd: (transfer, status) =>
        eventually(async () =>
          expect(await gateway.lookUpTransfer(transfer)).toBe(status),
        ),
    };
  }

  it('opens one page for a tag, and closes an unpaid one any number of times', async () => {
    const { gateway, tag, url, newTag } = await open();

    expect(URL.canParse(url)).toBe(true);
    expect(await gateway.openCheckout(tag, CHECKOUT)).toEqual({ url });
    for (const closing of [tag, tag, newTag()]) {
      expect(await gateway.closeCheckout(closing)).toBeNull();
    }
  });

  it('names a payment the same way in its webhook and when its page is closed', async () => {
    const { gateway, tag, finish } = await open();
    const event = await finish('paid');

    expect(event).toMatchObject({
      ...tag,
      kind: 'paid',
      payment: { paymentId: expect.any(String), amountCents: 1999 },
    });
    expect(await gateway.closeCheckout(tag)).toEqual(event.payment);
  });

  it('reads a declined card as a failure that took nothing', async () => {
    const { gateway, tag, finish } = await open();

    expect(await finish('failed')).toMatchObject({ ...tag, kind: 'failed' });
    expect(await gateway.closeCheckout(tag)).toBeNull();
  });

  it('refunds once for each tag, down to the last cent and no further', async () => {
    const { gateway, newTag, finish, expectEnd } = await open();
    const { paymentId } = (await finish('paid')).payment;
    const refund = (tag, amountCents) =>
      gateway.refund(tag, { paymentId, amountCents });
    const [part, more, last] = [newTag(), newTag(), newTag()];
    expect(await gateway.lookUpTransfer(part)).toBeNull();

    for (const [tag, amountCents] of [
      [part, 900],
      [part, 900],
      [more, 1098],
      [last, 1],
    ]) {
      expect(await refund(tag, amountCents)).not.toBe('rejected');
      await expectEnd(tag, 'succeeded');
    }
    expect(await refund(newTag(), 1)).toBe('rejected');
  });

  it("reads a returned refund under the refund's own tag", async () => {
    const { gateway, newTag, finish, read, returnRefund, expectEnd } =
      await open();
    const tag = newTag();
    await gateway.refund(tag, (await finish('paid')).payment);

    expect(read(await returnRefund(tag))).toEqual({
      ...tag,
      kind: 'transferChanged',
      status: 'rejected',
    });
    await expectEnd(tag, 'rejected');
  });

  it('pays out as little as a cent, and can look it up at once', async () => {
    const { gateway, phone, newTag, expectEnd } = await open();
    const tag = newTag();

    expect(await gateway.payOut(tag, { phone, amountCents: 1 })).not.toBe(
      'rejected',
    );
    expect(await gateway.lookUpTransfer(tag)).not.toBeNull();
    await expectEnd(tag, 'succeeded');
  });

  it("reads a dispute with its payment and the top-up's tag", async () => {
    const { tag, finish, read, dispute } = await open();
    const { payment } = await finish('paid');

    expect(read(await dispute(payment.paymentId))).toEqual({
      ...tag,
      kind: 'disputed',
      payment,
      dispute: {
        disputeId: expect.any(String),
        amountCents: 1999,
        status: 'open',
      },
    });
  });
}
