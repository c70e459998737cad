import type { requestsCalls } from '../../../domain/calls/requests';
import type { Feature } from '../core/feature';

export const requests: Feature<typeof requestsCalls> = { calls: {} };
