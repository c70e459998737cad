import type { signInCalls } from '../../../domain/calls/signIn';
import type { Feature } from '../core/feature';

export const signIn: Feature<typeof signInCalls> = { calls: {} };
