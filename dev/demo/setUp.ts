import { addDays } from '../../domain/days';
import { assignChore } from '../driver/chores';
import type { Driver } from '../driver/driver';
import { addChild, addCoParent, startFamily } from '../driver/family';
import { fund } from '../driver/money';
import { setInterest } from '../driver/payday';
import { DEMO_CHILDREN, DEMO_PARENTS } from './people';

const SCHOOL_DAYS = [1, 2, 3, 4, 5];

/** The demo family on its first day. */
export async function setUpDemoFamily(driver: Driver) {
  const family = await startFamily(driver, {
    ...DEMO_PARENTS.owner,
    name: 'The Riveras',
  });
  const coParent = await addCoParent(driver, family, DEMO_PARENTS.coParent);
  await driver.call(family.owner, 'createRecoveryCode', {});
  await fund(driver, family, 40_000);

  const today = new Date(driver.world.now()).toISOString().slice(0, 10);
  const add = ({ age, ...details }: typeof DEMO_CHILDREN.eldest) =>
    addChild(driver, family, {
      ...details,
      birthDate: addDays(today, -366 * age - 30),
    });
  const youngest = await add(DEMO_CHILDREN.youngest);
  const middle = await add(DEMO_CHILDREN.middle);
  const eldest = await add(DEMO_CHILDREN.eldest);
  const all = [youngest, middle, eldest];
  for (const { pairing } of all) {
    await driver.call(family.owner, 'setDeviceChildren', {
      deviceId: pairing.deviceId,
      childIds: all.map(({ id }) => id),
    });
  }
  await setInterest(driver, family, middle.id, 100);

  const chores: [{ id: string }[], Parameters<typeof assignChore>[3]][] = [
    [
      [youngest],
      { title: 'Put toys away', icon: 'teddy-bear', valueCents: 25 },
    ],
    [
      [youngest],
      { title: 'Feed the cat', icon: 'paw', valueCents: 25, trusted: true },
    ],
    [[middle], { title: 'Make your bed', icon: 'bed', valueCents: 50 }],
    [
      [middle],
      {
        title: 'Practice piano',
        icon: 'music',
        valueCents: 75,
        days: SCHOOL_DAYS,
        dueTime: '18:00',
      },
    ],
    [
      [middle, eldest],
      {
        title: 'Wash the dishes',
        icon: 'dishwasher',
        valueCents: 100,
        sharing: 'rotate',
      },
    ],
    [
      [eldest],
      { title: 'Mow the lawn', icon: 'mower', valueCents: 800, days: [6] },
    ],
    [
      [eldest],
      {
        title: 'Take out the trash',
        icon: 'trash-can',
        valueCents: 150,
        days: [1, 4],
      },
    ],
  ];
  for (const [children, details] of chores) {
    await assignChore(
      driver,
      family,
      children.map(({ id }) => id),
      details,
    );
  }
  return { ...family, coParent, youngest, middle, eldest };
}

export type DemoFamily = Awaited<ReturnType<typeof setUpDemoFamily>>;
