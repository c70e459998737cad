import type { Feature } from '../core/feature';
import { smsReply } from './receive';
import { sendToNumber, sendToParent } from './send';

export const texts: Feature = {
  calls: {},
  tasks: [sendToNumber, sendToParent],
  webhooks: { smsReply },
};
