import type { noticesCalls } from '../../../domain/calls/notices';
import { registrationsAt } from '../../../domain/queries/notices';
import { PushAddresses } from '../../../domain/records/notices';
import type { Feature } from '../core/feature';
import { pushNotice } from './notify';

export const notices: Feature<typeof noticesCalls> = {
  calls: {
    registerPush: {
      async transact({ work, deviceId }, { address }) {
        // A phone that changes hands keeps its address, and must stop getting the last holder's notices.
        for (const { id } of await work.list(registrationsAt(address))) {
          work.remove(PushAddresses, id);
        }
        work.put(PushAddresses, { id: deviceId, address });
      },
    },
  },
  tasks: [pushNotice],
};
