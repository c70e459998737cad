import {
  addCoParent,
  inviteCoParent,
  newPhone,
  provePhone,
  startFamily,
  verifyPhone,
} from '../../../dev/driver/family';
import { DAY } from '../../../domain/days';
import { familyParents } from '../../../domain/queries/family';
import {
  codeOf,
  hasAccess,
  newFamily,
  pass,
  repeat,
  settledTexts,
} from '../signIn/support';

const join = async (driver, { familyId }, phone) =>
  driver.call(null, 'joinFamily', {
    proof: await provePhone(driver, phone),
    familyId,
    deviceName: 'Phone',
    displayName: 'Sam',
    smsOptIn: false,
  });

const rolesIn = async (driver, { familyId }) =>
  Object.fromEntries(
    (await driver.read(familyId).list(familyParents())).map(parent => [
      parent.displayName,
      parent.role,
    ]),
  );

test('an invite is texted, shown to that number, and lets only that number join', async () => {
  const { driver, family, familyId } = await newFamily();
  const phone = newPhone();
  await inviteCoParent(driver, family, phone);
  expect(await settledTexts(driver, phone)).toEqual([
    expect.stringContaining('Dana invited you'),
  ]);
  expect((await verifyPhone(driver, phone)).invitations).toEqual([
    { familyId, familyName: 'The Parkers', invitedBy: 'Dana' },
  ]);
  expect(await codeOf(join(driver, family, newPhone()))).toBe('inviteGone');

  await join(driver, family, phone);
  expect(await rolesIn(driver, family)).toEqual({
    Dana: 'owner',
    Sam: 'coparent',
  });
  expect((await settledTexts(driver, family.phone)).pop()).toContain(
    'Sam signed in',
  );
  expect(await codeOf(inviteCoParent(driver, family, newPhone()))).toBe(
    'hasCoParent',
  );
});

test.each([
  ['seven days pass', ({ driver }) => pass(driver, 7 * DAY)],
  [
    'it is withdrawn',
    ({ driver, owner }) => driver.call(owner, 'withdrawInvite', {}),
  ],
  [
    'another number is invited',
    ({ driver, family }) => inviteCoParent(driver, family, newPhone()),
  ],
])('an invite ends when %s', async (_, end) => {
  const started = await newFamily();
  const { driver, family } = started;
  const phone = newPhone();
  await inviteCoParent(driver, family, phone);
  await end(started);
  expect((await verifyPhone(driver, phone)).invitations).toEqual([]);
  expect(await codeOf(join(driver, family, phone))).toBe('inviteGone');
});

test('invites reveal no account, stay in the US, and stop at five a day', async () => {
  const { driver, family, phone } = await newFamily();
  const invite = number => inviteCoParent(driver, family, number);
  expect(await codeOf(invite(phone))).toBe('ownNumber');
  expect(await codeOf(invite('+447400123456'))).toBe('countryNotServed');
  await invite((await startFamily(driver)).phone);
  await repeat(4, () => invite(newPhone()));
  expect(await codeOf(invite(newPhone()))).toBe('tooOften');
});

test.each([
  [
    'is removed',
    (driver, owner, sam) =>
      driver.call(owner, 'removeCoParent', { parentId: sam.id }),
  ],
  ['leaves', (driver, _, sam) => driver.call(sam.signIn, 'leaveFamily', {})],
])(
  'a co-parent who %s loses every way in, and their account',
  async (_, part) => {
    const { driver, family, owner } = await newFamily();
    const sam = await addCoParent(driver, family);
    await driver.world.auth.createUser({ uid: sam.id });
    const { recoveryCode } = await driver.call(
      sam.signIn,
      'createRecoveryCode',
      {},
    );
    await part(driver, owner, sam);
    await driver.settle();

    expect(await hasAccess(driver, sam.signIn)).toBe(false);
    const { proof, ...verified } = await verifyPhone(driver, sam.phone);
    expect(verified).toEqual({ kind: 'newcomer', invitations: [] });
    expect(
      await codeOf(
        driver.call(null, 'recoverAccount', {
          proof,
          recoveryCode,
          deviceName: 'Phone',
        }),
      ),
    ).toBe('wrongRecoveryCode');
    expect(await rolesIn(driver, family)).toEqual({ Dana: 'owner' });
    await expect(driver.world.auth.getUser(sam.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  },
);

test('the owner can neither leave nor be removed until they hand over', async () => {
  const { driver, family, owner } = await newFamily();
  const sam = await addCoParent(driver, family);
  const dana = { parentId: owner.session.userId };
  for (const [as, name, input] of [
    [owner, 'leaveFamily', {}],
    [owner, 'removeCoParent', dana],
    [sam.signIn, 'removeCoParent', dana],
    [sam.signIn, 'handOverOwnership', { parentId: sam.id }],
  ]) {
    expect(await codeOf(driver.call(as, name, input))).toBe('notAllowed');
  }

  await driver.call(owner, 'handOverOwnership', { parentId: sam.id });
  expect(await rolesIn(driver, family)).toEqual({
    Dana: 'coparent',
    Sam: 'owner',
  });
  expect(
    await codeOf(driver.call(owner, 'removeCoParent', { parentId: sam.id })),
  ).toBe('notAllowed');
  await driver.call(sam.signIn, 'removeCoParent', dana);
  expect(await rolesIn(driver, family)).toEqual({ Sam: 'owner' });
});
