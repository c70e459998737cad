import type { devicesCalls } from '../../../domain/calls/devices';
import type { Feature } from '../core/feature';

export const devices: Feature<typeof devicesCalls> = { calls: {} };
