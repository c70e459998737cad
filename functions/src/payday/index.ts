import type { paydayCalls } from '../../../domain/calls/payday';
import type { Feature } from '../core/feature';
import type { Step } from '../schedule/step';

export const paydaySteps: Step[] = [];

export const payday: Feature<typeof paydayCalls> = { calls: {} };
