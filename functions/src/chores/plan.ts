import { groupBy, isEqual } from 'es-toolkit';
import { DAYS_AHEAD } from '../../../domain/chores/limits';
import { planChore } from '../../../domain/chores/plan';
import { addDays, eachDay, localDay, type Day } from '../../../domain/days';
import {
  awaySpellsFrom,
  instancesBetween,
  instancesOfChore,
} from '../../../domain/queries/chores';
import {
  ChorePlans,
  PLAN_ID,
  Rotas,
  type AwaySpell,
  type Chore,
  type ChoreInstance,
} from '../../../domain/records/chores';
import { Families } from '../../../domain/records/family';
import type { Work } from '../core/work';
import { keepFormer } from './former';
import { removeInstance, saveInstance } from './saveInstance';

/** Some days to plan, and who is away on them. */
export interface Span {
  today: Day;
  first: Day;
  last: Day;
  spells: AwaySpell[];
}

/** From today to the last day that has instances, which a move westward puts further ahead. */
export async function comingDays(work: Work): Promise<Span> {
  const [family, plan] = await Promise.all([
    work.need(Families, work.familyId),
    work.get(ChorePlans, PLAN_ID),
  ]);
  const today = localDay(family.utcOffsets, work.now);
  const horizon = addDays(today, DAYS_AHEAD);
  return {
    today,
    first: today,
    last: plan && plan.through > horizon ? plan.through : horizon,
    spells: await work.list(awaySpellsFrom(today)),
  };
}

/** Ends an open instance whose day is over. */
export function closeInstance(work: Work, instance: ChoreInstance) {
  if (instance.offered) {
    removeInstance(work, instance);
  } else {
    saveInstance(work, { ...instance, status: 'missed', createdAt: work.now });
  }
}

async function applyPlan(
  work: Work,
  chore: Chore,
  existing: ChoreInstance[],
  { today, first, last, spells }: Span,
) {
  const rotates = chore.sharing === 'rotate';
  const rota = rotates ? await work.get(Rotas, chore.id) : undefined;
  const earlier = rota?.turns.filter(({ day }) => day < first) ?? [];
  const { open, turns } = planChore(chore, {
    days: eachDay(first, last),
    spells,
    existing,
    lastTurn: earlier.at(-1)?.childId,
  });
  if (rotates) {
    // Enough to reach back past every day that can still be planned again.
    const kept = [...earlier, ...turns].slice(-2 * DAYS_AHEAD);
    work.put(Rotas, { id: chore.id, turns: kept });
  }

  const wanted = new Map(open.map(instance => [instance.id, instance]));
  const outdated = existing.filter(
    one => one.status === 'open' && !isEqual(one, wanted.get(one.id)),
  );
  await Promise.all(
    outdated
      .filter(({ dueDate, offered }) => dueDate <= today && !offered)
      .map(instance => keepFormer(work, instance)),
  );
  outdated
    .filter(({ id }) => !wanted.has(id))
    .forEach(instance => removeInstance(work, instance));
  for (const instance of open) {
    if (instance.dueDate < today) {
      closeInstance(work, instance);
    } else if (!existing.some(one => isEqual(one, instance))) {
      saveInstance(work, instance);
    }
  }
}

/** Makes the open instances of `chores` on the span's days what they should be. */
export async function planChores(work: Work, chores: Chore[], span: Span) {
  const existing = groupBy(
    await work.list(instancesBetween(span.first, span.last)),
    ({ choreId }) => choreId,
  );
  await Promise.all(
    chores.map(chore => applyPlan(work, chore, existing[chore.id] ?? [], span)),
  );
}

/** The same for one chore, from today on. */
export async function replanChore(work: Work, chore: Chore) {
  const span = await comingDays(work);
  const existing = await work.list(
    instancesOfChore(chore.id, span.first, span.last),
  );
  await applyPlan(work, chore, existing, span);
}
