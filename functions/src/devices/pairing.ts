import { MAX_PAIRING_CODES_HOURLY } from '../../../domain/calls/devices';
import { ONE_TIME_CODE, ONE_TIME_CODE_MS } from '../../../domain/codes';
import { HOUR } from '../../../domain/days';
import {
  familyDevices,
  MAX_PAIRED_DEVICES,
} from '../../../domain/queries/devices';
import {
  Devices,
  DeviceSecrets,
  PairingCodes,
} from '../../../domain/records/devices';
import { Children, Families } from '../../../domain/records/family';
import type { Pairing } from '../../../domain/session';
import type { Handler } from '../core/feature';
import { holdToRate } from '../core/rateLimit';
import { keyedHash } from '../core/hash';
import type { Reader } from '../core/reader';
import { refuse } from '../core/refuse';
import { transact, type Work } from '../core/work';
import { familyWithCode } from '../signIn/familyCodes';
import { checkGuess } from '../signIn/lockout';
import { randomCode, randomSecret } from '../signIn/secrets';
import { addDevice, removeDevice, setDeviceUsers } from './records';

const CODE_RATE = {
  name: 'pairingCodes',
  max: MAX_PAIRING_CODES_HOURLY,
  windowMs: HOUR,
};

const hashOf = ({ world, familyId }: Reader, secret: string) =>
  keyedHash(world, 'pairing', familyId, secret);

async function needChildren(reader: Reader, childIds: string[]) {
  const children = await Promise.all(
    childIds.map(id => reader.get(Children, id)),
  );
  if (children.some(child => child?.deletedAt !== null)) {
    refuse('notFound');
  }
}

async function pair(
  work: Work,
  name: string,
  childIds: string[],
): Promise<Pairing> {
  const [{ familyCode }, devices] = await Promise.all([
    work.need(Families, work.familyId),
    work.list(familyDevices()),
    needChildren(work, childIds),
  ]);
  const paired = devices.filter(({ kind }) => kind === 'child');
  if (paired.length >= MAX_PAIRED_DEVICES) {
    refuse('tooManyDevices', { max: MAX_PAIRED_DEVICES });
  }
  const { id } = addDevice(work, { name, kind: 'child', userIds: childIds });
  const secret = randomSecret();
  work.add(DeviceSecrets, { id, secretHash: hashOf(work, secret) });
  return { familyCode, deviceId: id, secret };
}

/** The device, if the secret is its own. */
export async function pairedDevice(
  reader: Reader,
  { deviceId, secret }: Pairing,
) {
  const [device, stored] = await Promise.all([
    reader.get(Devices, deviceId),
    reader.get(DeviceSecrets, deviceId),
  ]);
  return stored?.secretHash === hashOf(reader, secret) ? device : undefined;
}

export const createPairingCode: Handler<'createPairingCode'> = {
  async transact({ work, deviceId }, { childIds }) {
    await Promise.all([
      needChildren(work, childIds),
      holdToRate(work, CODE_RATE, work.familyId),
    ]);
    const code = randomCode(ONE_TIME_CODE);
    const { purgeAt } = work.put(PairingCodes, {
      id: hashOf(work, code),
      childIds,
      issuedOn: deviceId,
      purgeAt: work.now + ONE_TIME_CODE_MS,
    });
    return { code, expiresAt: purgeAt };
  },
};

async function spendPairingCode(work: Work, code: string, deviceName: string) {
  const stored = await work.get(PairingCodes, hashOf(work, code));
  if (
    !stored ||
    stored.purgeAt <= work.now ||
    !(await work.get(Devices, stored.issuedOn))
  ) {
    return undefined;
  }
  work.remove(PairingCodes, stored.id);
  return pair(work, deviceName, stored.childIds);
}

export const pairDevice: Handler<'pairDevice'> = {
  open: ({ world }, { familyCode, code, deviceName }) =>
    checkGuess(
      world,
      {
        subject: ['pairing', familyCode],
        wrong: { code: 'wrongPairingCode', field: 'code' },
      },
      async () => {
        const familyId = await familyWithCode(world, familyCode);
        return familyId
          ? transact(world, familyId, work =>
              spendPairingCode(work, code, deviceName),
            )
          : undefined;
      },
    ),
};

export const handOverDevice: Handler<'handOverDevice'> = {
  async transact({ work, deviceId }, { childIds, replaces }) {
    const { name } = await work.need(Devices, deviceId);
    await removeDevice(work, deviceId);
    if (replaces) {
      await removeDevice(work, replaces);
    }
    return pair(work, name, childIds);
  },
};

export const setDeviceChildren: Handler<'setDeviceChildren'> = {
  async transact({ work }, { deviceId, childIds }) {
    const [device] = await Promise.all([
      work.need(Devices, deviceId),
      needChildren(work, childIds),
    ]);
    if (device.kind !== 'child') {
      refuse('notAllowed');
    }
    await setDeviceUsers(work, device, childIds);
  },
};
