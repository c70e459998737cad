import { cents, splitPay, type Cents } from '../money';
import { splitOf, type Child } from '../records/family';

/** Five percent a week. */
export const MAX_INTEREST_BASIS_POINTS = 500;

/** One week's interest on Save, rounded down to the cent. */
export const weeklyInterest = (saveCents: number, basisPoints: number): Cents =>
  cents(Math.floor((saveCents * basisPoints) / 10_000));

/** Save now and after each coming payday, if nothing leaves it, with the interest paid by then. */
export function growthOfSave(
  child: Child,
  { saveCents, payCents }: { saveCents: number; payCents: number },
  paydays: number,
) {
  let interestCents = 0;
  const weeks = [{ saveCents, interestCents }];
  while (weeks.length <= paydays) {
    const interest = weeklyInterest(saveCents, child.interestBasisPoints);
    interestCents += interest;
    saveCents += splitPay(payCents + interest, splitOf(child)).save;
    weeks.push({ saveCents, interestCents });
  }
  return weeks;
}
