import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParams } from './types';

/** For opening a screen from outside the tree, as a tapped notice does. */
export const navigationRef = createNavigationContainerRef<RootParams>();
