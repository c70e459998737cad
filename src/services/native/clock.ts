import { AppState } from 'react-native';
import { MINUTE } from '../../../domain/days';
import type { Clock } from '../platform';

export const clock: Clock = {
  now: () => Date.now(),
  watch(onTick) {
    const timer = setInterval(onTick, MINUTE / 4);
    // Timers stop in the background, and the day may have changed meanwhile.
    const appState = AppState.addEventListener('change', state => {
      if (state === 'active') {
        onTick();
      }
    });
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  },
};
