import { MAX_REBUILDS_A_DAY } from '../../../domain/calls/payday';
import { DAY } from '../../../domain/days';
import { Paydays } from '../../../domain/records/payday';
import type { TransactionScope } from '../core/feature';
import { countUse } from '../core/rateLimit';
import { refuse } from '../core/refuse';
import { buildPayday } from './build';

/** Each one texts the parents. */
const REBUILDS = { name: 'rebuilds', max: MAX_REBUILDS_A_DAY, windowMs: DAY };

export async function rebuild(
  { work, family }: TransactionScope,
  { paydayId }: { paydayId: string },
) {
  const [{ status, weekEnding, revision }, overLimit] = await Promise.all([
    work.need(Paydays, paydayId),
    countUse(work, REBUILDS, family.id),
  ]);
  if (status !== 'cancelled') {
    refuse('paydayNotCancelled');
  }
  if (overLimit) {
    refuse('tooManyRebuilds', { max: REBUILDS.max });
  }
  if (!(await buildPayday(work, family, weekEnding, revision + 1))) {
    refuse('nothingToPay');
  }
}
