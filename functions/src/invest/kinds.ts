import { capitalize, isEqual } from 'es-toolkit';
import { cents } from '../../../domain/money';
import { holdingsOf, MAX_HOLDINGS } from '../../../domain/queries/invest';
import { openRequestsOf } from '../../../domain/queries/requests';
import type { Request } from '../../../domain/records/requests';
import { afterSale, shares } from '../../../domain/shares';
import { refuse } from '../core/refuse';
import type { Fill, StockOrder } from '../gateways/broker';
import { post } from '../ledger/post';
import { through, type Kind } from '../requests/kind';
import { holdingAt, saveHolding, type Place } from './holdings';

function placeOf({ childId, fromArea, toArea, payload }: Request): Place {
  const area = fromArea ?? toArea;
  if (!area) {
    throw new Error('A stock request names no area');
  }
  return { childId, area, symbol: payload.item };
}

const orderTo =
  (side: StockOrder['side']) =>
  (request: Request, familyId: string): StockOrder => {
    const { symbol, ...owner } = placeOf(request);
    const amountCents = request.payload.sellAll ? null : request.amountCents;
    return { account: { familyId, ...owner }, symbol, side, amountCents };
  };

/** Many brokers sign a fill by its side. Booked like that, it would make money or shares from nothing. */
function needUnsigned(fill: Fill) {
  if (fill.shares < 0 || fill.amountCents < 0) {
    throw new Error('A fill is negative');
  }
}

export const stockBuyKind: Kind = {
  transactionType: 'stock_buy',
  title: name => `Buying ${name} stock`,
  wording(amount, request) {
    const { symbol, area } = placeOf(request);
    return `to buy ${amount} of ${symbol} stock from ${capitalize(area)}`;
  },
  async check(work, request) {
    const held = await work.list(holdingsOf(request.childId));
    if (
      held.length >= MAX_HOLDINGS &&
      (await holdingAt(work, placeOf(request))).shares === 0
    ) {
      refuse('tooManyHoldings', { max: MAX_HOLDINGS });
    }
  },
  provider: through('broker', {
    order: orderTo('buy'),
    async receive(work, request, fill) {
      needUnsigned(fill);
      const holding = await holdingAt(work, placeOf(request));
      saveHolding(work, {
        ...holding,
        name: request.payload.name,
        shares: shares(holding.shares + fill.shares),
        costCents: cents(holding.costCents + fill.amountCents),
      });
      return {
        filledCents: fill.amountCents,
        filledInPart: fill.amountCents < request.amountCents,
      };
    },
  }),
};

export const stockSellKind: Kind = {
  transactionType: 'stock_sell',
  title: name => `Selling ${name} stock`,
  wording: (amount, { payload }) =>
    payload.sellAll
      ? `to sell all their ${payload.item} stock, about ${amount}`
      : `to sell ${amount} of ${payload.item} stock`,
  // One sale of a holding is at the broker at a time, so that no share is sold twice.
  async check(work, request) {
    const place = placeOf(request);
    const [holding, open] = await Promise.all([
      holdingAt(work, place),
      work.list(openRequestsOf(request.childId)),
    ]);
    const isUnderWay = (other: Request) =>
      other.kind === 'stock_sell' &&
      other.status === 'approved' &&
      isEqual(placeOf(other), place);
    if (holding.shares === 0) {
      refuse('noShares');
    }
    if (open.some(isUnderWay)) {
      refuse('saleUnderWay');
    }
  },
  provider: through('broker', {
    order: orderTo('sell'),
    async receive(work, request, fill, externalRef) {
      needUnsigned(fill);
      const { shares: sold, amountCents } = fill;
      const holding = await holdingAt(work, placeOf(request));
      if (sold > holding.shares) {
        // The task tries again, by when the missing split or purchase has been recorded.
        throw new Error('The broker sold shares that are not recorded yet');
      }
      saveHolding(work, { ...holding, ...afterSale(holding, sold) });
      await post(work, {
        id: request.id,
        type: 'stock_sell',
        childId: request.childId,
        amountCents,
        actor: request.decidedBy,
        memo: request.payload.name,
        externalRef,
        legs: { broker: -amountCents, [holding.area]: amountCents },
      });
      const filledInPart = request.payload.sellAll
        ? sold < holding.shares
        : amountCents < request.amountCents;
      return { filledCents: amountCents, filledInPart };
    },
  }),
};
