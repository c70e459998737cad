import { people } from '../../support/fixture';
import { dryRun } from './dryRun';
import { EVERY_CALL, OUR_IDS } from './samples';

const { driver, outcomeOf } = dryRun();

const BY_ROLE = {
  owner: people.owner,
  coparent: people.coParent,
  child: people.middle,
};
const SHUT_OUT = ['signedOut', 'notAllowed', 'notFound'];
const namesFor = role =>
  EVERY_CALL.filter(({ spec }) => spec.roles.includes(role)).map(
    ({ name }) => name,
  );

test.each(EVERY_CALL.filter(({ spec }) => !spec.roles.includes('anyone')))(
  '$name lets in $spec.roles, and nobody else',
  async ({ name, spec, input }) => {
    const as = person => outcomeOf(driver.call(person, name, input));
    expect(spec.input.safeParse(input).error).toBeUndefined();

    const stranger = { session: { userId: 'stranger' } };
    for (const person of [null, stranger, people.revoked]) {
      expect(await as(person)).toMatchObject({ refused: 'signedOut' });
    }

    for (const [role, person] of Object.entries(BY_ROLE)) {
      const { refused } = await as(person);
      expect([role, SHUT_OUT.find(code => code === refused)]).toEqual([
        role,
        spec.roles.includes(role) ? undefined : 'notAllowed',
      ]);
    }

    // A pay slip is named by its Friday, so to a sibling that id names their own.
    if (
      name !== 'openPaySlip' &&
      Object.keys(input).some(field => field in OUR_IDS)
    ) {
      for (const intruder of ['neighbour', 'neighbourChild', 'eldest']) {
        const { answer = null, wrote = false } = await as(people[intruder]);
        expect({ intruder, answer, wrote }).toEqual({
          intruder,
          answer: null,
          wrote: false,
        });
      }
    }
  },
);

describe('the contract', () => {
  test('needs no sign-in only for the ways to get one', () => {
    expect(namesFor('anyone').sort()).toEqual([
      'createFamily',
      'joinFamily',
      'pairDevice',
      'ping',
      'recoverAccount',
      'requestCode',
      'signInChild',
      'verifyCode',
    ]);
  });

  test('gives a co-parent every right but those over the family and its parents', () => {
    expect(
      namesFor('owner')
        .filter(name => !namesFor('coparent').includes(name))
        .sort(),
    ).toEqual([
      'deleteFamily',
      'handOverOwnership',
      'inviteCoParent',
      'removeCoParent',
      'withdrawInvite',
    ]);
  });

  test('lets a child approve, pay, fund, order, change and delete nothing', () => {
    expect(
      namesFor('child').filter(name =>
        /^(approve|decide|pay|fund|cash|order|freeze|set|update|create|edit|delete|export)/.test(
          name,
        ),
      ),
    ).toEqual([]);
  });
});
