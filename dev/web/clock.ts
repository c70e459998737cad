import { createFollowingClock } from '../device/clock';
import { backend, takeParam } from './page';

declare global {
  interface Window {
    /** Lets a browser test move this page's clock at once, even while it is offline. */
    setClockOffset?(offset: number): void;
  }
}

const OFFSET_KEY = 'clockOffset';

export const clock = createFollowingClock(
  backend,
  Number(takeParam('clockOffset') ?? localStorage.getItem(OFFSET_KEY)),
);

const remember = () => localStorage.setItem(OFFSET_KEY, String(clock.offset()));
remember();
clock.watch(remember);

window.setClockOffset = clock.setOffset;
