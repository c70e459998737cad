import { groupBy, sortBy } from 'es-toolkit';
import { asSeen } from '../chores/states';
import { valueOf } from '../chores/tally';
import { formatMoney } from '../money';
import type { ChoreInstance } from '../records/chores';
import type { Child } from '../records/family';
import { counted, MAX_TEXT_LENGTH, shortDay, textOf } from './format';

/** More numbered lines than a person will read in a text. */
export const MAX_LISTED = 20;

type Grouping = (instance: ChoreInstance) => string;

const EACH_ALONE: Grouping = ({ id }) => `instance ${id}`;
const BY_TITLE: Grouping = ({ title }) => `title ${title}`;
const ALL_TOGETHER: Grouping = () => 'all';

export const worthOf = (instances: ChoreInstance[]) =>
  formatMoney(valueOf(instances));

function nameOf([first, ...rest]: ChoreInstance[]) {
  if (!first || rest.some(({ title }) => title !== first.title)) {
    return counted(rest.length + 1, 'chore');
  }
  const when =
    rest.length > 0 ? `x${rest.length + 1}` : shortDay(first.dueDate);
  return `${first.title} (${when})`;
}

function listBy(
  grouping: Grouping,
  children: Child[],
  waiting: ChoreInstance[],
) {
  const items: ChoreInstance[][] = [];
  const lines: string[] = [];
  for (const { id, displayName } of children) {
    const own = waiting.filter(({ childId }) => childId === id);
    if (own.length > 0) {
      lines.push(`${displayName}:`);
    }
    for (const item of Object.values(groupBy(own, grouping))) {
      items.push(item);
      lines.push(`${items.length}. ${nameOf(item)} ${worthOf(item)}`);
    }
  }
  return {
    items: items.map(item => ({ instances: item.map(asSeen) })),
    body: textOf(
      `${counted(waiting.length, 'chore')} (${worthOf(
        waiting,
      )}) to check before payday.`,
      ...lines,
      items.length > 1
        ? `Reply OK ALL, or only some, like OK 1 ${Math.min(items.length, 3)}.`
        : 'Reply OK ALL to approve.',
    ),
  };
}

/** Wednesday's text, in as much detail as fits in one, and what each of its numbers stands for. */
export function choreList(children: Child[], waiting: ChoreInstance[]) {
  const inOrder = sortBy(waiting, ['dueDate', 'title']);
  return (
    [EACH_ALONE, BY_TITLE]
      .map(grouping => listBy(grouping, children, inOrder))
      .find(
        ({ items, body }) =>
          items.length <= MAX_LISTED && body.length <= MAX_TEXT_LENGTH,
      ) ?? listBy(ALL_TOGETHER, children, inOrder)
  );
}
