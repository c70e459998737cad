import type { giftCardsCalls } from '../../../domain/calls/giftCards';
import type { Feature } from '../core/feature';

export const giftCards: Feature<typeof giftCardsCalls> = { calls: {} };
