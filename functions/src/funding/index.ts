import type { fundingCalls } from '../../../domain/calls/funding';
import type { Feature } from '../core/feature';

export const funding: Feature<typeof fundingCalls> = { calls: {} };
