import { isEqual } from 'es-toolkit';
import type { AwayInput } from '../../../domain/calls/chores';
import { covers, isAway } from '../../../domain/chores/away';
import { instancesOf } from '../../../domain/chores/charts';
import {
  MAX_AWAY_DAYS_AHEAD,
  MAX_AWAY_SPELLS,
  MAX_EXCUSED_DAYS,
} from '../../../domain/chores/limits';
import { addDays, daysBetween, eachDay, type Day } from '../../../domain/days';
import { newId } from '../../../domain/ids';
import { activeChores } from '../../../domain/queries/chores';
import { familyChildren } from '../../../domain/queries/family';
import {
  AwaySpells,
  chartId,
  Charts,
  type AwaySpell,
} from '../../../domain/records/chores';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { keepFormer } from './former';
import { comingDays, planChores, type Span } from './plan';
import { mergeChart, removeInstance } from './saveInstance';
import { carryStreak } from './streaks';

const childrenIn = async (work: Work, { childId }: AwaySpell) =>
  childId ? [childId] : (await work.list(familyChildren())).map(({ id }) => id);

async function replanFor(work: Work, childIds: string[], span: Span) {
  for (const childId of childIds) {
    for (const day of eachDay(span.first, span.last)) {
      const away = { [day]: isAway(span.spells, childId, day) };
      mergeChart(work, childId, day, { away });
    }
  }
  const theirs = (await work.list(activeChores())).filter(chore =>
    chore.childIds.some(id => childIds.includes(id)),
  );
  await planChores(work, theirs, span);
}

async function excuse(work: Work, childId: string, days: Day[]) {
  const chartIds = new Set(days.map(day => chartId(childId, day)));
  const charts = await Promise.all(
    [...chartIds].map(id => work.get(Charts, id)),
  );
  const unticked = instancesOf(charts.flatMap(chart => chart ?? [])).filter(
    ({ dueDate, submittedBy }) => days.includes(dueDate) && !submittedBy,
  );
  await Promise.all(unticked.map(instance => keepFormer(work, instance)));
  unticked.forEach(instance => removeInstance(work, instance));
  days.forEach(day =>
    mergeChart(work, childId, day, { away: { [day]: true } }),
  );
  await carryStreak(work, childId);
}

/** Clears the chores of the days away, past ones too. Marking the same days twice changes nothing. */
export async function markAway(
  work: Work,
  { childId, reason, firstDay, lastDay, repeatUntil }: AwayInput,
): Promise<AwaySpell> {
  const span = await comingDays(work);
  const endsOn = repeatUntil ?? lastDay;
  const spell = { id: newId(), childId, reason, firstDay, lastDay, endsOn };
  const same = span.spells.find(one => isEqual(one, { ...spell, id: one.id }));
  if (same) {
    return same;
  }
  if (daysBetween(firstDay, span.today) > MAX_EXCUSED_DAYS) {
    refuse('awayTooEarly', { days: MAX_EXCUSED_DAYS }, 'firstDay');
  }
  if (daysBetween(span.today, endsOn) > MAX_AWAY_DAYS_AHEAD) {
    refuse('awayTooFar', {}, repeatUntil ? 'repeatUntil' : 'lastDay');
  }
  if (span.spells.length >= MAX_AWAY_SPELLS) {
    refuse('tooManyAwaySpells', { max: MAX_AWAY_SPELLS });
  }

  const childIds = await childrenIn(work, spell);
  await replanFor(work, childIds, { ...span, spells: [...span.spells, spell] });
  if (firstDay < span.today) {
    const past = eachDay(firstDay, addDays(span.today, -1)).filter(day =>
      covers(spell, day),
    );
    await Promise.all(childIds.map(id => excuse(work, id, past)));
  }
  return work.add(AwaySpells, spell);
}

/** Chores are due again from today. The days that have passed stay excused. */
export async function endAway(work: Work, spellId: string) {
  const spell = await work.need(AwaySpells, spellId);
  work.remove(AwaySpells, spellId);
  await replanFor(work, await childrenIn(work, spell), await comingDays(work));
}
