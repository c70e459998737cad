import type { CheckedInput } from '../../../domain/calls';
import { worthOf } from '../../../domain/shares';
import type { MemberScope } from '../core/feature';
import { refuse } from '../core/refuse';
import type { Draft } from '../requests/open';
import { holdingAt } from './holdings';
import { quoteStocks } from './market';

export async function draftPurchase(
  { reader, family }: MemberScope,
  { operationId, childId, symbol, amountCents }: CheckedInput<'requestStock'>,
): Promise<Draft> {
  const [quote = refuse('notFound')] = await quoteStocks(reader, [symbol]);
  return {
    id: operationId,
    childId,
    kind: 'stock_buy',
    payload: { item: symbol, name: quote.name },
    fromArea: family.stockArea,
    amountCents,
  };
}

export async function draftSale(
  { reader }: MemberScope,
  { operationId, amountCents, ...place }: CheckedInput<'sellStock'>,
): Promise<Draft> {
  const [holding, [quote]] = await Promise.all([
    holdingAt(reader, place),
    quoteStocks(reader, [place.symbol]),
  ]);
  // Shares that have lost their listing can still be given up, or they would block leaving.
  const worthCents = worthOf(holding.shares, quote?.priceCents ?? 0);
  const wanted = amountCents ?? worthCents;
  if (wanted > worthCents) {
    const code = holding.shares === 0 ? 'noShares' : 'worthLess';
    refuse(code, { worthCents }, 'amountCents');
  }
  return {
    id: operationId,
    childId: place.childId,
    kind: 'stock_sell',
    payload: {
      item: place.symbol,
      name: holding.name,
      sellAll: wanted === worthCents,
    },
    toArea: place.area,
    amountCents: wanted,
  };
}
