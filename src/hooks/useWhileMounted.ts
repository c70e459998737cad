import { useEffect, useRef } from 'react';

/** For code that resumes after an answer, when the person may have moved on. */
export function useIsMounted() {
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);
  return () => mounted.current;
}

/** Keeps a sheet's late answer from closing the sheet that has taken its place. */
export function useWhileMounted(act: () => void) {
  const isMounted = useIsMounted();
  return () => {
    if (isMounted()) {
      act();
    }
  };
}
