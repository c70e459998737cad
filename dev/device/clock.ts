import { MINUTE } from '../../domain/days';
import type { Clock } from '../../src/services/platform';
import type { ConsoleClient } from '../console/client';
import { poll } from '../poll';

/** A device's clock that follows the dev backend's, and runs on by itself while that is away. */
export function createFollowingClock(backend: ConsoleClient, offset = 0) {
  const watchers = new Set<() => void>();
  const tick = () => watchers.forEach(onTick => onTick());

  function setOffset(next: number) {
    if (next !== offset) {
      offset = next;
      tick();
    }
  }

  poll(async () => {
    const before = offset;
    const answer = await backend.clockOffset();
    // An answer that was overtaken on its way would turn the clock back.
    if (offset === before) {
      setOffset(answer);
    }
  }, 2000);
  setInterval(tick, MINUTE / 4);

  const clock: Clock = {
    now: () => Date.now() + offset,
    watch(onTick) {
      watchers.add(onTick);
      return () => watchers.delete(onTick);
    },
  };
  return { ...clock, offset: () => offset, setOffset };
}
