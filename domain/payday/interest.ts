import { cents, type Cents } from '../money';

/** One week's interest on Save, rounded down to the cent. */
export const weeklyInterest = (saveCents: number, basisPoints: number): Cents =>
  cents(Math.floor((saveCents * basisPoints) / 10_000));
