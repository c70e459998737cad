import { Dimensions } from 'react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { routes } from '../../src/navigation/routes';

declare global {
  /** For browser tests. */
  interface Window {
    fetchScreens(): Promise<void>;
    navigationRef: typeof navigationRef;
    reportFontScale(fontScale: number): void;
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

/** A browser has no text size setting. The app is told of this one from the next resize on. */
function reportFontScale(fontScale: number) {
  Dimensions.addEventListener('change', sizes => {
    sizes.window.fontScale = fontScale;
  });
}

setTimeout(fetchScreens, LAUNCH_MS);
Object.assign(window, { fetchScreens, navigationRef, reportFontScale });
