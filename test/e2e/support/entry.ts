import { expect, type Page } from '@playwright/test';
import type { Driver } from '../../../dev/driver/driver';
import { textedCode } from '../../../dev/driver/family';

export const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

/** Fills fields by their labels. */
export async function fill(page: Page, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    await page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .fill(text);
  }
}

export async function enterPin(page: Page, pin: string) {
  for (const digit of pin) {
    await tap(page, digit);
  }
}

/** On a screen whose number is filled in. Gives the code that arrives. */
export async function askForCode(page: Page, driver: Driver, phone: string) {
  await tap(page, 'Text me a code');
  await expect(heading(page, 'Check your texts')).toBeVisible();
  return textedCode(driver, phone);
}

/** From Welcome, as far as the code's last digit. */
export async function proveNumber(page: Page, driver: Driver, phone: string) {
  await tap(page, "I'm a parent");
  await fill(page, { 'Mobile number': phone });
  await fill(page, { '6-digit code': await askForCode(page, driver, phone) });
}

/** A code that a parent's screen shows under a label. */
export const shownCode = async (page: Page, name: string) =>
  (await page.getByRole('group', { name }).innerText())
    .replace(name, '')
    .trim();
