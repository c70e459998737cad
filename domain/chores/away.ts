import { daysBetween, type Day } from '../days';
import type { AwaySpell } from '../records/chores';

export const AWAY_CYCLE_DAYS = 14;

type Dates = Pick<AwaySpell, 'firstDay' | 'lastDay' | 'endsOn'>;

export const repeats = ({ lastDay, endsOn }: Dates) => endsOn > lastDay;

export function covers(spell: Dates, day: Day): boolean {
  const { firstDay, lastDay, endsOn } = spell;
  return (
    day >= firstDay &&
    day <= endsOn &&
    daysBetween(firstDay, day) % AWAY_CYCLE_DAYS <=
      daysBetween(firstDay, lastDay)
  );
}

export const isAway = (
  spells: readonly AwaySpell[],
  childId: string,
  day: Day,
) =>
  spells.some(
    spell => (spell.childId ?? childId) === childId && covers(spell, day),
  );
