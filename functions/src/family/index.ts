import type { familyCalls } from '../../../domain/calls/family';
import type { Feature } from '../core/feature';

export const family: Feature<typeof familyCalls> = { calls: {} };
