import type { ComponentType } from 'react';

/** A guest is somebody who has not signed in. */
export type Audience = 'guest' | 'parent' | 'child';

export type LoadScreen = () => Promise<{ default: ComponentType<never> }>;

export interface Route {
  for: readonly Audience[];
  load: LoadScreen;
}

export type Routes<Params> = { [Name in keyof Params]: Route };
