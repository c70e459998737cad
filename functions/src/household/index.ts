import type { householdCalls } from '../../../domain/calls/household';
import type { Feature } from '../core/feature';
import type { Step } from '../schedule/step';
import { setMyTexts, updateSettings } from './settings';

export const householdSteps: Step[] = [];

export const household: Feature<typeof householdCalls> = {
  calls: { updateSettings, setMyTexts },
};
