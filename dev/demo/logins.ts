import { mapValuesAsync } from 'es-toolkit';
import type { RecordOf } from '../../domain/collections';
import {
  Devices,
  DeviceSecrets,
  type Device,
} from '../../domain/records/devices';
import type { Pairing, Session, SignIn } from '../../domain/session';
import { Reader } from '../../functions/src/core/reader';
import { transact } from '../../functions/src/core/work';
import type { World } from '../../functions/src/core/world';
import { issueToken } from '../../functions/src/signIn/sessions';
import type { DemoPerson } from './people';
import type { DemoFamily } from './setUp';

export interface DemoSignIn extends SignIn {
  pairing: Pairing | null;
}

interface Login {
  session: Session;
  pairing: Pairing | null;
  device: Device;
  secret: RecordOf<typeof DeviceSecrets> | null;
}

interface Logins {
  familyCode: string;
  people: Record<DemoPerson, Login>;
}

const stored = ({ db }: World) => db.doc('standIns/demo');

export const signInsOf = (family: DemoFamily) => ({
  owner: family.owner,
  coParent: family.coParent.signIn,
  youngest: family.youngest.signIn,
  middle: family.middle.signIn,
  eldest: family.eldest.signIn,
});

export async function keepLogins(world: World, family: DemoFamily) {
  const reader = new Reader(world, family.familyId);
  const children = [family.youngest, family.middle, family.eldest];
  const logins: Logins = {
    familyCode: family.familyCode,
    people: await mapValuesAsync(signInsOf(family), async ({ session }) => ({
      session,
      pairing:
        children.find(({ id }) => id === session.userId)?.pairing ?? null,
      device: await reader.need(Devices, session.deviceId),
      secret: (await reader.get(DeviceSecrets, session.deviceId)) ?? null,
    })),
  };
  await stored(world).set(logins);
}

/** Undefined until the demo family has been seeded. */
export const demoLogins = async (world: World) =>
  (await stored(world).get()).data() as Logins | undefined;

/** Signing out removes a device, so this first puts back the one that the person was seeded with. */
export async function demoSignIn(
  world: World,
  who: DemoPerson,
): Promise<DemoSignIn> {
  const login = (await demoLogins(world))?.people[who];
  if (!login) {
    throw new Error('The demo family is still being made.');
  }
  const { session, pairing, device, secret } = login;
  await transact(world, session.familyId, async work => {
    work.put(Devices, device);
    if (secret) {
      work.put(DeviceSecrets, secret);
    }
  });
  return { ...(await issueToken(world, session)), pairing };
}
