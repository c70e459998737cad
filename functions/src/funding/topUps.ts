import { MAX_TOP_UPS_A_DAY } from '../../../domain/calls/funding';
import { DAY, HOUR } from '../../../domain/days';
import { ZERO } from '../../../domain/money';
import { TopUps } from '../../../domain/records/funding';
import { describeFault } from '../core/faults';
import type { Handler } from '../core/feature';
import { countUse } from '../core/rateLimit';
import { Reader } from '../core/reader';
import { needGateway, refuse } from '../core/refuse';
import { transact } from '../core/work';
import type { World } from '../core/world';
import type { PaymentTag } from '../gateways/payments';
import { enqueue, type Task } from '../outbox/task';
import { bookEvent } from './events';

const RETURN_URL = 'tidypenny://funded';
const CHECKOUT_LIFE = HOUR;
const TOP_UP_RATE = { name: 'topUps', max: MAX_TOP_UPS_A_DAY, windowMs: DAY };

/** Closing also finds a payment whose webhook never came. */
async function closeCheckout(world: World, tag: PaymentTag) {
  const payment = await needGateway(world, 'payments').closeCheckout(tag);
  await bookEvent(
    world,
    payment ? { ...tag, kind: 'paid', payment } : { ...tag, kind: 'closed' },
  );
}

export const expireCheckout: Task<{ topUpId: string }> = {
  kind: 'expireCheckout',
  async run({ world, familyId }, { topUpId }) {
    const topUp = await new Reader(world, familyId).get(TopUps, topUpId);
    if (topUp && topUp.status !== 'paid') {
      await closeCheckout(world, { familyId, recordId: topUpId });
    }
  },
};

/** Nobody can pay on a page whose address we never got, so here a timeout is as good as a "no". */
async function openCheckout(
  world: World,
  tag: PaymentTag,
  amountCents: number,
) {
  const page = await needGateway(world, 'payments')
    .openCheckout(tag, { amountCents, returnUrl: RETURN_URL })
    .catch(error => {
      world.report('checkoutFailed', { ...tag, fault: describeFault(error) });
      return 'rejected' as const;
    });
  if (page === 'rejected') {
    await bookEvent(world, { ...tag, kind: 'failed' });
    refuse('checkoutUnavailable');
  }
  await transact(world, tag.familyId, async work =>
    work.merge(TopUps, { id: tag.recordId, checkoutUrl: page.url }),
  );
  return page.url;
}

export const fundFamily: Handler<'fundFamily'> = {
  async run(scope, { operationId: topUpId, amountCents }) {
    const { world, reader, family } = scope;
    needGateway(world, 'payments');
    await scope.transact(async ({ work, actor }) => {
      if (await countUse(work, TOP_UP_RATE, family.id)) {
        refuse('tooManyTopUps', { max: MAX_TOP_UPS_A_DAY });
      }
      work.add(TopUps, {
        id: topUpId,
        amountCents,
        status: 'pending',
        checkoutUrl: null,
        repaidCents: ZERO,
        releasedPaydays: [],
        startedBy: actor,
        createdAt: work.now,
      });
      enqueue(work, expireCheckout, { topUpId }, work.now + CHECKOUT_LIFE);
    });
    const { checkoutUrl, status } = await reader.need(TopUps, topUpId);
    if (!checkoutUrl && status !== 'pending') {
      refuse('checkoutUnavailable');
    }
    const tag = { familyId: family.id, recordId: topUpId };
    return {
      topUpId,
      checkoutUrl: checkoutUrl ?? (await openCheckout(world, tag, amountCents)),
    };
  },
};

export const cancelTopUp: Handler<'cancelTopUp'> = {
  async run({ world, reader, family }, { topUpId }) {
    const { status } = await reader.need(TopUps, topUpId);
    const tag = { familyId: family.id, recordId: topUpId };
    if (status === 'pending') {
      await closeCheckout(world, tag).catch(error => {
        world.report('cancelFailed', { ...tag, fault: describeFault(error) });
        refuse('cancelUnconfirmed');
      });
    }
  },
};
