import {
  expect,
  test as base,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { clockOffset } from '../../../dev/clock';
import { START } from '../../../dev/driver/local';
import {
  createRemoteDriver,
  type RemoteDriver,
} from '../../../dev/driver/remote';
import type { SignIn } from '../../../domain/session';

interface DeviceOptions extends BrowserContextOptions {
  notifications?: 'denied' | 'broken';
  token?: string;
}

interface Fixtures {
  /** Starts each test on an empty database, on a Monday at 10:00 in New York. */
  driver: RemoteDriver;
  /** The app on a new phone. An uncaught error on it fails the test. */
  openDevice(name: string, options?: DeviceOptions): Promise<Page>;
  /** The same, already signed in. */
  openAs(person: SignIn, options?: DeviceOptions): Promise<Page>;
}

const moveClocksOf = (browser: Browser) =>
  Promise.all(
    browser
      .contexts()
      .flatMap(context => context.pages().slice(0, 1))
      .map(page =>
        page.evaluate(offset => window.setClockOffset?.(offset), clockOffset()),
      ),
  );

export const test = base.extend<Fixtures, { sharedDriver: RemoteDriver }>({
  sharedDriver: [
    async ({ browser }, provide) => {
      const driver = createRemoteDriver();
      const { setClock } = driver;
      driver.setClock = async to => {
        await setClock(to);
        await moveClocksOf(browser);
      };
      await provide(driver);
      await driver.close();
    },
    { scope: 'worker' },
  ],

  driver: [
    async ({ sharedDriver: driver }, provide) => {
      await driver.wipe();
      await driver.setClock(START);
      await provide(driver);
      await driver.settle();
    },
    { auto: true },
  ],

  async openDevice({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provide(async (device, { notifications, token, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => {
        // The app reports a notifier that the test has broken, as it should.
        if (error.message !== 'The notifier is broken') {
          errors.push(`${device}: ${error.stack || error}`);
        }
      });
      const query = new URLSearchParams({
        device,
        clockOffset: String(clockOffset()),
        ...(notifications && { notifications }),
        ...(token && { token }),
      });
      await page.goto(`/?${query}`);
      await page.evaluate(() => window.fetchScreens());
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'uncaught errors in the app').toEqual([]);
  },

  async openAs({ openDevice }, provide) {
    await provide(({ session, token }, options) =>
      openDevice(session.role, { ...options, token }),
    );
  },
});
