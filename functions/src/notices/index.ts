import type { noticesCalls } from '../../../domain/calls/notices';
import { PushAddresses } from '../../../domain/records/notices';
import type { Feature } from '../core/feature';
import { pushNotice } from './notify';

export const notices: Feature<typeof noticesCalls> = {
  calls: {
    registerPush: {
      async transact({ work, deviceId }, { address }) {
        work.put(PushAddresses, { id: deviceId, address });
      },
    },
  },
  tasks: [pushNotice],
};
