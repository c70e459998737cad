import type { moneyCalls } from '../../../domain/calls/money';
import type { Feature } from '../core/feature';

export const money: Feature<typeof moneyCalls> = { calls: {} };
