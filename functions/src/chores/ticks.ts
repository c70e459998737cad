import type { CheckedInput } from '../../../domain/calls';
import { LATE_TICK_DAYS } from '../../../domain/chores/limits';
import {
  canRelease,
  canUndo,
  isDone,
  ticked,
  undone,
} from '../../../domain/chores/states';
import { daysBetween, localDay, type Day } from '../../../domain/days';
import { ref } from '../../../domain/query';
import {
  Chores,
  FormerInstances,
  Instances,
} from '../../../domain/records/chores';
import { Refusal } from '../../../domain/refusal';
import type { Handler } from '../core/feature';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { notifyParents } from '../notices/notify';
import { whatChanged } from './decisions';
import { formerAt } from './former';
import { closeInstance, replanChore } from './plan';
import { saveInstance } from './saveInstance';

function checkDay(dueDate: Day, tickedOn: Day, today: Day) {
  if (dueDate > tickedOn) {
    refuse('choreNotDue');
  }
  if (dueDate < tickedOn) {
    refuse('choreDayOver');
  }
  if (daysBetween(dueDate, today) > LATE_TICK_DAYS) {
    refuse('tickTooOld', { days: LATE_TICK_DAYS });
  }
}

export const tickChore: Handler<'tickChore'> = {
  needs: ({ instanceId }) => [
    ref(Instances, instanceId),
    ref(FormerInstances, instanceId),
  ],
  async transact({ work, actor, family, today }, input) {
    const { instanceId, revision, note } = input;
    const tickedAt = Math.min(input.tickedAt, work.now);
    const current = await work.get(Instances, instanceId);
    // One that has been ticked before keeps the title and value that it had then.
    const former = current?.submittedBy
      ? undefined
      : await formerAt(work, instanceId, tickedAt);
    const instance = former ?? current;
    if (instance?.childId !== actor.id) {
      refuse('choreGone');
    }
    const latest = current ?? instance;
    if (isDone(latest) || latest.revision > revision) {
      return latest.submittedBy ? undefined : refuse('choreChanged');
    }
    if (instance.offered) {
      refuse('jobNotClaimed');
    }
    checkDay(instance.dueDate, localDay(family.utcOffsets, tickedAt), today);

    const syncedLate = instance.dueDate < today || former !== undefined;
    const { status, title, valueCents } = saveInstance(work, {
      ...ticked({ ...instance, revision }, note, syncedLate),
      submittedBy: actor,
      createdAt: latest.createdAt ?? work.now,
    });
    if (status === 'submitted') {
      notifyParents(work, {
        kind: 'choreSubmitted',
        childId: actor.id,
        subjectId: instanceId,
        name: actor.name,
        title,
        amountCents: valueCents,
      });
    }
  },
};

/** The tick that a child wants to change, or nothing if the change has been made already. */
async function standingTick(
  work: Work,
  { childId, instanceId, revision }: CheckedInput<'undoTick'>,
) {
  const instance = await work.get(Instances, instanceId);
  if (instance?.childId !== childId || !instance.submittedBy) {
    return undefined;
  }
  if (!canUndo(instance)) {
    throw new Refusal(whatChanged(instance));
  }
  return instance.revision > revision ? undefined : instance;
}

export const noteChore: Handler<'noteChore'> = {
  needs: ({ instanceId }) => [ref(Instances, instanceId)],
  async transact({ work }, input) {
    const instance = await standingTick(work, input);
    if (instance) {
      saveInstance(work, { ...instance, note: input.note });
    }
  },
};

export const undoTick: Handler<'undoTick'> = {
  needs: ({ instanceId }) => [ref(Instances, instanceId)],
  async transact({ work, today }, input) {
    const instance = await standingTick(work, input);
    if (!instance) {
      return;
    }
    if (instance.dueDate < today) {
      return closeInstance(work, undone(instance));
    }
    saveInstance(work, undone(instance));
    // Open again, it follows whatever has happened to its chore since the tick.
    await replanChore(work, await work.need(Chores, instance.choreId));
  },
};

export const claimJob: Handler<'claimJob'> = {
  async transact({ work, today }, { childId, instanceId, wanted }) {
    const instance = await work.get(Instances, instanceId);
    // A job that a sibling took gets the same answer as one that a parent removed.
    if (instance?.childId !== childId || instance.dueDate < today) {
      refuse('jobGone');
    }
    if (instance.dueDate > today) {
      refuse('choreNotDue');
    }
    if (wanted ? instance.claimed : instance.offered) {
      return;
    }
    if (!(wanted ? instance.offered : canRelease(instance))) {
      refuse('choreChanged');
    }
    saveInstance(work, { ...instance, offered: !wanted, claimed: wanted });
    await replanChore(work, await work.need(Chores, instance.choreId));
  },
};
