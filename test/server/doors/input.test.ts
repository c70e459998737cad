import { MAX_REQUEST_BYTES } from '../../../functions/src/dispatch';
import { people } from '../../support/fixture';
import { dryRun } from './dryRun';
import { EVERY_CALL } from './samples';

const { driver, outcomeOf } = dryRun();

/** Values that must not pass for this sound one. */
function unsound(field, sound) {
  if (Array.isArray(sound)) {
    return ['text', [{}], Array(2000).fill(0)];
  }
  const forAnId = /(?<!brand|charity)Id$|^id$/.test(field) ? ['a/b', '..', '__name__', ''] : [];
  const byType = {
    number: ['100', 100.5, 2 ** 60, -1],
    boolean: ['true', 1, null],
    string: [42, ['text'], { $gt: '' }, 'x'.repeat(5000)],
    object: [42, { unexpected: 1 }],
  };
  return [...byType[typeof sound], ...forAnId];
}

test.each(EVERY_CALL)(
  '$name refuses each unsound field by name, and writes nothing',
  async ({ name, input }) => {
    const send = changed => outcomeOf(driver.call(people.owner, name, changed));
    for (const [field, sound] of Object.entries(input)) {
      for (const value of unsound(field, sound)) {
        const outcome = await send({ ...input, [field]: value });
        expect([value, outcome.field?.split('.')[0]]).toEqual([value, field]);
      }
    }
    for (const whole of [null, 'text', [], { ...input, role: 'owner' }]) {
      expect(await send(whole)).toMatchObject({ refused: 'badInput' });
    }
    expect(
      await send({ padding: 'x'.repeat(MAX_REQUEST_BYTES) }),
    ).toMatchObject({ refused: 'requestTooLarge' });
  },
);
