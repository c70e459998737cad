import { DAY, MINUTE } from './days';

export const MAX_FAILURES = 5;
export const LOCK_MS = 15 * MINUTE;

/** The wrong guesses of one phone number or one device. */
export interface Failures {
  count: number;
  since: number;
  /** When the count is forgotten: the end of the lock, or a day after the first failure. */
  purgeAt: number;
}

export const lockedUntil = (failures: Failures | undefined, now: number) =>
  failures && failures.count >= MAX_FAILURES && failures.purgeAt > now
    ? failures.purgeAt
    : undefined;

export function withFailure(
  failures: Failures | undefined,
  now: number,
): Failures {
  const { count, since } =
    failures?.count && failures.purgeAt > now
      ? failures
      : { count: 0, since: now };
  const locks = count + 1 >= MAX_FAILURES;
  return {
    count: count + 1,
    since,
    purgeAt: locks ? now + LOCK_MS : since + DAY,
  };
}

/** Takes back the failure that was counted for a guess which then proved right. */
export const withoutFailure = ({ count, since }: Failures): Failures => ({
  count: Math.max(count - 1, 0),
  since,
  purgeAt: since + DAY,
});

export const minutesUntil = (instant: number, now: number) =>
  Math.ceil((instant - now) / MINUTE);
