import type { Proof } from '../../../domain/calls/signIn';
import { HOUR } from '../../../domain/days';
import { Devices } from '../../../domain/records/devices';
import { SignUps } from '../../../domain/records/signIn';
import type { Session } from '../../../domain/session';
import { keyedHash } from '../core/hash';
import { NO_FAMILY, Reader } from '../core/reader';
import { refuse } from '../core/refuse';
import { transact, type Work } from '../core/work';
import type { World } from '../core/world';
import { randomSecret } from './secrets';
import { issueToken } from './sessions';

const PROOF_MS = HOUR;

const idOf = (world: World, { phone, ticket }: Proof) =>
  keyedHash(world, 'proof', phone, ticket);

export function issueProof(work: Work, phone: string): Proof {
  const proof = { phone, ticket: randomSecret() };
  work.add(SignUps, {
    id: idOf(work.world, proof),
    session: null,
    purgeAt: work.now + PROOF_MS,
  });
  return proof;
}

async function needSignUp(reader: Reader, proof: Proof) {
  const signUp = await reader.get(SignUps, idOf(reader.world, proof));
  return signUp && signUp.purgeAt > reader.now
    ? signUp
    : refuse('proofExpired');
}

async function issueIfLive(world: World, session: Session) {
  const reader = new Reader(world, session.familyId);
  return (await reader.get(Devices, session.deviceId))
    ? issueToken(world, session)
    : refuse('proofExpired');
}

/** Refuses a proof that is no good, and gives the sign-in that it has already bought, if any. */
export async function earlierSignIn(world: World, proof: Proof) {
  const { session } = await needSignUp(new Reader(world, NO_FAMILY), proof);
  return session && issueIfLive(world, session);
}

/** Trades a proof for the session that `enter` opens. A repeat gets that same session. */
export async function spendProof(
  world: World,
  { proof, familyId }: { proof: Proof; familyId: string },
  enter: (work: Work) => Promise<Session>,
) {
  const opened = await transact(world, familyId, async work => {
    const signUp = await needSignUp(work, proof);
    const session = signUp.session ?? (await enter(work));
    work.put(SignUps, { ...signUp, session });
    return session;
  });
  return issueIfLive(world, opened);
}
