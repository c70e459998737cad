import { MAX_REBUILDS_A_DAY } from '../../../domain/calls/payday';
import { DAY } from '../../../domain/days';
import { Paydays } from '../../../domain/records/payday';
import type { TransactionScope } from '../core/feature';
import { countUse } from '../core/rateLimit';
import { refuse } from '../core/refuse';
import { buildPayday } from './build';
import { cancel } from './decide';

/** Each one texts the parents. */
const REBUILDS = { name: 'rebuilds', max: MAX_REBUILDS_A_DAY, windowMs: DAY };

export async function rebuild(
  scope: TransactionScope,
  { paydayId }: { paydayId: string },
) {
  const { work, family } = scope;
  const [payday, overLimit] = await Promise.all([
    work.need(Paydays, paydayId),
    countUse(work, REBUILDS, family.id),
  ]);
  const { status, weekEnding, revision } = payday;
  if (status !== 'cancelled' && status !== 'pending') {
    refuse('paydayNotCancelled');
  }
  if (overLimit) {
    refuse('tooManyRebuilds', { max: REBUILDS.max });
  }
  const freed = status === 'pending' ? await cancel(scope, payday) : undefined;
  if (!(await buildPayday(work, family, weekEnding, revision + 1, freed))) {
    refuse('nothingToPay');
  }
}
