import fc from 'fast-check';
import { coinsFor, JAR_COINS } from '../../domain/coins';

test('a coin is a dollar, and a few cents still show as one', () => {
  expect(coinsFor({ save: 350, share: 5, spend: 0 })).toEqual({
    save: 3,
    share: 1,
    spend: 0,
  });
});

test('no jar overflows, and more money is never fewer coins', () => {
  const balance = fc.nat(1_000_000);
  fc.assert(
    fc.property(balance, balance, balance, (share, more, spend) => {
      const coins = coinsFor({ save: share + more, share, spend });
      expect(coins.save).toBeGreaterThanOrEqual(coins.share);
      expect(Math.max(coins.save, coins.spend)).toBeLessThanOrEqual(JAR_COINS);
    }),
  );
});
