import type { Handler } from '../core/feature';
import { Reader } from '../core/reader';
import { refuse } from '../core/refuse';
import { transact } from '../core/work';
import { recordLock } from '../devices/locks';
import { pairedDevice } from '../devices/pairing';
import { familyWithCode } from './familyCodes';
import { checkGuess } from './lockout';
import { childWithPin } from './pins';
import { issueToken } from './sessions';

export const signInChild: Handler<'signInChild'> = {
  async open({ world }, { pin, ...pairing }) {
    const { familyCode, deviceId } = pairing;
    const familyId =
      (await familyWithCode(world, familyCode)) ?? refuse('notPaired');
    const reader = new Reader(world, familyId);
    const device = (await pairedDevice(reader, pairing)) ?? refuse('notPaired');
    const childId = await checkGuess(
      world,
      {
        subject: ['device', deviceId],
        wrong: { code: 'wrongPin', field: 'pin' },
        onLock: until =>
          transact(world, familyId, work => recordLock(work, deviceId, until)),
      },
      async () => {
        const holder = await childWithPin(reader, pin);
        return device.userIds.find(id => id === holder);
      },
    );
    return issueToken(world, {
      familyId,
      role: 'child',
      childId,
      userId: childId,
      deviceId,
    });
  },
};
