import type { familyCalls } from '../../../domain/calls/family';
import type { Feature } from '../core/feature';
import { addChild, resetPin, updateChild } from './children';
import { handOverOwnership, leaveFamily, removeCoParent } from './coParent';
import { createFamily } from './createFamily';
import { inviteCoParent, joinFamily, removeInvite } from './invites';

export const family: Feature<typeof familyCalls> = {
  calls: {
    createFamily,
    addChild,
    updateChild,
    resetPin,
    inviteCoParent,
    withdrawInvite: { transact: async ({ work }) => removeInvite(work) },
    joinFamily,
    removeCoParent,
    handOverOwnership,
    leaveFamily,
  },
};
