import { assignChore, tick } from '../../../dev/driver/chores';
import { addCoParent } from '../../../dev/driver/family';
import { changeSettings } from '../../../dev/driver/household';
import {
  balancesOf,
  fund,
  giveMoney,
  moveMoney,
} from '../../../dev/driver/money';
import {
  buildPayday,
  paydayOn,
  replyByText,
  textsTo,
} from '../../../dev/driver/payday';
import { approveRequest, askForStock } from '../../../dev/driver/spend';
import { eachDay, localTime } from '../../../domain/days';
import { recordsAfter } from '../../../domain/queries/household';
import { Instances } from '../../../domain/records/chores';
import { Families, Parents } from '../../../domain/records/family';
import { SmsPrompts } from '../../../domain/records/texts';
import { refusalOf } from '../../support/server';
import { household } from './setUp';

const askedAbout = async list =>
  (await list(recordsAfter(SmsPrompts))).map(({ paydayId }) => paydayId);

test('a setting changes alone, and a bad one is refused with its cause', async () => {
  const { driver, family, list } = await household();
  const [before] = await list(recordsAfter(Families));
  for (const [field, value, code] of [
    ['name', '   ', 'required'],
    ['timezone', 'Mars/Olympus', 'badTimezone'],
    ['textTime', '24:00', 'badTime'],
    ['stockArea', 'share', 'badInput'],
  ]) {
    const change = changeSettings(driver, family, { [field]: value });
    expect(await refusalOf(change)).toMatchObject({ code, field });
  }
  await changeSettings(driver, family, { name: '  The  Nováks ' });

  expect(await list(recordsAfter(Families))).toEqual([
    { ...before, name: 'The Nováks' },
  ]);
});

test('both approval rules take effect', async () => {
  const { driver, family, child } = await household();
  await giveMoney(driver, family, child.id, { save: 1000 });
  await changeSettings(driver, family, {
    requireSaveApproval: false,
    stockArea: 'spend',
  });

  await moveMoney(driver, child.signIn, child.id, 'save', 'spend', 600);
  await approveRequest(
    driver,
    family.owner,
    await askForStock(driver, child, 200),
  );
  expect(await balancesOf(driver, family, child.id)).toEqual({
    save: 400,
    share: 0,
    spend: 400,
  });
});

test('a text time that has passed sends at once, and a later one does not send again', async () => {
  const { driver, family, list } = await household();
  await driver.travelTo('2027-01-14T12:00:00Z');
  expect(await askedAbout(list)).toEqual([]);

  await changeSettings(driver, family, { textTime: '06:00' });
  expect(await askedAbout(list)).toEqual(['2027-01-15']);

  await changeSettings(driver, family, { textTime: '18:30' });
  await driver.travelTo('2027-01-14T23:30:00Z');
  await driver.travelTo('2027-01-21T23:29:00Z');
  expect(await askedAbout(list)).toEqual(['2027-01-15']);
  await driver.travelTo('2027-01-21T23:30:00Z');
  expect(await askedAbout(list)).toEqual(['2027-01-15', '2027-01-22']);
});

test.each([
  ['Pacific/Honolulu', '2027-01-15T05:30:00Z'],
  ['Pacific/Auckland', '2027-01-15T20:00:00Z'],
])(
  'a move to %s on a paid Friday neither skips nor repeats a day or a payday',
  async (timezone, at) => {
    const { driver, family, child, list } = await household();
    const choreId = await assignChore(driver, family, [child.id]);
    await fund(driver, family, 5000);
    await buildPayday(driver, family);
    await replyByText(driver, family.phone, 'YES');
    await driver.travelTo(at);

    await changeSettings(driver, family, { timezone });
    expect(await tick(driver, child, choreId)).toMatchObject({
      dueDate: '2027-01-15',
      status: 'submitted',
      syncedLate: false,
    });
    await buildPayday(driver, family);

    const days = (await list(recordsAfter(Instances))).map(
      ({ dueDate }) => dueDate,
    );
    const [{ utcOffsets, createdAt }] = await list(recordsAfter(Families));
    expect(days).toEqual(eachDay('2027-01-11', '2027-01-28'));
    expect(await askedAbout(list)).toEqual(['2027-01-15', '2027-01-22']);
    expect(await balancesOf(driver, family, child.id)).toEqual({
      save: 250,
      share: 100,
      spend: 150,
    });
    expect(localTime(utcOffsets, driver.world.now())).toBe('08:00');
    expect(localTime(utcOffsets, createdAt)).toBe('10:00');
  },
);

test('one parent turning texts off leaves the other with theirs', async () => {
  const { driver, family, list } = await household();
  const coParent = await addCoParent(driver, family);
  await driver.call(family.owner, 'setMyTexts', { smsOptIn: false });
  await buildPayday(driver, family);

  expect(await list(recordsAfter(SmsPrompts))).toMatchObject([
    { parentId: coParent.id },
  ]);
});

test('turning texts off closes open questions, and turning them on is confirmed by text', async () => {
  const { driver, family, list } = await household();
  const setTexts = async smsOptIn => {
    await driver.call(family.owner, 'setMyTexts', { smsOptIn });
    await driver.settle();
  };
  const { weekEnding } = await buildPayday(driver, family);
  await setTexts(false);
  await setTexts(true);
  expect((await textsTo(driver, family.phone)).at(-1)).toContain(
    'Texts are on',
  );
  await replyByText(driver, family.phone, 'YES');
  expect((await paydayOn(driver, family, weekEnding)).status).toBe('pending');

  // Only START lifts a carrier's block, so the switch falls back.
  await replyByText(driver, family.phone, 'STOP');
  await setTexts(true);
  expect(await list(recordsAfter(Parents))).toMatchObject([
    { smsOptIn: false },
  ]);
});
