import type { Page } from '@playwright/test';
import type { RootParams } from '../../../src/navigation/types';

/** Opens one of this person's screens over the current one, without the taps that lead to it. */
export async function show<Name extends keyof RootParams>(
  page: Page,
  name: Name,
  params?: RootParams[Name],
) {
  const route = { name: String(name), params: params as object };
  await page.waitForFunction(
    wanted =>
      window.navigationRef?.isReady() &&
      window.navigationRef.getRootState()?.routeNames.includes(wanted),
    route.name,
  );
  await page.evaluate(
    payload => window.navigationRef.dispatch({ type: 'NAVIGATE', payload }),
    { ...route, pop: true },
  );
}
