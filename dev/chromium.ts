import which from 'which';
import { loopback } from './addresses';

/** The headless shell comes first, since it opens a page in far less time. */
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium() {
  const named = process.env.CHROMIUM_PATH;
  return (named ? [named] : NAMES)
    .map(name => which.sync(name, { nothrow: true }))
    .find(path => path !== null);
}

/** Playwright's launch options for the installed browser, kept off the internet. */
export const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    `--host-resolver-rules=MAP * ~NOTFOUND , EXCLUDE ${loopback}`,
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--disable-gpu',
  ],
});
