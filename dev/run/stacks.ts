import { startBackend } from './backend';
import { startEmulators } from './emulators';
import { requireChromium } from './prerequisites';
import { buildWeb, serveWeb } from './web';

/** What a command can ask to have running. Each starts empty, and ends with the script. */
export const stacks = {
  async database(port: number) {
    await startEmulators({ port });
  },
  async backend(port: number) {
    await (await startBackend({ port })).warmUp();
  },
  async app(port: number) {
    requireChromium();
    await Promise.all([stacks.backend(port), buildWeb()]);
    await serveWeb('preview', port);
  },
};
