declare const centsBrand: unique symbol;

/** A whole number of US cents. */
export type Cents = number & { readonly [centsBrand]: true };

export function cents(value: number): Cents {
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`${value} is not a whole number of cents`);
  }
  // Adding zero turns -0 into 0, which Firestore would store as a float.
  return (value + 0) as Cents;
}

export const ZERO = cents(0);

export const sumCents = (amounts: readonly number[]): Cents =>
  cents(amounts.reduce((total, amount) => total + amount, 0));

/** "1234.50": the form in which an amount is put in a field or a spreadsheet. */
export function plainAmount(amount: number): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "$1,234.50" */
export const formatMoney = (amount: number): string =>
  plainAmount(amount)
    .replace(/\B(?=(\d{3})+\.)/g, ',')
    .replace(/\d/, '$$$&');

export const AREA_KINDS = ['save', 'share', 'spend'] as const;
export type AreaKind = (typeof AREA_KINDS)[number];
export type ByArea<T> = Record<AreaKind, T>;

/** Save and Share round down, and Spend takes the rest, so no cent is lost. */
export function splitPay(
  totalCents: number,
  percent: ByArea<number>,
): ByArea<Cents> {
  const part = (kind: AreaKind) =>
    cents(Math.floor((totalCents * percent[kind]) / 100));
  const save = part('save');
  const share = part('share');
  return { save, share, spend: cents(totalCents - save - share) };
}
