import { groupBy } from 'es-toolkit';
import {
  canDecide,
  type Seen,
  type Verdict,
} from '../../../domain/chores/states';
import { valueOf } from '../../../domain/chores/tally';
import { localDay, type Day } from '../../../domain/days';
import { ref } from '../../../domain/query';
import { Instances, type ChoreInstance } from '../../../domain/records/chores';
import { Families, type Actor } from '../../../domain/records/family';
import { Refusal, type Cause } from '../../../domain/refusal';
import type { Handler } from '../core/feature';
import type { Work } from '../core/work';
import { notifyChild } from '../notices/notify';
import { saveInstance } from './saveInstance';

/** What has happened to an instance that somebody saw in an earlier state. */
export function whatChanged({
  status,
  decidedBy,
  paydayId,
}: ChoreInstance): Cause {
  if (decidedBy) {
    const code = status === 'approved' ? 'choreApproved' : 'choreRejected';
    return { code, params: { name: decidedBy.name } };
  }
  return { code: paydayId ? 'choreInPayday' : 'choreChanged' };
}

function obstacleTo(
  verdict: Verdict,
  instance: ChoreInstance,
  revision: number,
  today: Day,
): Cause | undefined {
  if (instance.revision !== revision) {
    return whatChanged(instance);
  }
  if (instance.paydayId) {
    return { code: 'choreInPayday' };
  }
  if (!canDecide(instance, verdict, today)) {
    return instance.dueDate > today
      ? { code: 'choreNotDue' }
      : whatChanged(instance);
  }
}

function tellChildren(work: Work, decided: ChoreInstance[], verdict: Verdict) {
  const byChild = groupBy(decided, ({ childId }) => childId);
  for (const [childId, theirs] of Object.entries(byChild)) {
    const [first] = theirs;
    notifyChild(work, childId, {
      kind: verdict === 'approved' ? 'choresApproved' : 'choreRejected',
      count: theirs.length,
      amountCents: valueOf(theirs),
      ...(first && { subjectId: first.id, title: first.title }),
    });
  }
}

interface Decision {
  instances: readonly Seen[];
  verdict: Verdict;
  reason?: string;
}

/** Decides each instance that is still as the parent saw it, and gives the cause for each other. */
export async function decideInstances(
  work: Work,
  parent: Actor,
  { instances, verdict, reason = '' }: Decision,
) {
  const [family] = await Promise.all([
    work.need(Families, work.familyId),
    ...instances.map(({ instanceId }) => work.get(Instances, instanceId)),
  ]);
  const today = localDay(family.utcOffsets, work.now);
  const decided: ChoreInstance[] = [];
  const skipped: { instanceId: string; cause: Cause }[] = [];
  for (const { instanceId, revision } of instances) {
    const instance = await work.get(Instances, instanceId);
    const cause = instance && obstacleTo(verdict, instance, revision, today);
    if (!instance || cause) {
      skipped.push({ instanceId, cause: cause ?? { code: 'notFound' } });
      continue;
    }
    decided.push(
      saveInstance(work, {
        ...instance,
        status: verdict,
        revision: revision + 1,
        submittedBy: instance.submittedBy ?? parent,
        decidedBy: parent,
        decidedAt: work.now,
        reason,
        sentBack: instance.sentBack || verdict === 'rejected',
        createdAt: instance.createdAt ?? work.now,
      }),
    );
  }
  tellChildren(work, decided, verdict);
  return { decided, skipped };
}

export const decideChores: Handler<'decideChores'> = {
  needs: ({ instances }) =>
    instances.map(({ instanceId }) => ref(Instances, instanceId)),
  async transact({ work, actor }, decision) {
    const { decided, skipped } = await decideInstances(work, actor, decision);
    if (decided.length === 0 && skipped[0]) {
      throw new Refusal(skipped[0].cause);
    }
    return { skipped };
  },
};
