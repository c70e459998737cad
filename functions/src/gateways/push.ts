import type { PushMessage } from '../../../domain/notices';

export interface PushGateway {
  /** `address` is what the device's own `PushGateway.register()` gave. */
  send(address: string, message: PushMessage): Promise<void>;
}
