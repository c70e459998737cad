import { minutesUntil } from '../../../domain/lockout';
import { countUse, type Rate } from '../core/rateLimit';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';

export async function holdToRate(work: Work, rate: Rate, subject: string) {
  const exceeded = await countUse(work, rate, subject);
  if (exceeded) {
    refuse('tooOften', { minutes: minutesUntil(exceeded.retryAt, work.now) });
  }
}
