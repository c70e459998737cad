import { weekdayOf, type Day } from '../days';
import {
  instanceId,
  type AwaySpell,
  type Chore,
  type ChoreInstance,
  type Turn,
} from '../records/chores';
import { isAway } from './away';
import { UNTOUCHED } from './states';

const fallsOn = ({ active, since, onceOn, days }: Chore, day: Day) =>
  active &&
  day >= since &&
  (onceOn ? onceOn === day : days.includes(weekdayOf(day)));

const openInstance = (
  { id: choreId, title, icon, valueCents, dueTime, trusted }: Chore,
  childId: string,
  dueDate: Day,
): ChoreInstance => ({
  ...UNTOUCHED,
  id: instanceId(choreId, childId, dueDate),
  choreId,
  childId,
  dueDate,
  title,
  icon,
  valueCents,
  dueTime,
  trusted,
  revision: 0,
  offered: false,
  claimed: false,
  sentBack: false,
  paydayId: null,
});

/** The children in the order of their turns after `last`'s. */
function lineAfter(childIds: string[], last: string | undefined) {
  const next = childIds.findIndex(childId => childId === last) + 1;
  return [...childIds.slice(next), ...childIds.slice(0, next)];
}

interface Circumstances {
  days: Day[];
  spells: readonly AwaySpell[];
  /** The chore's instances on `days`, as they stand. */
  existing: ChoreInstance[];
  /** Whose turn it last was before `days`. */
  lastTurn?: string;
}

/** The open instances that a chore should have on some days. Those that have left `open` stay as they are. */
export function planChore(
  chore: Chore,
  { days, spells, existing, lastTurn }: Circumstances,
) {
  const turns: Turn[] = [];

  function planDay(day: Day): ChoreInstance[] {
    const standing = existing.filter(({ dueDate }) => dueDate === day);
    const settled = standing.find(({ status }) => status !== 'open');
    const isHome = (childId: string) => !isAway(spells, childId, day);
    const home = chore.childIds.filter(isHome);
    const giveTo = (
      childIds: string[],
      job?: { offered: true } | { claimed: true },
    ) =>
      childIds.flatMap(childId => {
        const {
          status = 'open',
          revision = 0,
          sentBack = false,
        } = standing.find(one => one.childId === childId) ?? {};
        return status === 'open'
          ? { ...openInstance(chore, childId, day), revision, sentBack, ...job }
          : [];
      });

    if (chore.sharing === 'each') {
      return giveTo(home);
    }
    if (chore.sharing === 'rotate') {
      const last = turns.at(-1)?.childId ?? lastTurn;
      const childId =
        settled?.childId ?? lineAfter(chore.childIds, last).find(isHome);
      if (!childId) {
        return [];
      }
      turns.push({ day, childId });
      return giveTo([childId]);
    }
    const taken =
      settled ??
      standing.find(one => one.claimed && home.includes(one.childId));
    return taken
      ? giveTo([taken.childId], { claimed: true })
      : giveTo(home, { offered: true });
  }

  const open = days.filter(day => fallsOn(chore, day)).flatMap(planDay);
  return { open, turns };
}
