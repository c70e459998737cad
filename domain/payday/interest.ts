import { cents, type Cents } from '../money';

/** Five percent a week. */
export const MAX_INTEREST_BASIS_POINTS = 500;

/** One week's interest on Save, rounded down to the cent. */
export const weeklyInterest = (saveCents: number, basisPoints: number): Cents =>
  cents(Math.floor((saveCents * basisPoints) / 10_000));
