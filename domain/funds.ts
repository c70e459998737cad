import type { FamilyFunds } from './records/ledger';

/** Legs for a charge that cannot be refused: the family owes what its balance does not cover. */
export function chargeLegs({ balanceCents }: FamilyFunds, amount: number) {
  const covered = Math.min(amount, balanceCents);
  return { family: -covered, owed: covered - amount };
}

/** Legs for money that reaches the family: what it owes is repaid first. */
export function creditLegs({ owedCents }: FamilyFunds, amount: number) {
  const repaid = Math.min(amount, owedCents);
  return { family: amount - repaid, owed: repaid };
}
