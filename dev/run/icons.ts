import { chromium } from '@playwright/test';
import { urlsFrom } from '../addresses';
import { launchOptions } from '../chromium';
import { pictures } from '../icons/pictures';
import { requireChromium, requireFreePorts, testPort } from './prerequisites';
import { atEnd, script } from './script';
import { serveWeb } from './web';

await script(async () => {
  const port = testPort();
  requireChromium();
  await requireFreePorts(port);
  await serveWeb('dev', port);
  const browser = await chromium.launch(launchOptions());
  atEnd(() => browser.close());

  const page = await browser.newPage();
  await page.goto(`${urlsFrom(port).app}/icon.html`);
  for (const path of Object.keys(pictures)) {
    await page.getByTitle(path).screenshot({ path, omitBackground: true });
    console.log(path);
  }
});
