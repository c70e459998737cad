import { addDays, HOUR } from '../../../domain/days';
import {
  AWAY_REASONS,
  AwaySpells,
  Chores,
  Instances,
  SHARINGS,
  type ChoreInstance,
} from '../../../domain/records/chores';
import type { Household } from '../household';
import type { Moves } from './move';

const seen = ({ id, revision }: ChoreInstance) => ({
  instanceId: id,
  revision,
});

const someOf = <T>({ dice }: Household, all: T[]) =>
  dice.pickset(all, dice.integer({ min: 1, max: all.length }));

async function choreTerms(home: Household) {
  const { dice } = home;
  return {
    title: dice.word({ length: 8 }),
    icon: 'broom',
    valueCents: home.amount(0, 400),
    days: someOf(home, [0, 1, 2, 3, 4, 5, 6]),
    onceOn: dice.bool({ likelihood: 15 }) ? await home.today() : null,
    childIds: someOf(home, home.children).map(({ id }) => id),
    sharing: dice.weighted([...SHARINGS], [4, 1, 1]),
    trusted: dice.bool({ likelihood: 20 }),
  };
}

export const createChore = async (home: Household) =>
  home.call(home.parent(), 'createChore', {
    operationId: home.operationId(),
    ...(await choreTerms(home)),
  });

/** Runs `act` for the child of one instance that has these values. */
async function asItsChild(
  home: Household,
  values: Partial<ChoreInstance>,
  name: 'tickChore' | 'undoTick' | 'noteChore',
  extra = {},
) {
  const [instance] = await home.find(Instances, values);
  const child = home.children.find(({ id }) => id === instance?.childId);
  if (!instance || !child) {
    return;
  }
  const own = { childId: child.id, instanceId: instance.id };
  await (instance.offered
    ? home.call(child.signIn, 'claimJob', own)
    : home.call(child.signIn, name, { ...own, ...seen(instance), ...extra }));
}

const tick = (daysAgo: number) => async (home: Household) =>
  asItsChild(
    home,
    { dueDate: addDays(await home.today(), -daysAgo) },
    'tickChore',
    { note: '', tickedAt: home.run.driver.world.now() - daysAgo * 24 * HOUR },
  );

async function decide(home: Household, values: Partial<ChoreInstance>) {
  const found = await home.find(Instances, values);
  if (found.length > 0) {
    await home.call(home.parent(), 'decideChores', {
      instances: someOf(home, found.slice(0, 6)).map(seen),
      verdict: home.dice.weighted(['approved', 'rejected'], [4, 1]),
    });
  }
}

async function changeChore(home: Household) {
  const [chore, ...others] = await home.find(Chores, { active: true });
  if (!chore || others.length < home.dice.integer({ min: 2, max: 5 })) {
    return createChore(home);
  }
  const choreId = chore.id;
  return home.dice.bool()
    ? home.call(home.parent(), 'deleteChore', { choreId })
    : home.call(home.parent(), 'editChore', {
        choreId,
        ...(await choreTerms(home)),
      });
}

async function goAway(home: Household) {
  const { dice } = home;
  const [spell] = await home.find(AwaySpells);
  if (spell && dice.bool()) {
    return home.call(home.parent(), 'endAway', { spellId: spell.id });
  }
  const firstDay = addDays(
    await home.today(),
    dice.integer({ min: -5, max: 4 }),
  );
  return home.call(home.parent(), 'markAway', {
    operationId: home.operationId(),
    childId: dice.bool({ likelihood: 80 }) ? home.child().id : null,
    reason: dice.pickone([...AWAY_REASONS]),
    firstDay,
    lastDay: addDays(firstDay, dice.integer({ min: 0, max: 2 })),
  });
}

export const choreMoves = {
  tick: [16, tick(0)],
  tickOffline: [3, home => tick(home.dice.integer({ min: 1, max: 8 }))(home)],
  undoTick: [2, home => asItsChild(home, { status: 'submitted' }, 'undoTick')],
  addNote: [
    1,
    home =>
      asItsChild(home, { status: 'submitted' }, 'noteChore', { note: 'Done!' }),
  ],
  decideChores: [7, home => decide(home, { status: 'submitted' })],
  changeDecision: [
    3,
    async home =>
      decide(home, {
        dueDate: addDays(await home.today(), -home.dice.d10() + 1),
      }),
  ],
  changeChore: [2, changeChore],
  goAway: [1, goAway],
} satisfies Moves;
