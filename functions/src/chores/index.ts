import type { choresCalls } from '../../../domain/calls/chores';
import type { Feature } from '../core/feature';
import type { Step } from '../schedule/step';

export const choreSteps: Step[] = [];

export const chores: Feature<typeof choresCalls> = { calls: {} };
