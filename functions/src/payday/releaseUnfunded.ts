import { coveredPaydays } from '../../../domain/payday/funding';
import { unfundedPaydays } from '../../../domain/queries/payday';
import type { Work } from '../core/work';
import { familyFunds } from '../ledger/balances';
import { goAhead } from './pay';

/** Call it after posting a top-up, in the same transaction. */
export async function releaseUnfunded(work: Work) {
  const [unfunded, { balanceCents }] = await Promise.all([
    work.list(unfundedPaydays()),
    familyFunds(work),
  ]);
  for (const payday of coveredPaydays(unfunded, balanceCents)) {
    await goAhead(work, payday);
  }
}
