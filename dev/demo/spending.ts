import { pathOf } from '../../domain/collections';
import { cents } from '../../domain/money';
import { Goals, type Goal } from '../../domain/records/goals';
import { activeCard, payByCard } from '../driver/card';
import type { Driver } from '../driver/driver';
import { moveMoney, payBonus } from '../driver/money';
import {
  approveRequest,
  askForGiftCard,
  askForStock,
  askToDonate,
} from '../driver/spend';
import type { DemoFamily } from './setUp';

/** A goal has no callable: the app writes it as the child. */
async function setGoal(
  { world }: Driver,
  { familyId }: DemoFamily,
  childId: string,
  name: string,
  icon: string,
  dollars: number,
) {
  const goal: Goal = {
    id: `${childId}_1`,
    childId,
    name,
    icon,
    targetCents: cents(dollars * 100),
    rank: 1,
    createdAt: world.now(),
  };
  await world.db.collection(pathOf(Goals, familyId)).doc(goal.id).set(goal);
}

/** What the family does with its money, by how many days ago. */
export function spendingOf(
  driver: Driver,
  family: DemoFamily,
): Record<number, () => Promise<unknown>> {
  const { owner, youngest, middle, eldest } = family;
  const approved = async (asking: Promise<string>) =>
    approveRequest(driver, owner, await asking);
  let cardId = '';
  return {
    async 12() {
      await setGoal(driver, family, youngest.id, 'Castle set', 'toy-brick', 15);
      await setGoal(driver, family, middle.id, 'New bike', 'bike', 60);
      await payBonus(driver, family, eldest.id, 4000, {
        mode: 'split',
        message: 'For painting the fence',
      });
    },
    async 9() {
      cardId = await activeCard(driver, family, eldest.id);
      await approved(askForStock(driver, eldest, 1500));
    },
    6: () => payByCard(driver, cardId, 649, 'Corner Books'),
    5: () => approved(askToDonate(driver, middle, 300)),
    async 4() {
      await payBonus(driver, family, middle.id, 500, {
        message: 'Great spelling test!',
      });
      await approved(askForGiftCard(driver, middle, 500));
    },
    3: () => driver.controls.broker.setPrice('RKTL', 4280),
    async 2() {
      await payByCard(driver, cardId, 425, 'Scoops Ice Cream');
      await payByCard(driver, cardId, 5999, 'Zigzoom Sports');
    },
    async 1() {
      await moveMoney(driver, middle.signIn, middle.id, 'spend', 'save', 200);
      await askForGiftCard(driver, middle, 500, 'pixel-burrow');
    },
  };
}
