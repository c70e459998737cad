import type { PushMessage } from '../../domain/notices';

export interface PushGateway {
  /** Gives the address at which the server can reach this device. */
  register(): Promise<string>;
  /** Returns the function that stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
