import type { CheckedInput } from '../../../domain/calls';
import { MAX_RECOVERY_CODES_DAILY } from '../../../domain/calls/signIn';
import { RECOVERY_CODE } from '../../../domain/codes';
import { DAY } from '../../../domain/days';
import { recoveryCodeWithHash } from '../../../domain/queries/signIn';
import { Parents } from '../../../domain/records/family';
import { RecoveryCodes } from '../../../domain/records/signIn';
import type { Handler } from '../core/feature';
import { holdToRate } from '../core/rateLimit';
import { keyedHash } from '../core/hash';
import { NO_FAMILY, Reader } from '../core/reader';
import { refuse } from '../core/refuse';
import type { World } from '../core/world';
import { signOutEverywhere } from '../devices/records';
import { alertParents, announceSignIn } from './alerts';
import { movePhone } from './changePhone';
import { checkGuess } from './lockout';
import { earlierSignIn, spendProof } from './proofs';
import { randomCode } from './secrets';
import { openParentSession } from './sessions';

/** Each new one texts the parents. */
const NEW_CODES = {
  name: 'recoveryCodes',
  max: MAX_RECOVERY_CODES_DAILY,
  windowMs: DAY,
};

const hashOf = (world: World, code: string) =>
  keyedHash(world, 'recoveryCode', code);

export const createRecoveryCode: Handler<'createRecoveryCode'> = {
  async transact({ work, actor: { id, name } }) {
    await holdToRate(work, NEW_CODES, id);
    if ((await work.need(Parents, id)).recovery === 'saved') {
      await alertParents(
        work,
        `${name} made a new recovery code. The old one no longer works.`,
      );
    }
    const recoveryCode = randomCode(RECOVERY_CODE);
    work.put(RecoveryCodes, {
      id,
      familyId: work.familyId,
      codeHash: hashOf(work.world, recoveryCode),
    });
    work.merge(Parents, { id, recovery: 'saved' });
    return { recoveryCode };
  },
};

export const declineRecoveryCode: Handler<'declineRecoveryCode'> = {
  async transact({ work, actor: { id } }) {
    if ((await work.need(Parents, id)).recovery === 'toOffer') {
      work.merge(Parents, { id, recovery: 'none' });
    }
  },
};

async function recover(
  world: World,
  { proof, recoveryCode, deviceName }: CheckedInput<'recoverAccount'>,
) {
  const [found] = await new Reader(world, NO_FAMILY).list(
    recoveryCodeWithHash(hashOf(world, recoveryCode)),
  );
  if (!found) {
    return undefined;
  }
  const { id, familyId, codeHash } = found;
  return spendProof(world, { proof, familyId }, async work => {
    if ((await work.get(RecoveryCodes, id))?.codeHash !== codeHash) {
      refuse('wrongRecoveryCode');
    }
    work.remove(RecoveryCodes, id);
    const before = await work.need(Parents, id);
    const parent = await movePhone(
      work,
      { ...before, recovery: 'toOffer' },
      proof.phone,
    );
    await signOutEverywhere(work, id);
    await announceSignIn(work, parent, deviceName);
    return openParentSession(work, parent, deviceName);
  });
}

export const recoverAccount: Handler<'recoverAccount'> = {
  open: async ({ world }, input) =>
    (await earlierSignIn(world, input.proof)) ??
    checkGuess(
      world,
      {
        subject: ['recovery', input.proof.phone],
        wrong: { code: 'wrongRecoveryCode', field: 'recoveryCode' },
      },
      () => recover(world, input),
    ),
};
