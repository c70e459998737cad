import { retry } from 'es-toolkit';

/** gRPC's INVALID_ARGUMENT and ABORTED: the emulator's two ways to give up on a colliding transaction. */
const COLLISION_CODES: unknown[] = [3, 10];

/** The app, like a vendor, sends again what met a fault. Any other error is a bug, and ends the run. */
export const despiteCollisions = <Result>(send: () => Promise<Result>) =>
  retry(send, {
    retries: 3,
    shouldRetry: error =>
      COLLISION_CODES.includes((error as { code?: unknown }).code),
  });
