import fc from 'fast-check';
import { matchesSearch } from '../../domain/catalogs';
import {
  afterSale,
  formatShares,
  sharesFor,
  worthOf,
} from '../../domain/shares';

test('shares are never worth more than they cost, nor over a cent less', () => {
  const amount = fc.integer({ min: 100, max: 1_000_000 });
  const price = fc.integer({ min: 1, max: 1_000_000 });
  fc.assert(
    fc.property(amount, price, (amountCents, priceCents) => {
      const lost =
        amountCents - worthOf(sharesFor(amountCents, priceCents), priceCents);
      expect([0, 1]).toContain(lost);
    }),
  );
});

test('selling every share leaves no cost behind', () => {
  const position = { shares: 333_333, costCents: 1000 };
  expect(afterSale(position, 111_111)).toEqual({
    shares: 222_222,
    costCents: 666,
  });
  expect(afterSale(position, 333_333)).toEqual({ shares: 0, costCents: 0 });
});

test.each([
  [1, '0.000001'],
  [250_000, '0.25'],
  [10_000_000, '10'],
  [1_013_171, '1.013171'],
])('%d millionths read as %s', (count, text) => {
  expect(formatShares(count)).toBe(text);
});

test.each([
  ['cafe', 'Café Sprinkledoodle', true],
  [' THREADLARK’S ', "Threadlark's", true],
  ['burrow pixel', 'Pixel Burrow', true],
  ['sprk-b', 'SPRK.B', true],
  ['pixel toys', 'Pixel Burrow', false],
])('a search for "%s" finds %s: %s', (typed, name, found) => {
  expect(matchesSearch(typed, name)).toBe(found);
});
