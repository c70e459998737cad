import { Parents } from '../../../domain/records/family';
import { Preferences } from '../../../domain/records/notices';
import { TextThreads } from '../../../domain/records/texts';
import { closeCardsByHolder } from '../card/cardholder';
import type { Handler } from '../core/feature';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { revokeAccess } from '../signIn/revokeAccess';
import { closeParentPrompts } from '../texts/prompts';

async function requireCoParent(work: Work, parentId: string) {
  const parent = await work.need(Parents, parentId);
  if (parent.role !== 'coparent') {
    refuse('notAllowed');
  }
  return parent;
}

async function deleteCoParent(work: Work, parentId: string) {
  const coParent = await requireCoParent(work, parentId);
  await closeParentPrompts(work, parentId);
  await revokeAccess(work, parentId);
  for (const collection of [Parents, Preferences, TextThreads]) {
    work.remove(collection, parentId);
  }
  await closeCardsByHolder(work, coParent);
}

export const removeCoParent: Handler<'removeCoParent'> = {
  transact: ({ work }, { parentId }) => deleteCoParent(work, parentId),
};

export const leaveFamily: Handler<'leaveFamily'> = {
  transact: ({ work, actor }) => deleteCoParent(work, actor.id),
};

/** Tokens do not say who the owner is, so both parents' rights change at their next call. */
export const handOverOwnership: Handler<'handOverOwnership'> = {
  async transact({ work, actor }, { parentId }) {
    await requireCoParent(work, parentId);
    work.merge(Parents, { id: parentId, role: 'owner' });
    work.merge(Parents, { id: actor.id, role: 'coparent' });
  },
};
