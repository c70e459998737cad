import { coveredPaydays } from '../../../domain/payday/funding';
import { unfundedPaydays } from '../../../domain/queries/payday';
import type { Work } from '../core/work';
import { familyFunds } from '../ledger/balances';
import { goAhead } from './pay';

/** Call it after posting a top-up, in the same transaction. Gives the paydays that go ahead. */
export async function releaseUnfunded(work: Work) {
  const [unfunded, { balanceCents }] = await Promise.all([
    work.list(unfundedPaydays()),
    familyFunds(work),
  ]);
  const covered = coveredPaydays(unfunded, balanceCents);
  for (const payday of covered) {
    await goAhead(work, payday);
  }
  return covered;
}
