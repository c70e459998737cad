import { createHmac } from 'node:crypto';
import type { World } from './world';

/** In hex, so it can be a document's id. */
export const keyedHash = (world: World, ...parts: unknown[]) =>
  createHmac('sha256', world.secrets.hashKey)
    .update(JSON.stringify(parts))
    .digest('hex');
