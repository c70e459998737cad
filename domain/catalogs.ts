import type { Day } from './days';
import type { Cents } from './money';

/** Either a few fixed amounts, or any amount in a range. */
export type Amounts =
  | { fixedCents: Cents[] }
  | { minCents: Cents; maxCents: Cents };

export interface Brand {
  id: string;
  name: string;
  category: string;
  amounts: Amounts;
}

export const sellsAmount = (
  { amounts }: Pick<Brand, 'amounts'>,
  amount: Cents,
) =>
  'fixedCents' in amounts
    ? amounts.fixedCents.includes(amount)
    : amount >= amounts.minCents && amount <= amounts.maxCents;

export const leastAmount = (amounts: Amounts) =>
  'fixedCents' in amounts ? Math.min(...amounts.fixedCents) : amounts.minCents;

export interface Charity {
  id: string;
  name: string;
  category: string;
  /** One sentence on what it does. */
  about: string;
}

export interface Stock {
  /** Upper case. It may hold dots, dashes and slashes. */
  symbol: string;
  name: string;
}

export interface Quote extends Stock {
  priceCents: Cents;
  quotedAt: number;
  /** Null while the market is open. */
  opensAt: number | null;
}

export const CHART_RANGES = ['1W', '1M', '1Y'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

export interface PricePoint {
  day: Day;
  priceCents: Cents;
}

const plain = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();

/** Each typed word must be in one of `texts`, whatever its case, accents and punctuation. */
export const matchesSearch = (typed: string, ...texts: string[]) =>
  typed
    .split(/\s+/)
    .every(word => texts.some(text => plain(text).includes(plain(word))));
