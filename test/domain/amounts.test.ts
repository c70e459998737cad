import fc from 'fast-check';
import { parseAmount } from '../../domain/amounts';
import { formatMoney, plainAmount, splitPay } from '../../domain/money';

describe('parseAmount', () => {
  it.each(
    Object.entries({
      '0,75': 75,
      '1,000.00': 100000,
      '80.60': 8060,
      '19.99': 1999,
      '1.15': 115,
      ' $ 5 ': 500,
      '5$': 500,
      '5.': 500,
      '.5': 50,
      '1,5': 150,
      '1,000': 100000,
      '1 000,50': 100050,
      '1\u00a0000': 100000,
      '1.000,50': 100050,
      '＄１２．５０': 1250,
      '007': 700,
      '0.00': 0,
    }),
  )('reads %j as %i cents', (text, cents) => {
    expect(parseAmount(text)).toEqual({ ok: true, cents });
  });

  it.each([
    ['amountEmpty', ['', '  ', '$']],
    ['amountNegative', ['-5', '$-5', '-$5', '−5', '(5.00)']],
    ['amountNotNumber', ['five', '1e3', '0x10', '.', '5 €', 'Infinity']],
    ['amountTooPrecise', ['1.005', '0,750', '1,000.001']],
    ['amountAmbiguous', ['1.000', '1,00,000', '1.2.3', '1 2', '1,5.00']],
    ['amountTooLarge', ['1000000000', '9'.repeat(5000)]],
  ])('refuses with %s', (reason, texts) => {
    expect(texts.map(parseAmount)).toEqual(
      texts.map(() => ({ ok: false, reason })),
    );
  });

  it('reads back every amount that the app writes', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 99_999_999_999 }), cents => {
        const plain = plainAmount(cents);
        for (const text of [
          plain,
          plain.replace('.', ','),
          formatMoney(cents),
        ]) {
          expect(parseAmount(text)).toEqual({ ok: true, cents });
        }
      }),
    );
  });

  it('never gives a fraction of a cent or a negative amount', () => {
    const typed = fc.string({ unit: fc.constantFrom(...'0123456789.,$ -') });
    fc.assert(
      fc.property(typed, text => {
        const { cents = 0 } = parseAmount(text);
        expect(Number.isSafeInteger(cents) && cents >= 0).toBe(true);
      }),
      { numRuns: 2000 },
    );
  });
});

it('formats money with its sign before the dollar', () => {
  expect([0, 5, 123456789, -100050].map(formatMoney)).toEqual([
    '$0.00',
    '$0.05',
    '$1,234,567.89',
    '-$1,000.50',
  ]);
});

describe('splitPay', () => {
  it('rounds Save and Share down and gives Spend the rest', () => {
    expect(splitPay(999, { save: 50, share: 20, spend: 30 })).toEqual({
      save: 499,
      share: 199,
      spend: 301,
    });
  });

  it('is exact where a float percentage is not', () => {
    const percent = { save: 29, share: 14, spend: 57 };
    expect(splitPay(100, percent)).toEqual(percent);
  });

  it('loses no cent, and misses no share by a whole cent', () => {
    fc.assert(
      fc.property(
        fc.nat(10_000_000),
        fc.nat(100),
        fc.nat(100),
        (total, a, b) => {
          const [save, share] = [Math.min(a, b), Math.abs(a - b)];
          const parts = splitPay(total, {
            save,
            share,
            spend: 100 - save - share,
          });
          expect(parts.save + parts.share + parts.spend).toBe(total);
          expect(parts.spend).toBeGreaterThanOrEqual(0);
          expect(BigInt(parts.save)).toBe(BigInt(total * save) / 100n);
          expect(BigInt(parts.share)).toBe(BigInt(total * share) / 100n);
        },
      ),
    );
  });
});
