import type { Parent } from './records/family';

/** Long enough for a carrier to have moved the number to a new SIM. */
const OWNER_WAIT_DAYS = 7;

/**
 * For how long a number that is reported lost cannot sign in. An owner with no recovery code is
 * never shut out for good, since a device that is listed as signed in may have been wiped.
 */
export function daysShutOut(
  { role, recovery }: Pick<Parent, 'role' | 'recovery'>,
  isSignedInSomewhere: boolean,
): number {
  if (role !== 'owner' || recovery === 'saved') {
    return Infinity;
  }
  return isSignedInSomewhere ? OWNER_WAIT_DAYS : 0;
}
