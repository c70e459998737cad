import type { Run } from './run';

export const SYMBOLS = ['RKTL', 'SPRK.B', 'MNR/C'];

/** One thing happens on the stock market, to every family at once. */
export async function moveMarket(run: Run) {
  const { dice } = run;
  const { broker } = run.driver.controls;
  const symbol = dice.pickone(SYMBOLS);
  const [name, happen] = dice.pickone(
    Object.entries({
      price: () =>
        broker.setPrice(symbol, dice.integer({ min: 500, max: 9000 })),
      closes: broker.closeMarket,
      opens: broker.openMarket,
      fills: () => broker.setFillPercent(dice.pickone([100, 100, 37])),
      dividend: () => broker.payDividend(symbol, dice.d100()),
      split: () => broker.split(symbol, dice.d4(), dice.d4()),
    }),
  );
  run.note(symbol, `market ${name}`);
  await happen();
}
