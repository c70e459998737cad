import fc from 'fast-check';
import {
  DAY,
  daysBetween,
  localDay,
  localTime,
  MINUTE,
} from '../../domain/days';
import { moveClocks } from '../../domain/household/moveClocks';
import { utcOffsetsOf } from '../../domain/zones';

const START = Date.parse('2027-03-10T00:00:00Z');
const ZONES = [
  'America/New_York',
  'America/Havana',
  'Europe/London',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
].map(zone => utcOffsetsOf(zone, START - DAY, START + 60 * DAY));

test('moves between any zones, at any time, pass through every date once and keep the past', () => {
  const zone = fc.constantFrom(...ZONES);
  const wait = fc.integer({ min: MINUTE, max: 3 * DAY });
  fc.assert(
    fc.property(
      zone,
      fc.array(fc.tuple(zone, wait), { minLength: 1, maxLength: 3 }),
      (home, moves) => {
        let [clocks, now] = [home, START];
        for (const [next, after] of moves) {
          now += after;
          const today = localDay(clocks, now);
          clocks = moveClocks(clocks, next, now);
          expect(localDay(clocks, now)).toBe(today);
        }
        for (const { from } of clocks) {
          const step = daysBetween(
            localDay(clocks, from - 1),
            localDay(clocks, from),
          );
          expect([0, 1]).toContain(step);
        }
        expect(localTime(clocks, START)).toBe(localTime(home, START));
        for (const later of [now + 2 * DAY, now + 40 * DAY]) {
          const shown = offsets => [
            localDay(offsets, later),
            localTime(offsets, later),
          ];
          expect(shown(clocks)).toEqual(shown(moves.at(-1)[0]));
        }
      },
    ),
    { numRuns: 1000 },
  );
});
