import type { ChartRange, PricePoint, Quote } from '../../../domain/catalogs';
import {
  addDays,
  DAY,
  daysBetween,
  eachDay,
  instantOf,
  localDay,
  weekdayOf,
  type Day,
} from '../../../domain/days';
import { cents } from '../../../domain/money';
import { utcOffsetsOf } from '../../../domain/zones';
import type { Outside } from '../outside';

const LISTINGS = [
  { symbol: 'RKTL', name: 'Rocketlark Space', priceCents: 4000 },
  { symbol: 'PXBW', name: 'Pixel Burrow Games', priceCents: 12_850 },
  { symbol: 'WOBL', name: 'Wobbleworks Toys', priceCents: 2315 },
  { symbol: 'SPRK.B', name: 'Sprinkledoodle Foods', priceCents: 3000 },
  { symbol: 'ZIG-A', name: 'Zigzoom Sports', priceCents: 7642 },
  { symbol: 'MNR/C', name: 'Moonreel Studios', priceCents: 987 },
  { symbol: 'SUNB', name: 'Sunbeetle Energy', priceCents: 5420 },
  { symbol: 'EVRY', name: 'Bit of Everything Fund', priceCents: 41_235 },
];

interface Settings {
  closedUntil: number;
  /** How much of each order trades before the order ends. */
  fillPercent: number;
  /** Prices that the console has changed, by ticker. */
  prices: Record<string, number>;
}

const DAYS_IN: Record<ChartRange, number> = { '1W': 7, '1M': 30, '1Y': 365 };

const isTradingDay = (day: Day) => weekdayOf(day) % 6 !== 0;

/** A made-up but repeatable past that ends at today's price. */
function pastPrice({ symbol, priceCents }: Quote, daysAgo: number) {
  const seed = [...symbol].reduce((sum, char) => sum + char.charCodeAt(0), 0);
  const wave = (period: number) =>
    Math.sin(seed + daysAgo / period) - Math.sin(seed);
  const drift = ((seed % 5) - 3) * 0.0003 * daysAgo;
  const swing = 0.006 * wave(0.7) + 0.02 * wave(4) + 0.05 * wave(29);
  return cents(Math.ceil(priceCents * Math.exp(drift + swing)));
}

export function createMarket({ db, now }: Outside) {
  const stored = db.doc('standIns/market');

  const settings = async (): Promise<Settings> => ({
    closedUntil: 0,
    fillPercent: 100,
    prices: {},
    ...(await stored.get()).data(),
  });

  async function change(changes: Partial<Settings>) {
    await stored.set(changes, { merge: true });
  }

  /** The whole market as it stands. */
  async function board() {
    const { closedUntil, fillPercent, prices } = await settings();
    const opensAt = closedUntil > now() ? closedUntil : null;
    const quotes = LISTINGS.map(
      (listing): Quote => ({
        ...listing,
        priceCents: cents(prices[listing.symbol] ?? listing.priceCents),
        quotedAt: now(),
        opensAt,
      }),
    );
    return { opensAt, fillPercent, quotes };
  }

  function newYork() {
    const offsets = utcOffsetsOf('America/New_York', now(), now() + 5 * DAY);
    return { offsets, today: localDay(offsets, now()) };
  }

  function nextOpening() {
    const { offsets, today } = newYork();
    const openings = eachDay(today, addDays(today, 3))
      .filter(isTradingDay)
      .map(day => instantOf(offsets, day, '09:30'));
    return Math.min(...openings.filter(opening => opening > now()));
  }

  async function history(
    symbol: string,
    range: ChartRange,
  ): Promise<PricePoint[]> {
    const quote = (await board()).quotes.find(one => one.symbol === symbol);
    const { today } = newYork();
    return quote
      ? eachDay(addDays(today, -DAYS_IN[range]), addDays(today, -1))
          .filter(isTradingDay)
          .map(day => ({
            day,
            priceCents: pastPrice(quote, daysBetween(day, today)),
          }))
      : [];
  }

  return { board, change, nextOpening, history };
}

export type Board = Awaited<
  ReturnType<ReturnType<typeof createMarket>['board']>
>;
