import { activeCard } from '../driver/card';
import { addChild, addCoParent, startFamily } from '../driver/family';
import { fund } from '../driver/money';
import { Household } from './household';
import { createChore } from './moves/chores';
import { ZONES } from './moves/family';
import type { Run } from './run';

/** A new family with a balance, some chores, a card, and pocket money to start with. */
export async function moveIn(run: Run, index: number) {
  const { driver } = run;
  const timezone = ZONES[(run.seed + index) % ZONES.length];
  const family = await startFamily(driver, { timezone });
  const home = new Household(run, `family ${index + 1}`, family);

  if (index % 2 === 0) {
    home.parents.push(await addCoParent(driver, family));
  }
  await fund(driver, family, 15_000);
  for (let count = home.dice.integer({ min: 2, max: 3 }); count > 0; count--) {
    const displayName = `Child${count}`;
    const child = await addChild(driver, family, { displayName });
    home.children.push(child);
    const amountCents = home.amount(2000, 4000);
    await home.call(family.owner, 'payBonus', {
      operationId: home.operationId(),
      childId: child.id,
      amountCents,
      mode: 'split',
    });
    home.confirm('bonus', amountCents);
    await createChore(home);
    await createChore(home);
  }
  await activeCard(driver, family, home.child().id);
  return home;
}
