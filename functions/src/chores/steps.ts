import { isAway } from '../../../domain/chores/away';
import { DAYS_AHEAD, MAX_EXCUSED_DAYS } from '../../../domain/chores/limits';
import {
  addDays,
  daysBetween,
  eachDay,
  instantOf,
  localDay,
  weekEndingOf,
} from '../../../domain/days';
import {
  activeChores,
  awaySpellsFrom,
  overdueInstances,
} from '../../../domain/queries/chores';
import { familyChildren } from '../../../domain/queries/family';
import { ChorePlans, Chores, PLAN_ID } from '../../../domain/records/chores';
import { Families } from '../../../domain/records/family';
import { transact, type Work } from '../core/work';
import type { Step } from '../schedule/step';
import { closeInstance, planChores, type Span } from './plan';
import { mergeChart } from './saveInstance';
import { carryStreak } from './streaks';

async function updateCharts(work: Work, { first, last, spells }: Span) {
  const startsWeek = weekEndingOf(last) > weekEndingOf(addDays(first, -1));
  if (!startsWeek && spells.length === 0) {
    return;
  }
  for (const { id } of await work.list(familyChildren())) {
    eachDay(first, last)
      .filter(day => isAway(spells, id, day))
      .forEach(day => mergeChart(work, id, day, { away: { [day]: true } }));
    if (startsWeek) {
      await carryStreak(work, id);
    }
  }
}

async function planNewDays(work: Work, days: Omit<Span, 'spells'>) {
  const [chores, spells] = await Promise.all([
    work.list(activeChores()),
    work.list(awaySpellsFrom(days.first)),
  ]);
  const span = { ...days, spells };
  await planChores(work, chores, span);
  await updateCharts(work, span);
  chores
    .filter(
      ({ onceOn }) => onceOn && onceOn < span.today && onceOn <= span.last,
    )
    .forEach(chore => work.put(Chores, { ...chore, active: false }));
  work.put(ChorePlans, { id: PLAN_ID, through: span.last });
}

/** Gives the next midnight, or nothing while there are more days to catch up on. */
async function turnDays(work: Work) {
  const [{ utcOffsets }, plan] = await Promise.all([
    work.need(Families, work.familyId),
    work.get(ChorePlans, PLAN_ID),
  ]);
  const today = localDay(utcOffsets, work.now);
  for (const instance of await work.list(overdueInstances(today))) {
    closeInstance(work, instance);
  }

  // Both count days from today. A week at a time keeps the transaction small after an outage.
  const first = plan
    ? Math.max(daysBetween(today, plan.through) + 1, -MAX_EXCUSED_DAYS)
    : 0;
  const last = Math.min(first, 0) + DAYS_AHEAD;
  if (first <= last) {
    await planNewDays(work, {
      today,
      first: addDays(today, first),
      last: addDays(today, last),
    });
  }
  return last === DAYS_AHEAD
    ? instantOf(utcOffsets, addDays(today, 1), '00:00')
    : undefined;
}

/** Marks what was missed, and makes the instances of each day as it comes within a week. */
export const advanceChores: Step = async (world, familyId) =>
  (await transact(world, familyId, turnDays)) ?? advanceChores(world, familyId);
