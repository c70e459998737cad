import { countryOf } from '../../../domain/phone';
import { Parents, type Parent } from '../../../domain/records/family';
import { PhoneOwners } from '../../../domain/records/signIn';
import { keyedHash } from '../core/hash';
import { NO_FAMILY, Reader } from '../core/reader';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import type { World } from '../core/world';

/** Stands for an E.164 number wherever one is looked up, so that no id holds the number itself. */
export const phoneKey = (world: World, phone: string) =>
  keyedHash(world, 'phone', phone);

/** Which family to open for a number. Read the parent there with `holderOf`. */
export const parentOfPhone = (world: World, phone: string) =>
  new Reader(world, NO_FAMILY).get(PhoneOwners, phoneKey(world, phone));

/** The parent, unless they left or changed their number since it was looked up. */
export async function holderOf(
  reader: Reader,
  parentId: string,
  phone: string,
) {
  const parent = await reader.get(Parents, parentId);
  return parent?.phone === phone ? parent : undefined;
}

/** Call it only for a number that the caller has proven, since the refusal says that it is in use. */
export async function claimPhone(
  work: Work,
  { id: parentId, phone }: Pick<Parent, 'id' | 'phone'>,
) {
  const id = phoneKey(work.world, phone);
  const owner = await work.get(PhoneOwners, id);
  if (owner && owner.parentId !== parentId) {
    refuse('phoneTaken');
  }
  work.put(PhoneOwners, { id, familyId: work.familyId, parentId });
}

export const releasePhone = (work: Work, phone: string) =>
  work.remove(PhoneOwners, phoneKey(work.world, phone));

export function needServedCountry(world: World, phone: string) {
  if (!world.phoneCountries.includes(countryOf(phone))) {
    refuse('countryNotServed', undefined, 'phone');
  }
}
