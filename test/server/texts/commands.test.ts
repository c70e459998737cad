import { activeCard, swipe } from '../../../dev/driver/card';
import { assignChore, decide } from '../../../dev/driver/chores';
import { addChild } from '../../../dev/driver/family';
import { payBonus } from '../../../dev/driver/money';
import { buildPayday } from '../../../dev/driver/payday';
import {
  instancesBetween,
  waitingInstances,
} from '../../../domain/queries/chores';
import { household, WEDNESDAY_EVENING } from '../payday/household';

test("OK approves exactly what Wednesday's list showed", async () => {
  const home = await household();
  const { driver, family } = home;
  const waiting = async () =>
    (await home.read().list(waitingInstances()))
      .map(({ title }) => title)
      .sort();
  const ticked = [];
  for (const title of ['Bins', 'Cat’s bowl', 'Dishes', 'Laundry']) {
    ticked.push(await home.ticked({ title }));
  }
  expect(await home.text('OK ALL')).toMatch(/no list of chores/);
  await driver.travelTo(WEDNESDAY_EVENING);
  await driver.travelTo('2027-01-14T05:00Z');
  expect(await home.texts(/to check/)).toEqual([
    [
      'TidyPenny: 4 chores ($4.00) to check before payday.',
      'Maya:',
      '1. Bins (Jan 11) $1.00',
      "2. Cat's bowl (Jan 11) $1.00",
      '3. Dishes (Jan 11) $1.00',
      '4. Laundry (Jan 11) $1.00',
      'Reply OK ALL, or only some, like OK 1 3.',
    ].join('\n'),
  ]);
  await home.ticked({ title: 'Unlisted' });

  expect(await home.text('YES')).toMatch(
    /nothing changed.*4 listed chores: OK ALL/s,
  );
  expect(await home.text('OK 1 5')).toMatch(/no number 5, so nothing changed/);
  expect(await home.text('Ok 1, 3')).toBe(
    'TidyPenny: Approved 2 chores ($2.00) for the Jan 15 payday.',
  );
  expect(await waiting()).toEqual(['Cat’s bowl', 'Laundry', 'Unlisted']);

  await decide(driver, family, ticked.slice(3), 'rejected');
  expect((await buildPayday(driver, family)).totalCents).toBe(700);
  expect(await home.text('OK ALL')).toMatch(
    /Approved 1 chore \(\$1\.00\) for the Jan 22 payday\.\n3 chores had been decided/,
  );
  expect(await waiting()).toEqual(['Unlisted']);
});

test('Wednesday is silent when no chore waits and the funds are enough', async () => {
  const home = await household({ funds: 10_00 });
  await home.approved({ valueCents: 500 });
  const before = await home.texts(/./);
  await home.driver.travelTo(WEDNESDAY_EVENING);
  expect(await home.texts(/./)).toEqual(before);
});

test('BALANCE and HELP answer, and FREEZE stops a card', async () => {
  const home = await household();
  const { driver, family, maya } = home;
  await payBonus(driver, family, maya.id, 10_00, { mode: 'split' });
  expect(await home.text('balance?')).toBe(
    'TidyPenny: Family balance $90.00\nMaya: Save $5.00, Share $2.00, Spend $3.00',
  );
  expect(await home.text('INFO')).toMatch(
    /OK ALL.*BALANCE.*FREEZE.*SICK.*STOP/s,
  );
  expect(await home.text('FREEZE Maya')).toMatch(/Maya has no active card/);

  const cardId = await activeCard(driver, family, maya.id);
  expect(await home.text('freeze')).toMatch(
    /Maya's card ending \d{4} is frozen/,
  );
  expect((await swipe(driver, cardId, 100)).approved).toBe(false);
});

test("SICK clears one child's day, and an unclear name is asked back", async () => {
  const home = await household();
  const { driver, family, maya } = home;
  const maybelle = await addChild(driver, family, {
    displayName: 'Maybelle',
    birthDate: '2020-01-01',
  });
  await assignChore(driver, family, [maya.id, maybelle.id]);
  await buildPayday(driver, family);
  const due = async day =>
    (await home.read().list(instancesBetween(day, day))).map(
      ({ childId }) => childId,
    );

  expect(await home.text('SICK Zed')).toMatch(
    /Which child: Maya or Maybelle\?/,
  );
  expect(await home.text('YES')).toMatch(/can't tell which question/);
  expect(await home.text('YES')).toMatch(/can't tell which question/);
  await home.text('HELP');
  expect(await home.text('Maya')).toMatch(/didn't understand/);
  expect(await home.text('sick may')).toMatch(/Which child/);
  expect(await due('2027-01-14')).toHaveLength(2);

  expect(await home.text('maya')).toMatch(/Maya is off sick today/);
  expect(await due('2027-01-14')).toEqual([maybelle.id]);
  expect(await due('2027-01-15')).toHaveLength(2);
});
