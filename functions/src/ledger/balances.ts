import { ZERO, type AreaKind } from '../../../domain/money';
import {
  areaId,
  Areas,
  Funds,
  FUNDS_ID,
  type FamilyFunds,
} from '../../../domain/records/ledger';
import type { Reader } from '../core/reader';

// A balance has no document until its first leg.

export const areaBalance = async (
  reader: Reader,
  childId: string,
  kind: AreaKind,
) => (await reader.get(Areas, areaId(childId, kind)))?.balanceCents ?? ZERO;

export const familyFunds = async (reader: Reader): Promise<FamilyFunds> =>
  (await reader.get(Funds, FUNDS_ID)) ?? {
    id: FUNDS_ID,
    balanceCents: ZERO,
    owedCents: ZERO,
  };

/** Legs for a charge that cannot be refused: the family owes what its balance does not cover. */
export async function chargeFamily(reader: Reader, amount: number) {
  const covered = Math.min(amount, (await familyFunds(reader)).balanceCents);
  return { family: -covered, owed: covered - amount };
}

/** Legs for money that reaches the family: what it owes is repaid first. */
export async function creditFamily(reader: Reader, amount: number) {
  const repaid = Math.min(amount, (await familyFunds(reader)).owedCents);
  return { family: amount - repaid, owed: repaid };
}
