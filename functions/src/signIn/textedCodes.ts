import {
  MAX_CODES_PER_CALLER_HOURLY,
  MAX_CODES_PER_NUMBER_DAILY,
  MAX_CODES_PER_NUMBER_HOURLY,
} from '../../../domain/calls/signIn';
import { ONE_TIME_CODE, ONE_TIME_CODE_MS } from '../../../domain/codes';
import { DAY, HOUR, MINUTE } from '../../../domain/days';
import { newId } from '../../../domain/ids';
import { SignInCodes } from '../../../domain/records/signIn';
import type { Handler } from '../core/feature';
import { holdToRate } from '../core/rateLimit';
import { keyedHash } from '../core/hash';
import { getRateLimitKey } from '../core/ipAddress';
import { NO_FAMILY } from '../core/reader';
import { needGateway } from '../core/refuse';
import { transact, type Work } from '../core/work';
import type { World } from '../core/world';
import { checkGuess } from './lockout';
import { needServedCountry, phoneKey } from './phones';
import { randomCode } from './secrets';

const PER_CALLER = {
  name: 'codesByCaller',
  max: MAX_CODES_PER_CALLER_HOURLY,
  windowMs: HOUR,
};
const DAILY = {
  name: 'codesDaily',
  max: MAX_CODES_PER_NUMBER_DAILY,
  windowMs: DAY,
};
const HOURLY = {
  name: 'codesHourly',
  max: MAX_CODES_PER_NUMBER_HOURLY,
  windowMs: HOUR,
};

interface TextedCode {
  phone: string;
  code: string;
}

const hashOf = (world: World, { phone, code }: TextedCode) =>
  keyedHash(world, 'signInCode', phone, code);

/** It never looks for an account, so neither its answer nor its timing can reveal one. */
export const requestCode: Handler<'requestCode'> = {
  async open({ world, address }, { phone }) {
    const sms = needGateway(world, 'sms');
    needServedCountry(world, phone);
    const code = randomCode(ONE_TIME_CODE);
    await transact(world, NO_FAMILY, async work => {
      await Promise.all([
        holdToRate(work, DAILY, phone),
        holdToRate(work, HOURLY, phone),
        holdToRate(work, PER_CALLER, getRateLimitKey(address)),
      ]);
      work.put(SignInCodes, {
        id: phoneKey(world, phone),
        codeHash: hashOf(world, { phone, code }),
        purgeAt: work.now + ONE_TIME_CODE_MS,
      });
    });
    // Not through the outbox, which would store the code. Whether the number has opted out is
    // not passed on either, since that would say that it has been texted before.
    const minutes = ONE_TIME_CODE_MS / MINUTE;
    await sms.send({
      key: newId(),
      to: phone,
      body: `${code} is your TidyPenny code. It works once, for ${minutes} minutes. Never share it.`,
    });
  },
};

/** Whether the code is right. If it is, it cannot be used again. */
export async function spendCode(work: Work, texted: TextedCode) {
  const stored = await work.get(
    SignInCodes,
    phoneKey(work.world, texted.phone),
  );
  if (
    stored?.codeHash !== hashOf(work.world, texted) ||
    stored.purgeAt <= work.now
  ) {
    return false;
  }
  work.remove(SignInCodes, stored.id);
  return true;
}

export const checkCodeGuess = <Result>(
  world: World,
  phone: string,
  check: () => Promise<Result | undefined>,
) =>
  checkGuess(
    world,
    { subject: ['phone', phone], wrong: { code: 'wrongCode', field: 'code' } },
    check,
  );
