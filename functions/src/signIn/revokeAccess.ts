import { Parents, type Family } from '../../../domain/records/family';
import {
  FamilyCodes,
  Pins,
  RecoveryCodes,
} from '../../../domain/records/signIn';
import type { Work } from '../core/work';
import { signOutEverywhere } from '../devices/records';
import { removeInvite } from '../family/invites';
import { enqueue, type Task } from '../outbox/task';
import { releasePhone } from './phones';

export const deleteAuthUser: Task<{ userId: string }> = {
  kind: 'deleteAuthUser',
  async run({ world }, { userId }) {
    await world.auth.deleteUser(userId).catch(error => {
      // Somebody who never signed in has no Auth user.
      if (error.code !== 'auth/user-not-found') {
        throw error;
      }
    });
  },
};

/** Ends every way in that a person has, for good. Call it while their record is still there. */
export async function revokeAccess(work: Work, userId: string) {
  await signOutEverywhere(work, userId);
  const parent = await work.get(Parents, userId);
  if (parent) {
    releasePhone(work, parent.phone);
    work.remove(RecoveryCodes, userId);
  } else {
    work.remove(Pins, userId);
  }
  enqueue(work, deleteAuthUser, { userId });
}

/** Removes what leads to a family from outside it: its code and its invite. */
export function closeFamilyDoors(work: Work, { familyCode }: Family) {
  work.remove(FamilyCodes, familyCode);
  removeInvite(work);
}
