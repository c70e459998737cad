import type { Parent } from './records/family';

/** A lost number still signs the owner in while they have no other way into their family. */
export const isLastWayIn = (
  { role, recovery }: Pick<Parent, 'role' | 'recovery'>,
  signedInDevices: number,
) => role === 'owner' && recovery !== 'saved' && signedInDevices === 0;
