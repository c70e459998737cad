import { useEffect, useState, type ComponentType } from 'react';
import type { LoadScreen } from './route';

/**
 * Loads a screen's code on first use. React.lazy would do, but Suspense holds a fallback for
 * 300 ms, which is longer than the load.
 */
export function lazyScreen(load: LoadScreen) {
  let loaded: ComponentType | undefined;

  return function LazyScreen(props: object) {
    const [Loaded, setLoaded] = useState(() => loaded);
    useEffect(() => {
      load().then(
        module => setLoaded(() => (loaded = module.default as ComponentType)),
        // Thrown during a render, the failure reaches the error boundary.
        error =>
          setLoaded(() => {
            throw error;
          }),
      );
    }, []);
    return Loaded ? <Loaded {...props} /> : null;
  };
}
