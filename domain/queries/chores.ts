import { MAX_AWAY_SPELLS, MAX_CHORES, MAX_DECISIONS } from '../chores/limits';
import type { Day } from '../days';
import { select } from '../query';
import { AwaySpells, Charts, Chores, Instances } from '../records/chores';

/** Above what the most children with the most chores have in the days that are planned ahead. */
const MAX_INSTANCES = 6000;

export const activeChores = () =>
  select(Chores, { where: [['active', '==', true]], limit: MAX_CHORES });

/** Ticked and undecided, oldest first. */
export const waitingInstances = () =>
  select(Instances, {
    where: [['status', '==', 'submitted']],
    orderBy: [['dueDate', 'asc']],
    limit: MAX_DECISIONS,
  });

export const overdueInstances = (today: Day) =>
  select(Instances, {
    where: [
      ['status', '==', 'open'],
      ['dueDate', '<', today],
    ],
    limit: MAX_INSTANCES,
  });

export const instancesBetween = (first: Day, last: Day) =>
  select(Instances, {
    where: [
      ['dueDate', '>=', first],
      ['dueDate', '<=', last],
    ],
    limit: MAX_INSTANCES,
  });

export const instancesOfChore = (choreId: string, first: Day, last: Day) =>
  select(Instances, {
    where: [
      ['choreId', '==', choreId],
      ['dueDate', '>=', first],
      ['dueDate', '<=', last],
    ],
    limit: MAX_INSTANCES,
  });

/** Newest first, starting with next week's. It names no day, so its cached rows serve a later one. */
export const latestCharts = (childId: string, weeks: number) =>
  select(Charts, {
    where: [['childId', '==', childId]],
    orderBy: [['weekEnding', 'desc']],
    limit: weeks,
  });

export const awaySpellsFrom = (day: Day) =>
  select(AwaySpells, {
    where: [['endsOn', '>=', day]],
    limit: MAX_AWAY_SPELLS,
  });
