import type { fundingCalls } from '../../../domain/calls/funding';
import type { Feature } from '../core/feature';
import { paymentsWebhook } from './events';
import { cancelTopUp, expireCheckout, fundFamily } from './topUps';
import { sendTransfer, withdrawFunds } from './withdrawals';

export const funding: Feature<typeof fundingCalls> = {
  calls: { fundFamily, cancelTopUp, withdrawFunds },
  tasks: [expireCheckout, sendTransfer],
  webhooks: { paymentsWebhook },
};
