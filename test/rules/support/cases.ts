import { ALL_COLLECTIONS } from '../../../domain/allCollections';
import { pathOf } from '../../../domain/collections';
import { TOKENS } from './people';

const PARENTS = ['the owner', 'the co-parent'];
const READERS = {
  family: [...PARENTS, 'the child', 'a sibling'],
  parents: PARENTS,
  child: [...PARENTS, 'the child'],
  self: ['the child'],
  server: [],
};

const GOALS = 'families/ours/goals';
const PREFERENCES = 'families/ours/preferences';
const goal = (id, changes = {}) => ({
  id,
  childId: 'child',
  name: 'Bike',
  icon: 'bike',
  targetCents: 5000,
  rank: 0,
  createdAt: 1,
  ...changes,
});

/** The one record that each collection holds, which belongs to the child. */
const storedIn = name =>
  ({
    families: { id: 'ours' },
    children: { id: 'child' },
    goals: goal('child_1'),
    preferences: { id: 'child', notices: true },
  }[name] ?? { id: 'one', childId: 'child' });

export const COLLECTIONS = [
  ...ALL_COLLECTIONS,
  { name: 'unknown', scope: 'family', readers: 'server' },
  { name: 'unknownAtRoot', scope: 'root', readers: 'server' },
].map(collection => ({
  ...collection,
  path: pathOf(collection, 'ours'),
  record: storedIn(collection.name),
}));

/** Every person tries every act on the collection. */
export const casesOf = ({ name, path, readers, record }) =>
  Object.keys(TOKENS).flatMap(who => {
    const reads = READERS[readers].includes(who);
    const lists = reads && PARENTS.includes(who) && readers !== 'family';
    const owns = (...names) => who === 'the child' && names.includes(name);
    const attempt = (act, allowed, data = record) => ({
      who,
      act,
      path,
      data,
      allowed,
    });
    return [
      attempt('get', reads),
      attempt('list', lists),
      attempt('listForChild', lists || (reads && 'childId' in record)),
      attempt('set', owns('goals', 'preferences')),
      attempt('set', owns('goals'), { ...record, id: 'child_2' }),
      attempt('delete', owns('goals')),
    ];
  });

const writing =
  (path, allowed, who = 'the child') =>
  data => ({ who, act: 'set', path, data, allowed });

const UNSOUND = [
  { balanceCents: 1 },
  { childId: 'sibling' },
  { name: '  ' },
  { name: 'n'.repeat(41) },
  { name: ['Bike'] },
  { icon: '<b>' },
  { icon: 'i'.repeat(41) },
  { targetCents: 99 },
  { targetCents: 1_000_001 },
  { targetCents: 100.5 },
  { rank: -1_000_001 },
  { rank: 1_000_001 },
  { rank: 0.5 },
  { createdAt: -1 },
  { createdAt: 1e13 },
  { createdAt: 0.5 },
];

/** What the owner of a goal or a preference may and may not put in it. */
export const FIELD_CASES = [
  ...['child_1', 'child_3']
    .flatMap(id => UNSOUND.map(changes => goal(id, changes)))
    .map(writing(GOALS, false)),
  ...[
    goal('child_7'),
    goal('sibling_1'),
    goal('child_1', { createdAt: 2 }),
  ].map(writing(GOALS, false)),
  { ...writing(GOALS, false)(goal('child_5')), id: 'child_4' },
  writing(GOALS, false, 'the owner')(goal('owner_1', { childId: 'owner' })),
  writing(
    GOALS,
    true,
  )(goal('child_6', { name: 'n'.repeat(40), targetCents: 1_000_000 })),
  ...[
    { id: 'child', notices: 'yes' },
    { id: 'child', notices: true, role: 'owner' },
  ].map(writing(PREFERENCES, false)),
  {
    ...writing(PREFERENCES, false)({ id: 'owner', notices: true }),
    id: 'child',
  },
  writing(PREFERENCES, true, 'the owner')({ id: 'owner', notices: false }),
];
