import { NavigationContext } from '@react-navigation/native';
import { pull } from 'es-toolkit';
import { use, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** The first is on show. */
const line: ((shown: boolean) => void)[] = [];

/** Unlike useIsFocused, this also works outside every screen. */
function useInFront() {
  const navigation = use(NavigationContext);
  const [inFront, setInFront] = useState(() => navigation?.isFocused() ?? true);
  useEffect(
    () => navigation?.addListener('focus', () => setInFront(true)),
    [navigation],
  );
  useEffect(
    () => navigation?.addListener('blur', () => setInFront(false)),
    [navigation],
  );
  return inFront;
}

/**
 * Whether a modal may show now. iOS never shows one that opens while another is up, so they take
 * turns. One whose screen is covered, as by a tapped notice, steps aside until it is back in front.
 */
export function useModalTurn() {
  const inFront = useInFront();
  const [shown, setShown] = useState(false);
  useLayoutEffect(() => {
    if (inFront) {
      if (line.push(setShown) === 1) {
        Keyboard.dismiss();
        setShown(true);
      }
      return () => {
        setShown(false);
        pull(line, [setShown])[0]?.(true);
      };
    }
  }, [inFront]);
  return shown;
}
