import { Refusal } from '../../../domain/refusal';
import type { Webhook } from '../core/feature';
import { refuse } from '../core/refuse';
import { transact, type Work } from '../core/work';
import type { World } from '../core/world';
import type { PaymentEvent } from '../gateways/payments';
import { followDispute } from './disputes';
import { creditPayment, endUnpaid } from './payments';
import { followTransfer } from './transfers';

function sound<Sum extends { amountCents: number }>(sum: Sum) {
  return Number.isSafeInteger(sum.amountCents) && sum.amountCents > 0
    ? sum
    : refuse('badInput');
}

async function apply(work: Work, event: PaymentEvent) {
  switch (event.kind) {
    case 'paid':
      return creditPayment(work, event.recordId, sound(event.payment));
    case 'failed':
    case 'closed':
      return endUnpaid(work, event.recordId, event.kind);
    case 'disputed':
      return followDispute(
        work,
        await creditPayment(work, event.recordId, sound(event.payment)),
        sound(event.dispute),
      );
    case 'transferChanged':
      return followTransfer(work, event.recordId, event.status);
  }
}

/**
 * Books what the processor says, whether it called us or we asked. What fits no record, as after
 * a family is deleted, goes to the operator: hearing it again would not help.
 */
export async function bookEvent(world: World, event: PaymentEvent) {
  try {
    await transact(world, event.familyId, async work => {
      await apply(work, event);
    });
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    world.report('paymentEventUnmatched', { ...event });
  }
}

export const paymentsWebhook: Webhook = {
  async handle(world, request) {
    const event = world.gateways.payments?.readEvent(request);
    if (!event) {
      return { status: 403 };
    }
    await bookEvent(world, event);
    return { status: 200 };
  },
};
