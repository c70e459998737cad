import { detectPort } from 'detect-port';
import { execa } from 'execa';
import which from 'which';
import { defaultPort, loopback, portsFrom } from '../addresses';
import { findChromium } from '../chromium';
import { SetupError } from './script';

export function devPort() {
  const setting = process.env.TIDYPENNY_PORT;
  const port = setting ? Number(setting) : defaultPort;
  if (!Number.isInteger(port) || port < 1024 || port > 65000) {
    throw new SetupError(
      `TIDYPENNY_PORT must be a whole number from 1024 to 65000, not "${setting}".`,
    );
  }
  return port;
}

/** Tests get a stack of their own, so they can run beside `npm run dev`. */
export const testPort = () => devPort() + 10;

export async function requireFreePorts(appPort: number) {
  for (const port of Object.values(portsFrom(appPort))) {
    if ((await detectPort({ port, hostname: loopback })) !== port) {
      throw new SetupError(
        `Port ${port} is in use. Free it, or move all ports with TIDYPENNY_PORT=${
          appPort + 100
        }.`,
      );
    }
  }
}

export async function requireFirebaseCli() {
  if (!(await which('firebase', { nothrow: true }))) {
    throw new SetupError(
      'The Firebase CLI is not on PATH. Get it with: npm install -g firebase-tools@14',
    );
  }
  // macOS has a `java` on PATH even without Java, so only running it tells.
  if ((await execa('java', ['-version'], { reject: false })).failed) {
    throw new SetupError(
      'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
    );
  }
}

export function requireChromium() {
  if (!findChromium()) {
    throw new SetupError(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it or to Chrome.',
    );
  }
}
