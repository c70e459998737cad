import {
  addChild,
  newPhone,
  provePhone,
  startFamily,
  updateChild,
} from '../../../dev/driver/family';
import { HOUR } from '../../../domain/days';
import { newId } from '../../../domain/ids';
import { familyChildren, familyParents } from '../../../domain/queries/family';
import { Children, Families } from '../../../domain/records/family';
import { newDriver, refusalOf } from '../../support/server';
import {
  codeOf,
  familyWithTablet,
  newFamily,
  pass,
  repeat,
} from '../signIn/support';

const create = (driver, proof, changes = {}) =>
  driver.call(null, 'createFamily', {
    proof,
    deviceName: 'Phone',
    name: ' The  Parkers\n',
    displayName: 'Dana',
    timezone: 'America/Chicago',
    smsOptIn: false,
    ...changes,
  });

test('a family is set up once, with approval to leave Save and stock bought from Save', async () => {
  const driver = newDriver();
  const proof = await provePhone(driver, newPhone());
  const [{ session }, retried] = await repeat(2, () => create(driver, proof));
  expect(retried.session).toEqual(session);

  const reader = driver.read(session.familyId);
  expect(await reader.need(Families, session.familyId)).toMatchObject({
    name: 'The Parkers',
    timezone: 'America/Chicago',
    textTime: '08:00',
    requireSaveApproval: true,
    stockArea: 'save',
  });
  expect(await reader.list(familyParents())).toMatchObject([
    { role: 'owner', phone: proof.phone, smsOptIn: false },
  ]);
});

test('setup needs a fresh proof of that very number, a named zone and an answer on texts', async () => {
  const driver = newDriver();
  const proof = await provePhone(driver, newPhone());
  expect(await codeOf(create(driver, { ...proof, phone: newPhone() }))).toBe(
    'proofExpired',
  );
  expect(
    await codeOf(create(driver, proof, { timezone: 'Mars/Olympus' })),
  ).toBe('badTimezone');
  expect(await codeOf(create(driver, proof, { timezone: '+05:00' }))).toBe(
    'badTimezone',
  );
  expect(await codeOf(create(driver, proof, { smsOptIn: undefined }))).toBe(
    'chooseOne',
  );
  await pass(driver, HOUR);
  expect(await codeOf(create(driver, proof))).toBe('proofExpired');
});

test('a number belongs to one parent', async () => {
  const driver = newDriver();
  const phone = newPhone();
  const [first, second] = await repeat(2, () => provePhone(driver, phone));
  await create(driver, first);
  expect(await codeOf(create(driver, second))).toBe('phoneTaken');
});

test("a child is added once, with the parent's consent and without the PIN on their record", async () => {
  const { driver, family, familyId, owner } = await newFamily();
  const details = { operationId: newId(), pin: '1234', displayName: 'Štěpán' };
  await repeat(2, () => addChild(driver, family, details));
  const children = await driver.read(familyId).list(familyChildren());
  expect(children).toMatchObject([
    {
      displayName: 'Štěpán',
      consent: { by: { id: owner.session.userId }, at: driver.world.now() },
    },
  ]);
  expect(Children.schema.parse(children[0])).toEqual(children[0]);
});

test("a child's details are refused by field, and nothing is stored", async () => {
  const { driver, family, familyId } = await familyWithTablet();
  for (const [details, code, field] of [
    [{ consent: false }, 'consentNeeded', 'consent'],
    [{ splitSpend: 20 }, 'splitTotal', 'splitSpend'],
    [{ splitSave: 80, splitShare: -10 }, 'badPercent', 'splitShare'],
    [{ allowanceCents: 100_01 }, 'amountRange', 'allowanceCents'],
    [{ displayName: ' ' }, 'required', 'displayName'],
    [{ displayName: 'a'.repeat(41) }, 'tooLong', 'displayName'],
    [{ birthDate: '2018-02-30' }, 'badDay', 'birthDate'],
    [{ birthDate: '2010-01-11' }, 'ageRange', 'birthDate'],
    [{ pin: '1234' }, 'pinTaken', 'pin'],
  ]) {
    expect(await refusalOf(addChild(driver, family, details))).toMatchObject({
      code,
      field,
    });
  }
  expect(await driver.read(familyId).list(familyChildren())).toHaveLength(1);
});

test("a fifth birthday begins at midnight in the family's zone", async () => {
  const driver = newDriver();
  const family = await startFamily(driver, { timezone: 'Pacific/Honolulu' });
  const add = () => addChild(driver, family, { birthDate: '2022-01-12' });
  await driver.setClock('2027-01-12T09:59:00Z');
  expect(await codeOf(add())).toBe('ageRange');
  await driver.setClock('2027-01-12T10:00:00Z');
  expect((await add()).signIn.session.role).toBe('child');
});

test('a child who turns 17 signs in and can be edited, but a changed birth date is checked', async () => {
  const { driver, family, familyId } = await newFamily();
  const { id, pin, pairing } = await addChild(driver, family, {
    birthDate: '2010-01-12',
  });
  await driver.setClock('2027-01-13T15:00:00Z');
  const before = await driver.read(familyId).need(Children, id);
  await updateChild(driver, family, id, { displayName: 'Štěpán' });
  expect(await driver.read(familyId).need(Children, id)).toEqual({
    ...before,
    displayName: 'Štěpán',
  });
  expect(
    (await driver.call(null, 'signInChild', { ...pairing, pin })).session
      .childId,
  ).toBe(id);
  expect(
    await codeOf(updateChild(driver, family, id, { birthDate: '2010-01-10' })),
  ).toBe('ageRange');
});

test("a child may keep their own PIN or a stranger's, but not take a sibling's", async () => {
  const { driver, family, owner, maya } = await familyWithTablet();
  const ben = await addChild(driver, family);
  await updateChild(driver, family, maya.id, { pin: '1234' });
  await addChild(driver, await startFamily(driver), { pin: '1234' });
  expect(
    await codeOf(updateChild(driver, family, ben.id, { pin: '1234' })),
  ).toBe('pinTaken');
  expect(
    await codeOf(
      driver.call(owner, 'resetPin', { childId: ben.id, pin: '1234' }),
    ),
  ).toBe('pinTaken');
});

test('a family has at most 12 children', async () => {
  const { driver, family } = await newFamily();
  await repeat(12, () => addChild(driver, family));
  expect(await refusalOf(addChild(driver, family))).toMatchObject({
    code: 'tooMany',
    params: { max: 12 },
  });
});
