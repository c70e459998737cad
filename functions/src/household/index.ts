import type { householdCalls } from '../../../domain/calls/household';
import type { Feature } from '../core/feature';
import type { Step } from '../schedule/step';
import { auditFamily } from './audit';
import { deleteChild, deleteFamily } from './deletion';
import { eraseChild, eraseFamily } from './erasure';
import { exportActivity } from './exportActivity';
import { exportRecords } from './exportRecords';
import { setMyTexts, updateSettings } from './settings';

export const householdSteps: Step[] = [auditFamily];

export const household: Feature<typeof householdCalls> = {
  calls: {
    updateSettings,
    setMyTexts,
    exportActivity,
    exportRecords,
    deleteChild,
    deleteFamily,
  },
  tasks: [eraseChild, eraseFamily],
};
