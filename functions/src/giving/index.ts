import type { givingCalls } from '../../../domain/calls/giving';
import type { Feature } from '../core/feature';

export const giving: Feature<typeof givingCalls> = { calls: {} };
