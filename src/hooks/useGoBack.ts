import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/** Leaves this screen for the one beneath it, if there is one. Another tab doesn't count. */
export function useGoBack(): (() => void) | undefined {
  const own = useContext(NavigationContext);
  const stack = own?.getState().type === 'tab' ? own.getParent() : own;
  // canGoBack speaks of the top screen, so it is asked only while this one is on top.
  const [possible, setPossible] = useState(
    () => stack?.isFocused() && stack.canGoBack(),
  );
  useEffect(
    () => stack?.addListener('focus', () => setPossible(stack.canGoBack())),
    [stack],
  );
  return possible ? () => stack?.goBack() : undefined;
}
