import {
  MAX_CHORES,
  MAX_CHORES_PER_CHILD,
  MAX_NEW_CHORES_DAILY,
} from '../../../domain/chores/limits';
import { DAY } from '../../../domain/days';
import { activeChores } from '../../../domain/queries/chores';
import { Chores, type Chore } from '../../../domain/records/chores';
import { Children } from '../../../domain/records/family';
import type { Handler, TransactionScope } from '../core/feature';
import { holdToRate } from '../core/rateLimit';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { comingDays, planChores, replanChore } from './plan';

const NEW_CHORES = {
  name: 'newChores',
  max: MAX_NEW_CHORES_DAILY,
  windowMs: DAY,
};

type Draft = Omit<Chore, 'familyId' | 'active' | 'since'>;

async function saveChore({ work, today }: TransactionScope, draft: Draft) {
  if (draft.onceOn && draft.onceOn < today) {
    refuse('choreDatePassed', {}, 'onceOn');
  }
  const [chores, ...children] = await Promise.all([
    work.list(activeChores()),
    ...draft.childIds.map(childId => work.get(Children, childId)),
  ]);
  const others = chores.filter(({ id }) => id !== draft.id);
  if (others.length >= MAX_CHORES) {
    refuse('tooManyChores', { max: MAX_CHORES });
  }
  for (const child of children) {
    if (child?.deletedAt !== null) {
      refuse('notFound', {}, 'childIds');
    }
    const theirs = others.filter(({ childIds }) => childIds.includes(child.id));
    if (theirs.length >= MAX_CHORES_PER_CHILD) {
      const params = { name: child.displayName, max: MAX_CHORES_PER_CHILD };
      refuse('tooManyChoresForChild', params, 'childIds');
    }
  }
  const chore = work.put(Chores, {
    ...draft,
    days: draft.onceOn ? [] : draft.days,
    familyId: work.familyId,
    active: true,
    since: today,
  });
  await replanChore(work, chore);
}

export const createChore: Handler<'createChore'> = {
  async transact(scope, { operationId: choreId, ...fields }) {
    await holdToRate(scope.work, NEW_CHORES, scope.family.id);
    await saveChore(scope, { id: choreId, ...fields });
    return { choreId };
  },
};

export const editChore: Handler<'editChore'> = {
  async transact(scope, { choreId, ...fields }) {
    if (!(await scope.work.need(Chores, choreId)).active) {
      refuse('notFound');
    }
    await saveChore(scope, { id: choreId, ...fields });
  },
};

export const deleteChore: Handler<'deleteChore'> = {
  async transact({ work }, { choreId }) {
    const chore = await work.need(Chores, choreId);
    await replanChore(work, work.put(Chores, { ...chore, active: false }));
  },
};

/** For a child who is leaving. Their turns pass on, and a chore that was theirs alone ends. */
export async function dropChildFromChores(work: Work, childId: string) {
  const changed = (await work.list(activeChores()))
    .filter(({ childIds }) => childIds.includes(childId))
    .map(chore => {
      const childIds = chore.childIds.filter(id => id !== childId);
      const active = childIds.length > 0;
      return work.put(Chores, { ...chore, childIds, active });
    });
  await planChores(work, changed, await comingDays(work));
}
