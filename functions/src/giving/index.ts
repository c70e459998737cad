import type { givingCalls } from '../../../domain/calls/giving';
import type { Feature } from '../core/feature';
import { ask } from '../requests/open';
import { draftDonation, listCharities } from './catalog';

export const giving: Feature<typeof givingCalls> = {
  calls: {
    listCharities: { run: ({ reader }) => listCharities(reader) },
    requestDonation: {
      run: (scope, input) => ask(scope, draftDonation(scope.reader, input)),
    },
  },
};
