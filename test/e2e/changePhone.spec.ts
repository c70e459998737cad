import { addChild, startFamily } from '../../dev/driver/family';
import { expect, show, snap, test } from './support';
import { askForCode, fill } from './support/entry';
import { button } from './support/find';

const NEW_PHONE_NUMBER = '(212) 555-0123';

let page;

test.beforeEach(async ({ driver, openAs }) => {
  const family = await startFamily(driver);
  await addChild(driver, family);
  page = await openAs(family.owner);
  await show(page, 'ChangePhone');
  await fill(page, { 'New mobile number': NEW_PHONE_NUMBER });
  await expect(button(page, 'Text me a code')).toBeEnabled();
});

test('ChangePhone disables the code request while offline', async () => {
  await page.context().setOffline(true);

  await expect(button(page, 'Text me a code')).toBeDisabled();
  await snap(page, 'change-number-offline');
});

test('ChangePhone disables the code submission while offline', async ({
  driver,
}) => {
  await askForCode(page, driver, NEW_PHONE_NUMBER);

  await page.context().setOffline(true);

  await expect(button(page, 'Change my number')).toBeDisabled();
  await snap(page, 'change-number-code-offline');
});
