import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useNow } from '../../hooks/useClock';

/** Changes when prices are due to be asked for again: each minute, while the screen is in view. */
export function usePriceMinute() {
  const now = useNow();
  const [minute, setMinute] = useState(now);
  if (useIsFocused() && minute !== now) {
    setMinute(now);
  }
  return minute;
}
