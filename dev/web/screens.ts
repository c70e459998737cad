import { navigationRef } from '../../src/navigation/navigationRef';
import { routes } from '../../src/navigation/routes';

declare global {
  /** For browser tests. */
  interface Window {
    fetchScreens(): Promise<void>;
    navigationRef: typeof navigationRef;
  }
}

/** Long enough that the first screen has the page to itself. */
const LAUNCH_MS = 2000;

/** A phone holds every screen, so a page that goes offline has to hold them too. */
async function fetchScreens() {
  // Tabs are not routes, so the files are listed as well.
  const files = import.meta.glob('../../src/screens/**/*Screen.tsx');
  await Promise.allSettled([
    ...Object.values(routes).map(({ load }) => load()),
    ...Object.values(files).map(load => load()),
    document.fonts.load('1em MaterialDesignIcons'),
  ]);
}

setTimeout(fetchScreens, LAUNCH_MS);
Object.assign(window, { fetchScreens, navigationRef });
