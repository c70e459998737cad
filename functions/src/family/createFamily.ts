import { FORMAT_VERSION } from '../../../domain/collections';
import { newId } from '../../../domain/ids';
import { Families } from '../../../domain/records/family';
import type { Handler } from '../core/feature';
import type { Work } from '../core/work';
import { firstBuild } from '../payday/firstBuild';
import { offsetsFor } from '../schedule/offsets';
import { wake } from '../schedule/wake';
import { claimFamilyCode } from '../signIn/familyCodes';
import { spendProof } from '../signIn/proofs';
import { openParentSession } from '../signIn/sessions';
import { addParent } from './addParent';

async function addFamily(work: Work, name: string, timezone: string) {
  const start = { timezone, textTime: '08:00', createdAt: work.now };
  const calendar = { ...start, utcOffsets: offsetsFor(start, work.now) };
  work.add(Families, {
    ...calendar,
    id: work.familyId,
    formatVersion: FORMAT_VERSION,
    name,
    familyCode: await claimFamilyCode(work),
    requireSaveApproval: true,
    stockArea: 'save',
    nextBuild: firstBuild(calendar),
    accessStamp: newId(),
  });
  wake(work);
}

export const createFamily: Handler<'createFamily'> = {
  open: ({ world }, { proof, name, timezone, deviceName, ...details }) =>
    spendProof(world, { proof, familyId: newId() }, async work => {
      const [owner] = await Promise.all([
        addParent(work, { ...details, phone: proof.phone, role: 'owner' }),
        addFamily(work, name, timezone),
      ]);
      return openParentSession(work, owner, deviceName);
    }),
};
