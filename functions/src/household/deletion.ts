import {
  childChecks,
  familyChecks,
  obstacleIn,
  type Check,
} from '../../../domain/household/obstacles';
import { ZERO } from '../../../domain/money';
import { familyChildren, familyParents } from '../../../domain/queries/family';
import { outboxOf } from '../../../domain/queries/household';
import { Children, Families } from '../../../domain/records/family';
import { Preferences } from '../../../domain/records/notices';
import { Outbox, Schedules } from '../../../domain/records/system';
import { issueCard, mirrorStatus } from '../card/issuer';
import { dropChildFromChores } from '../chores/editing';
import type { Handler } from '../core/feature';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { enqueue } from '../outbox/task';
import {
  closeFamilyDoors,
  deleteAuthUser,
  revokeAccess,
} from '../signIn/revokeAccess';
import { eraseChild, eraseFamily } from './erasure';

/** These shut something outside the database, so they must finish even with the family gone. */
const OUTLIVING = [deleteAuthUser, issueCard, mirrorStatus];

async function needClearWay(work: Work, checks: Check[]) {
  const found = await Promise.all(
    checks.map(async check => obstacleIn(check, await work.list(check.query))),
  );
  const kinds = new Set(found.flatMap(obstacle => obstacle?.kind ?? []));
  if (kinds.size > 0) {
    refuse('stillInTheWay', { kinds: [...kinds].join() });
  }
}

export const deleteChild: Handler<'deleteChild'> = {
  async transact({ work, today }, { childId }) {
    await needClearWay(work, childChecks(childId));
    await dropChildFromChores(work, childId);
    await revokeAccess(work, childId);
    work.remove(Preferences, childId);
    work.merge(Children, {
      id: childId,
      displayName: '',
      birthDate: today,
      allowanceCents: ZERO,
      deletedAt: work.now,
    });
    enqueue(work, eraseChild, { childId });
  },
};

/** The family's own document goes here, so from this commit on nothing can be posted to it. */
export const deleteFamily: Handler<'deleteFamily'> = {
  async transact({ work, family }) {
    const [children, parents, outbox] = await Promise.all([
      work.list(familyChildren()),
      work.list(familyParents()),
      work.list(outboxOf(family.id)),
    ]);
    await needClearWay(work, [
      ...children.flatMap(({ id }) => childChecks(id)),
      ...familyChecks(),
    ]);
    outbox
      .filter(({ kind }) => !OUTLIVING.some(task => task.kind === kind))
      .forEach(({ id }) => work.remove(Outbox, id));
    for (const { id } of [...children, ...parents]) {
      await revokeAccess(work, id);
    }
    closeFamilyDoors(work, family);
    work.remove(Schedules, family.id);
    work.remove(Families, family.id);
    enqueue(work, eraseFamily, null);
  },
};
