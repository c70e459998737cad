import { cents, type Cents } from './money';

declare const sharesBrand: unique symbol;

/** A whole number of millionths of a share. */
export type Shares = number & { readonly [sharesBrand]: true };

const PLACES = 6;
export const ONE_SHARE = 10 ** PLACES;

export function shares(millionths: number): Shares {
  if (!Number.isSafeInteger(millionths)) {
    throw new RangeError(`${millionths} is not a whole number of millionths`);
  }
  return (millionths + 0) as Shares;
}

/** Rounds down. The product may be too large for a number to hold exactly. */
const scale = (value: number, times: number, over: number) =>
  Number((BigInt(value) * BigInt(times)) / BigInt(over));

export const sharesFor = (amountCents: number, priceCents: number): Shares =>
  shares(scale(amountCents, ONE_SHARE, priceCents));

export const worthOf = (count: number, priceCents: number): Cents =>
  cents(scale(count, priceCents, ONE_SHARE));

interface Position {
  shares: Shares;
  costCents: Cents;
}

/** The shares that remain keep their part of what was paid. */
export function afterSale(position: Position, sold: number): Position {
  const kept = shares(position.shares - sold);
  return {
    shares: kept,
    costCents: cents(scale(position.costCents, kept, position.shares)),
  };
}

/** "0.25" or "3" */
export function formatShares(count: number): string {
  const digits = String(count).padStart(PLACES + 1, '0');
  const fraction = digits.slice(-PLACES).replace(/0+$/, '');
  return digits.slice(0, -PLACES) + (fraction && `.${fraction}`);
}
