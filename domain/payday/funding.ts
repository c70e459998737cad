import { sortBy } from 'es-toolkit';
import { cents } from '../money';
import type { FamilyFunds } from '../records/ledger';
import type { Payday } from '../records/payday';
import { totalOf } from './lines';
import { stateOf } from './state';

type Balance = Pick<FamilyFunds, 'balanceCents' | 'owedCents'>;

/** The top-up that brings the balance to `needCents`. A top-up repays what is owed first. */
export const topUpFor = (needCents: number, funds: Balance) =>
  cents(
    needCents > funds.balanceCents
      ? needCents - funds.balanceCents + funds.owedCents
      : 0,
  );

const isUnfunded = (payday: Payday) => stateOf(payday) === 'unfunded';

/** The unfunded paydays that a balance lets go ahead. The oldest has first call on it. */
export function coveredPaydays(paydays: Payday[], balanceCents: number) {
  const covered: Payday[] = [];
  for (const payday of sortBy(paydays.filter(isUnfunded), ['weekEnding'])) {
    if (totalOf([...covered, payday]) <= balanceCents) {
      covered.push(payday);
    }
  }
  return covered;
}

/** The top-up that lets this payday go ahead, once older unfunded ones have taken their part. */
export function shortfallOf(payday: Payday, open: Payday[], funds: Balance) {
  const older = open.filter(
    other => isUnfunded(other) && other.weekEnding < payday.weekEnding,
  );
  const covered = payday.totalCents <= funds.balanceCents;
  return topUpFor(covered ? 0 : totalOf([...older, payday]), funds);
}
