import { planChore } from '../../domain/chores/plan';

/** Maya's open instance of a 1.00 chore, as the planner makes it, with `changes`. */
export function anInstance({
  choreId = 'cat',
  dueDate = '2027-01-11',
  ...changes
} = {}) {
  const chore = {
    id: choreId,
    title: choreId,
    icon: 'paw',
    valueCents: 100,
    dueTime: null,
    trusted: false,
    onceOn: dueDate,
    since: dueDate,
    childIds: ['maya'],
    sharing: 'each',
    active: true,
  };
  const { open } = planChore(chore, {
    days: [dueDate],
    spells: [],
    existing: [],
  });
  return { ...open[0], ...changes };
}
