import type { Feature } from '../core/feature';

export const texts: Feature = { calls: {} };
