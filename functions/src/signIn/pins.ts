import { pinWithHash } from '../../../domain/queries/signIn';
import { Pins } from '../../../domain/records/signIn';
import { keyedHash } from '../core/hash';
import type { Reader } from '../core/reader';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';

const hashOf = ({ world, familyId }: Reader, pin: string) =>
  keyedHash(world, 'pin', familyId, pin);

export async function childWithPin(reader: Reader, pin: string) {
  const [match] = await reader.list(pinWithHash(hashOf(reader, pin)));
  return match?.childId;
}

/** PINs differ within a family, so that a PIN alone says which child it is. */
export async function setPin(work: Work, childId: string, pin: string) {
  const holder = await childWithPin(work, pin);
  if (holder && holder !== childId) {
    refuse('pinTaken', undefined, 'pin');
  }
  work.put(Pins, { id: childId, childId, pinHash: hashOf(work, pin) });
}
