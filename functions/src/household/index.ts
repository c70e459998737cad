import type { householdCalls } from '../../../domain/calls/household';
import type { Feature } from '../core/feature';
import type { Step } from '../schedule/step';

export const householdSteps: Step[] = [];

export const household: Feature<typeof householdCalls> = { calls: {} };
