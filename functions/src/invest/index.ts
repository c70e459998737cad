import type { investCalls } from '../../../domain/calls/invest';
import type { Feature } from '../core/feature';

export const invest: Feature<typeof investCalls> = { calls: {} };
