import { Parents } from '../../../domain/records/family';
import { Preferences } from '../../../domain/records/notices';
import { TextThreads } from '../../../domain/records/texts';
import type { Handler } from '../core/feature';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { revokeAccess } from '../signIn/revokeAccess';
import { closeParentPrompts } from '../texts/prompts';

async function needCoParent(work: Work, parentId: string) {
  if ((await work.need(Parents, parentId)).role !== 'coparent') {
    refuse('notAllowed');
  }
}

async function dropCoParent(work: Work, parentId: string) {
  await needCoParent(work, parentId);
  await closeParentPrompts(work, parentId);
  await revokeAccess(work, parentId);
  for (const collection of [Parents, Preferences, TextThreads]) {
    work.remove(collection, parentId);
  }
}

export const removeCoParent: Handler<'removeCoParent'> = {
  transact: ({ work }, { parentId }) => dropCoParent(work, parentId),
};

export const leaveFamily: Handler<'leaveFamily'> = {
  transact: ({ work, actor }) => dropCoParent(work, actor.id),
};

/** Tokens do not say who the owner is, so both parents' rights change at their next call. */
export const handOverOwnership: Handler<'handOverOwnership'> = {
  async transact({ work, actor }, { parentId }) {
    await needCoParent(work, parentId);
    work.merge(Parents, { id: parentId, role: 'owner' });
    work.merge(Parents, { id: actor.id, role: 'coparent' });
  },
};
