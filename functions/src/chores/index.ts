import type { choresCalls } from '../../../domain/calls/chores';
import type { Feature } from '../core/feature';
import type { Step } from '../schedule/step';
import { endAway, markAway } from './away';
import { decideChores } from './decisions';
import { createChore, deleteChore, editChore } from './editing';
import { advanceChores } from './steps';
import { claimJob, noteChore, tickChore, undoTick } from './ticks';

export const choreSteps: Step[] = [advanceChores];

export const chores: Feature<typeof choresCalls> = {
  calls: {
    createChore,
    editChore,
    deleteChore,
    tickChore,
    noteChore,
    undoTick,
    claimJob,
    decideChores,
    markAway: {
      transact: async ({ work }, input) => ({
        spellId: (await markAway(work, input)).id,
      }),
    },
    endAway: { transact: ({ work }, { spellId }) => endAway(work, spellId) },
  },
};
