import type { RefusalCode } from '../../../domain/calls';
import {
  lockedUntil,
  MAX_FAILURES,
  minutesUntil,
  withFailure,
  withoutFailure,
  type Failures,
} from '../../../domain/lockout';
import { SignInFailures } from '../../../domain/records/signIn';
import { keyedHash } from '../core/hash';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { lostRace } from '../core/lostRace';
import type { World } from '../core/world';

/** Whose guesses are counted together. */
type Subject = readonly ['phone' | 'device' | 'pairing' | 'recovery', string];

interface Guard {
  subject: Subject;
  wrong: { code: RefusalCode; field: string };
  onLock?(until: number): Promise<void>;
}

const idOf = (world: World, subject: Subject) =>
  keyedHash(world, 'failures', ...subject);

/** A conditional write takes no lock, so a flood of guesses is refused instead of queueing. */
async function changeCount(
  world: World,
  subject: Subject,
  change: (stored: Failures | undefined) => Failures,
): Promise<Failures> {
  const ref = world.db
    .collection(SignInFailures.name)
    .doc(idOf(world, subject));
  const stored = await ref.get();
  const next = { ...change(stored.data() as Failures | undefined), id: ref.id };
  const written = stored.exists
    ? ref.update(next, { lastUpdateTime: stored.updateTime })
    : ref.create(next);
  return written.then(
    () => next,
    error =>
      lostRace(error)
        ? changeCount(world, subject, change)
        : Promise.reject(error),
  );
}

const refuseLocked = (until: number, now: number) =>
  refuse('lockedOut', {
    minutes: minutesUntil(until, now),
    waitMs: until - now,
  });

/**
 * Checks one guess; `check` gives undefined for a wrong one. The guess counts as wrong before it
 * is checked, or else the right one among thousands sent at once could overtake the lock.
 */
export async function checkGuess<Result>(
  world: World,
  { subject, wrong, onLock }: Guard,
  check: () => Promise<Result | undefined>,
): Promise<Result> {
  const now = world.now();
  const counted = await changeCount(world, subject, stored => {
    const until = lockedUntil(stored, now);
    return until ? refuseLocked(until, now) : withFailure(stored, now);
  });
  const cleared = { ...counted, count: 0 };
  const takeBack = () =>
    changeCount(world, subject, stored => withoutFailure(stored ?? cleared));
  // A right guess that is refused for another reason, or a fault of ours, must lock nobody out.
  const result = await check().catch(async error => {
    await takeBack();
    throw error;
  });
  if (result !== undefined) {
    // Siblings share devices, so one child's success must not wipe out another's guesses.
    await (subject[0] === 'device'
      ? takeBack()
      : changeCount(world, subject, () => cleared));
    return result;
  }
  const until = lockedUntil(counted, now);
  if (until) {
    await onLock?.(until);
    refuseLocked(until, now);
  }
  refuse(wrong.code, { triesLeft: MAX_FAILURES - counted.count }, wrong.field);
}

export const forgetFailures = (work: Work, subject: Subject) =>
  work.remove(SignInFailures, idOf(work.world, subject));
