import { mapValues } from 'es-toolkit';
import type { Session } from '../../domain/session';
import type { World } from '../../functions/src/core/world';
import { issueToken } from '../../functions/src/signIn/sessions';
import type { DemoPerson } from './people';
import type { DemoFamily } from './setUp';

interface Logins {
  familyCode: string;
  sessions: Record<DemoPerson, Session>;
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
  const logins: Logins = {
    familyCode: family.familyCode,
    sessions: mapValues(signInsOf(family), ({ session }) => session),
  };
  await stored(world).set(logins);
}

/** Undefined until the demo family has been seeded. */
export const demoLogins = async (world: World) =>
  (await stored(world).get()).data() as Logins | undefined;

/** A fresh token for the device on which the person signed in when the family was seeded. */
export async function demoSignIn(world: World, who: DemoPerson) {
  const session = (await demoLogins(world))?.sessions[who];
  if (!session) {
    throw new Error(`The demo family has no "${who}".`);
  }
  return issueToken(world, session);
}
