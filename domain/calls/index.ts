import type * as z from 'zod';
import type { COMMON_REFUSALS } from './define';
import { cardCalls } from './card';
import { choresCalls } from './chores';
import { devicesCalls } from './devices';
import { familyCalls } from './family';
import { fundingCalls } from './funding';
import { giftCardsCalls } from './giftCards';
import { givingCalls } from './giving';
import { householdCalls } from './household';
import { investCalls } from './invest';
import { moneyCalls } from './money';
import { noticesCalls } from './notices';
import { paydayCalls } from './payday';
import { requestsCalls } from './requests';
import { signInCalls } from './signIn';
import { systemCalls } from './system';

/** The one table of callables, from which the server's checks and the app's types are made. */
export const calls = {
  ...systemCalls,
  ...signInCalls,
  ...familyCalls,
  ...devicesCalls,
  ...householdCalls,
  ...choresCalls,
  ...paydayCalls,
  ...moneyCalls,
  ...fundingCalls,
  ...requestsCalls,
  ...giftCardsCalls,
  ...investCalls,
  ...givingCalls,
  ...cardCalls,
  ...noticesCalls,
};

type Calls = typeof calls;

export type CallName = keyof Calls;
export type CallInput<N extends CallName> = z.input<Calls[N]['input']>;
export type CheckedInput<N extends CallName> = z.output<Calls[N]['input']>;
export type CallResult<N extends CallName> = Required<
  Calls[N]['result']
>['type'];

export type RefusalCode =
  | (typeof COMMON_REFUSALS)[number]
  | Calls[CallName]['refusals'][number];
