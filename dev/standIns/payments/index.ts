import { sumBy } from 'es-toolkit';
import type {
  Dispute,
  PaymentEvent,
  PaymentsGateway,
  PaymentTag,
  TransferStatus,
} from '../../../functions/src/gateways/payments';
import { providerBehaviour } from '../behaviour';
import type { Outside, Page } from '../outside';
import { webhookSigning } from '../signing';
import { book, idOf, paymentOf, type Checkout, type Transfer } from './books';
import { checkoutPage } from './checkoutPage';

export function createPaymentsStandIn(outside: Outside) {
  const { db, now, baseUrl } = outside;
  const checkouts = book<Checkout>(db, 'checkouts');
  const transfers = book<Transfer>(db, 'transfers');
  const settings = db.doc('standIns/payments');
  const behaviour = providerBehaviour(outside, 'payments');
  const signing = webhookSigning<PaymentEvent>('payments-signing-key');

  const sendEvent = (event: PaymentEvent) =>
    outside.deliver('paymentsWebhook', signing.sign(event));

  const isBankSlow = async (): Promise<boolean> =>
    (await settings.get()).get('slowBank') ?? false;

  const endCheckout = (id: string, status: Checkout['status']) =>
    checkouts.change(id, checkout =>
      checkout?.status === 'open' ? { ...checkout, status } : checkout,
    );

  async function canRefund(paymentId: string, amountCents: number) {
    const paid = await checkouts.find(paymentId);
    if (paid?.status !== 'paid' || (paid.dispute?.status ?? 'won') !== 'won') {
      return false;
    }
    const refunded = sumBy(await transfers.list(paid.tag.familyId), sent =>
      sent.paymentId === paymentId && sent.status !== 'rejected'
        ? sent.amountCents
        : 0,
    );
    return refunded + amountCents <= paid.amountCents;
  }

  const transfer = (
    tag: PaymentTag,
    amountCents: number,
    paymentId: string | null,
  ) =>
    behaviour.answer(async accept => {
      const id = idOf(tag);
      const allowed =
        accept && (!paymentId || (await canRefund(paymentId, amountCents)));
      const accepted = (await isBankSlow()) ? 'pending' : 'succeeded';
      const status: TransferStatus = allowed ? accepted : 'rejected';
      const fresh = { id, tag, amountCents, paymentId, status, at: now() };
      return (await transfers.change(id, first => first ?? fresh)).status;
    });

  const gateway: PaymentsGateway = {
    openCheckout: (tag, asked) =>
      behaviour.answer(async accept => {
        if (!accept) {
          return 'rejected';
        }
        const id = idOf(tag);
        const fresh: Checkout = {
          ...asked,
          id,
          tag,
          status: 'open',
          dispute: null,
          at: now(),
        };
        await checkouts.change(id, first => first ?? fresh);
        return { url: `${baseUrl}/devConsole/pages/checkout?id=${id}` };
      }),
    closeCheckout: tag =>
      behaviour.answer(async () => {
        const checkout = await endCheckout(idOf(tag), 'closed');
        return checkout?.status === 'paid' ? paymentOf(checkout) : null;
      }),
    refund: (tag, { amountCents, paymentId }) =>
      transfer(tag, amountCents, paymentId),
    payOut: (tag, { amountCents }) => transfer(tag, amountCents, null),
    lookUpTransfer: async tag =>
      (await transfers.find(idOf(tag)))?.status ?? null,
    readEvent: signing.read,
  };

  /** The payer's part. With `loseWebhook`, the backend does not hear of it. */
  async function finishCheckout(
    id: string,
    outcome: 'paid' | 'failed',
    { loseWebhook = false } = {},
  ) {
    const checkout = await endCheckout(id, outcome);
    if (checkout?.status === outcome && !loseWebhook) {
      const payment = paymentOf(checkout);
      await sendEvent({ ...checkout.tag, kind: outcome, payment });
    }
    return checkout;
  }

  /** The payer's bank disputes a whole payment, or rules on its dispute. */
  async function dispute(id: string, status: Dispute['status']) {
    const checkout = await checkouts.change(id, paid => {
      if (paid?.status !== 'paid') {
        throw new Error('Only a paid checkout can be disputed.');
      }
      const { amountCents } = paid;
      return { ...paid, dispute: { disputeId: id, amountCents, status } };
    });
    await sendEvent({
      ...checkout.tag,
      kind: 'disputed',
      payment: paymentOf(checkout),
      dispute: checkout.dispute,
    });
  }

  /** The receiving bank accepts a refund or a payout, or returns it. */
  async function finishTransfer(id: string, status: TransferStatus) {
    const sent = await transfers.change(id, entry =>
      entry && entry.status !== 'rejected' ? { ...entry, status } : entry,
    );
    if (sent?.status === status) {
      await sendEvent({ ...sent.tag, kind: 'transferChanged', status });
    }
  }

  const checkout: Page = async ({ method, params: { id = '-', outcome } }) =>
    checkoutPage(
      method === 'POST'
        ? await finishCheckout(id, outcome === 'paid' ? 'paid' : 'failed')
        : await checkouts.find(id),
    );

  return {
    gateway,
    pages: { checkout },
    controls: {
      ...behaviour.controls,
      checkouts: checkouts.list,
      transfers: transfers.list,
      finishCheckout,
      dispute,
      finishTransfer,
      sendEvent,
      isBankSlow,
      /** A slow bank leaves each refund and payout pending until `finishTransfer`. */
      async setBankSlow(slowBank: boolean) {
        await settings.set({ slowBank }, { merge: true });
      },
    },
  };
}
