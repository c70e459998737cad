import { approve, decide, tick } from '../../../dev/driver/chores';
import {
  addChild,
  addCoParent,
  startFamily,
  updateChild,
} from '../../../dev/driver/family';
import { payBonus } from '../../../dev/driver/money';
import {
  approvePayday,
  buildPayday,
  cancelPayday,
  rebuildPayday,
  runPayday,
  setInterest,
  travelToMoment,
} from '../../../dev/driver/payday';
import { MAX_REBUILDS_A_DAY } from '../../../domain/calls/payday';
import { openPaydays } from '../../../domain/queries/payday';
import { instanceId, Instances } from '../../../domain/records/chores';
import { Bonuses } from '../../../domain/records/money';
import { newDriver, refusalOf } from '../../support/server';
import {
  ALLOWANCE,
  FRIDAY,
  FRIDAY_BEGINS,
  household,
  NEXT_FRIDAY,
  THURSDAY_TEXT,
} from './household';

const codeOf = async call => (await refusalOf(call)).code;

test('the build freezes allowance, split, interest and total', async () => {
  const home = await household();
  const { driver, family, maya } = home;
  await buildPayday(driver, family);
  await updateChild(driver, family, maya.id, {
    allowanceCents: 900,
    splitSave: 100,
    splitShare: 0,
    splitSpend: 0,
  });
  await setInterest(driver, family, maya.id, 500);
  const { bonusId } = await payBonus(driver, family, maya.id, 200, {
    mode: 'payday',
  });
  await home.approved();
  await home.text('YES');
  await driver.travelTo(FRIDAY_BEGINS);
  expect(await home.balances()).toEqual(ALLOWANCE);

  await runPayday(driver, family);
  expect(await home.slip(NEXT_FRIDAY)).toMatchObject({
    allowanceCents: 900,
    bonusCents: 200,
    interestCents: 12,
    chores: [{ valueCents: 100, rolledOver: 'doneAfterBuild' }],
    parts: { save: 1212, share: 0, spend: 0 },
  });
  expect((await home.read().need(Bonuses, bonusId)).status).toBe('paid');
});

test('a chore submitted on 13 January and approved on the 16th is paid once, on the 22nd', async () => {
  const home = await household();
  const { driver, family, maya } = home;
  await driver.travelTo('2027-01-13T15:00Z');
  const { id, choreId } = await home.ticked();
  expect((await runPayday(driver, family)).totalCents).toBe(500);
  expect(await home.texts(/Not included: 1 undecided chore\./)).toHaveLength(1);
  expect((await home.slip())?.waiting).toMatchObject([{ id }]);

  await driver.travelTo('2027-01-16T15:00Z');
  await approve(driver, family);
  const saturdays = await home
    .read()
    .need(Instances, instanceId(choreId, maya.id, '2027-01-16'));
  expect(saturdays).toMatchObject({ status: 'open', revision: 0 });
  expect((await runPayday(driver, family)).totalCents).toBe(600);
  expect((await home.slip(NEXT_FRIDAY))?.chores).toMatchObject([
    { id, rolledOver: 'approvedAfterBuild' },
  ]);
  expect((await buildPayday(driver, family)).totalCents).toBe(500);
});

test('a child added after the build is first paid the next week, even if this one is rebuilt', async () => {
  const home = await household();
  const { driver, family } = home;
  await buildPayday(driver, family);
  const late = await addChild(driver, family, { displayName: 'Štěpán' });
  await home.approved({}, late);
  await rebuildPayday(driver, family.owner, FRIDAY);
  expect((await home.payday()).totalCents).toBe(500);

  await buildPayday(driver, family);
  expect(
    await home.texts(/Jan 22 is \$11\.00: Maya \$5\.00, Štěpán \$6\.00/),
  ).toHaveLength(1);
  expect((await home.slip(NEXT_FRIDAY, late))?.chores).toMatchObject([
    { rolledOver: 'beforeFirstPayday' },
  ]);
});

test('a total of zero makes no payday and sends no text', async () => {
  const home = await household({ funds: 0 });
  const { driver, family, maya } = home;
  await updateChild(driver, family, maya.id, { allowanceCents: 0 });
  await home.approved({ valueCents: 0 });
  await travelToMoment(driver, family, 'remindAt');
  await driver.travelTo(THURSDAY_TEXT);
  expect(await home.read().list(openPaydays())).toEqual([]);
  expect(await home.texts(/payday/i)).toEqual([]);
});

test('a family that starts after the build waits a week, and keeps 08:00 as the clocks go forward', async () => {
  const driver = newDriver();
  await driver.setClock('2027-03-04T13:01Z');
  const family = await startFamily(driver);
  await addChild(driver, family);
  const sam = await addCoParent(driver, family);
  for (const instant of [
    '04T14:00',
    '11T12:59',
    '11T13:00',
    '11T13:01',
    '18T11:59',
    '18T12:00',
    '18T13:00',
  ]) {
    await driver.travelTo(`2027-03-${instant}Z`);
  }
  for (const phone of [family.phone, sam.phone]) {
    const asked = (await driver.controls.sms.inbox(phone)).filter(({ body }) =>
      body.includes('Payday for'),
    );
    expect(asked.map(({ at }) => at)).toEqual(
      ['2027-03-11T13:00Z', '2027-03-18T12:00Z'].map(Date.parse),
    );
  }
});

test('a new text time or zone neither skips nor repeats a payday', async () => {
  const home = await household();
  const { driver, family } = home;
  async function change(settings) {
    await driver.call(family.owner, 'updateSettings', settings);
    await driver.sweep();
  }

  await driver.travelTo('2027-01-14T12:30Z');
  await change({ textTime: '07:00' });
  expect((await home.payday()).status).toBe('pending');
  await home.text('YES');
  await change({ textTime: '20:00', timezone: 'Pacific/Honolulu' });
  await driver.travelTo('2027-01-15T09:59Z');
  expect((await home.payday()).status).toBe('approved');
  await driver.travelTo('2027-01-15T10:00Z');
  expect(await home.balances()).toEqual(ALLOWANCE);

  // Thursday noon in Honolulu, before its text, is already Friday in Tokyo.
  await driver.travelTo('2027-01-21T22:00Z');
  await change({ timezone: 'Asia/Tokyo' });
  await driver.travelTo('2027-01-22T12:00Z');
  expect(await home.texts(/Payday for/)).toEqual([
    expect.stringContaining('Jan 15'),
    expect.stringContaining('Jan 22'),
  ]);
});

describe('cancelling', () => {
  it('frees chores for a correction, and the rebuilt payday needs a fresh approval', async () => {
    const home = await household();
    const { driver, family, maya } = home;
    const { id } = await home.approved();
    const reject = async () =>
      decide(
        driver,
        family,
        [await home.read().need(Instances, id)],
        'rejected',
      );
    await payBonus(driver, family, maya.id, 200, { mode: 'payday' });
    const first = await buildPayday(driver, family);
    await home.text('YES');
    expect(await codeOf(reject())).toBe('choreInPayday');
    expect(await codeOf(rebuildPayday(driver, family.owner, FRIDAY))).toBe(
      'paydayNotCancelled',
    );

    await cancelPayday(driver, family.owner, first);
    expect(await home.slip()).toBeUndefined();
    expect(await home.text('YES')).toMatch(/Nothing changed.*canceled/);
    expect(await codeOf(approvePayday(driver, family.owner, first))).toBe(
      'paydayCancelled',
    );
    await reject();
    await rebuildPayday(driver, family.owner, FRIDAY);
    await driver.travelTo(FRIDAY_BEGINS);
    expect(await home.text('YES 11')).toMatch(
      /no longer counts.*\$7\.00: YES 12/s,
    );
    expect(await codeOf(approvePayday(driver, family.owner, first))).toBe(
      'paydayRebuilt',
    );
    expect(await home.payday()).toMatchObject({
      status: 'pending',
      totalCents: 700,
    });

    await home.text('YES 12');
    expect(await home.balances()).toEqual({
      save: 350,
      share: 140,
      spend: 210,
    });
    expect(
      await codeOf(cancelPayday(driver, family.owner, await home.payday())),
    ).toBe('paydayPaid');
  });

  it('passes chores and bonuses, but not allowance, to the next payday', async () => {
    const home = await household();
    const { driver, family, maya } = home;
    await home.approved();
    await payBonus(driver, family, maya.id, 200, { mode: 'payday' });
    await cancelPayday(driver, family.owner, await buildPayday(driver, family));
    await runPayday(driver, family);
    expect(await home.slip(NEXT_FRIDAY)).toMatchObject({
      totalCents: 800,
      chores: [{ rolledOver: 'notPaidThen' }],
    });
  });
});

test('rebuilding a pending payday keeps what it had and adds what came late, a limited number of times', async () => {
  const home = await household({ smsOptIn: false });
  const { driver, family, maya } = home;
  const { choreId } = await home.approved();
  await payBonus(driver, family, maya.id, 200, { mode: 'payday' });
  await buildPayday(driver, family);
  await approve(driver, family, [await tick(driver, maya, choreId)]);
  for (let count = 0; count < MAX_REBUILDS_A_DAY; count++) {
    await rebuildPayday(driver, family.owner, FRIDAY);
  }
  expect(await codeOf(rebuildPayday(driver, family.owner, FRIDAY))).toBe(
    'tooManyRebuilds',
  );
  expect(await home.slip()).toMatchObject({
    choreCents: 200,
    bonusCents: 200,
    totalCents: 900,
  });
  expect((await buildPayday(driver, family)).totalCents).toBe(500);
  expect(await home.texts(/payday/i)).toEqual([]);
});

test('rebuildPayday is refused when the new total is zero', async () => {
  const { driver, family, maya, payday: getPayday } = await household();
  const expectedPayday = await buildPayday(driver, family);
  await updateChild(driver, family, maya.id, { allowanceCents: 0 });

  const refusal = await refusalOf(rebuildPayday(driver, family.owner, FRIDAY));

  expect(refusal.code).toBe('nothingToPay');
  expect(await getPayday()).toEqual(expectedPayday);
});
