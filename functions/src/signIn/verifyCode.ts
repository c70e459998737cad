import type { Invitation } from '../../../domain/calls/signIn';
import { DAY } from '../../../domain/days';
import { daysShutOut } from '../../../domain/lostPhone';
import { devicesOf } from '../../../domain/queries/devices';
import { invitesTo } from '../../../domain/queries/signIn';
import type { Parent } from '../../../domain/records/family';
import type { Handler } from '../core/feature';
import { NO_FAMILY, Reader } from '../core/reader';
import { transact } from '../core/work';
import type { World } from '../core/world';
import { announceSignIn } from './alerts';
import { holderOf, parentOfPhone, phoneKey } from './phones';
import { issueProof } from './proofs';
import { issueToken, openParentSession } from './sessions';
import { checkCodeGuess, spendCode } from './textedCodes';

async function maySignIn(reader: Reader, parent: Parent) {
  if (parent.phoneLostAt === null) {
    return true;
  }
  const devices = await reader.list(devicesOf(parent.id));
  const days = daysShutOut(parent, devices.length > 0);
  return reader.now >= parent.phoneLostAt + days * DAY;
}

async function invitationsTo(
  world: World,
  phone: string,
): Promise<Invitation[]> {
  const reader = new Reader(world, NO_FAMILY);
  const invites = await reader.list(
    invitesTo(phoneKey(world, phone), reader.now),
  );
  return invites.map(({ id, familyName, invitedBy }) => ({
    familyId: id,
    familyName,
    invitedBy,
  }));
}

export const verifyCode: Handler<'verifyCode'> = {
  async open({ world }, { phone, code, deviceName }) {
    const owner = await parentOfPhone(world, phone);
    const proven = await checkCodeGuess(world, phone, () =>
      transact(world, owner?.familyId ?? NO_FAMILY, async work => {
        if (!(await spendCode(work, { phone, code }))) {
          return undefined;
        }
        const parent = owner && (await holderOf(work, owner.parentId, phone));
        if (parent && (await maySignIn(work, parent))) {
          await announceSignIn(work, parent, deviceName);
          return { session: await openParentSession(work, parent, deviceName) };
        }
        return { proof: issueProof(work, phone), isLost: Boolean(parent) };
      }),
    );
    const { session, proof, isLost } = proven;
    if (session) {
      return { kind: 'signedIn', signIn: await issueToken(world, session) };
    }
    return isLost
      ? { kind: 'phoneLost', proof }
      : {
          kind: 'newcomer',
          proof,
          invitations: await invitationsTo(world, phone),
        };
  },
};
