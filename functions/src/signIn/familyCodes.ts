import { FAMILY_CODE } from '../../../domain/codes';
import { FamilyCodes } from '../../../domain/records/signIn';
import { NO_FAMILY, Reader } from '../core/reader';
import type { Work } from '../core/work';
import type { World } from '../core/world';
import { randomCode } from './secrets';

export async function claimFamilyCode(work: Work): Promise<string> {
  const id = randomCode(FAMILY_CODE);
  return (await work.get(FamilyCodes, id))
    ? claimFamilyCode(work)
    : work.add(FamilyCodes, { id, familyId: work.familyId }).id;
}

export const familyWithCode = async (world: World, familyCode: string) =>
  (await new Reader(world, NO_FAMILY).get(FamilyCodes, familyCode))?.familyId;
