import { minutesUntil } from '../../../domain/lockout';
import { RateLimits } from '../../../domain/records/system';
import { keyedHash } from './hash';
import { refuse } from './refuse';
import type { Work } from './work';

export interface Rate {
  name: string;
  max: number;
  windowMs: number;
}

/** Counts one use by `subject`. Past the limit it counts nothing, and gives the time to try again. */
export async function countUse(
  work: Work,
  { name, max, windowMs }: Rate,
  subject: string,
): Promise<{ retryAt: number } | undefined> {
  const id = keyedHash(work.world, name, subject);
  const stored = await work.get(RateLimits, id);
  const window =
    stored && stored.purgeAt > work.now
      ? stored
      : { id, count: 0, purgeAt: work.now + windowMs };
  if (window.count >= max) {
    return { retryAt: window.purgeAt };
  }
  work.put(RateLimits, { ...window, count: window.count + 1 });
}

export async function holdToRate(work: Work, rate: Rate, subject: string) {
  const exceeded = await countUse(work, rate, subject);
  if (exceeded) {
    refuse('tooOften', { minutes: minutesUntil(exceeded.retryAt, work.now) });
  }
}
