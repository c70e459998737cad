import type * as z from 'zod';

/** `anyone` needs no sign-in. */
export type Role = 'anyone' | 'child' | 'coparent' | 'owner';

export const ANYONE = ['anyone'] as const;
export const CHILD = ['child'] as const;
export const OWNER = ['owner'] as const;
export const PARENTS = ['owner', 'coparent'] as const;
export const MEMBERS = [...PARENTS, ...CHILD] as const;

/**
 * Two input fields mean something to the server's wrapper. `operationId` makes a call safe to
 * repeat. `childId` must be a child of the family, and a child may name only themselves.
 */
export interface CallSpec {
  roles: readonly Role[];
  input: z.ZodType<object>;
  result: { type?: unknown };
  /** Beyond `COMMON_REFUSALS`. */
  refusals: readonly string[];
}

/** Names a call's result type. */
export const returns = <Result = void>(): { type?: Result } => ({});

export const defineCalls = <const Calls extends Record<string, CallSpec>>(
  calls: Calls,
) => calls;

export const COMMON_REFUSALS = [
  'signedOut',
  'notAllowed',
  'badInput',
  'requestTooLarge',
  'notFound',
  'operationReused',
  'unavailable',
  'tooMany',
  'insufficientArea',
  'insufficientFamily',
] as const;
