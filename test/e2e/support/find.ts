import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

const byRole =
  (role: Parameters<Page['getByRole']>[0], exact = false) =>
  (within: Page | Locator, name: Name) =>
    within.getByRole(role, { name, exact });

export const button = byRole('button');
export const group = byRole('group');

/** For screens where one name is part of another. */
export const exactly = {
  button: byRole('button', true),
  checkbox: byRole('checkbox', true),
  group: byRole('group', true),
  radio: byRole('radio', true),
  tab: byRole('tab', true),
};

export const words = (within: Page | Locator, text: Name) =>
  within.getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: Name) =>
  byRole('tab')(page, name).click();
