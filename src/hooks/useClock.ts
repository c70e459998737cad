import { useSyncExternalStore } from 'react';
import { localDay, MINUTE, type Day } from '../../domain/days';
import { useFamily } from './useFamily';
import { usePlatform } from './usePlatform';

/** The time, to the minute. */
export function useNow(): number {
  const { clock } = usePlatform();
  return useSyncExternalStore(
    clock.watch,
    () => Math.floor(clock.now() / MINUTE) * MINUTE,
  );
}

/** The family's day, wherever the phone is. */
export function useToday(): Day {
  const { clock } = usePlatform();
  const { utcOffsets } = useFamily();
  return useSyncExternalStore(clock.watch, () =>
    localDay(utcOffsets, clock.now()),
  );
}
