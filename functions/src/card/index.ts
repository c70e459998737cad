import type { cardCalls } from '../../../domain/calls/card';
import type { Feature } from '../core/feature';

export const card: Feature<typeof cardCalls> = { calls: {} };
