import { cents } from '../../../domain/money';
import { shares, sharesFor, worthOf } from '../../../domain/shares';
import type { Fill, StockOrder } from '../../../functions/src/gateways/broker';
import type { OrderAnswer } from '../../../functions/src/gateways/orders';
import { REJECTED, succeeded } from '../orderBook';
import type { Board } from './market';

/** What the market makes of an order from an account that holds `held` millionths of its stock. */
export function trade(
  { symbol, side, amountCents }: StockOrder,
  held: number,
  { opensAt, fillPercent, quotes }: Board,
): OrderAnswer<Fill> {
  const price = quotes.find(quote => quote.symbol === symbol)?.priceCents;
  if (!price) {
    return REJECTED;
  }
  if (opensAt) {
    return { status: 'pending', waitsUntil: opensAt };
  }
  const part = (whole: number) => Math.floor((whole * fillPercent) / 100);
  const fill: Fill =
    amountCents === null
      ? { shares: shares(part(held)), amountCents: worthOf(part(held), price) }
      : {
          shares: sharesFor(part(amountCents), price),
          amountCents: cents(part(amountCents)),
        };
  return fill.shares === 0 || (side === 'sell' && fill.shares > held)
    ? REJECTED
    : succeeded(fill);
}
