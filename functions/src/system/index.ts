import type { systemCalls } from '../../../domain/calls/system';
import { Operations } from '../../../domain/records/system';
import type { Feature } from '../core/feature';

export const system: Feature<typeof systemCalls> = {
  calls: {
    ping: { open: async () => {} },
    lookUpOperation: {
      async run({ reader, actor }, { id }) {
        const operation = await reader.get(Operations, id);
        return { done: operation?.callerId === actor.id };
      },
    },
  },
};
