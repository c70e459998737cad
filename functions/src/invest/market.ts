import { compact, uniq } from 'es-toolkit';
import type { CheckedInput } from '../../../domain/calls';
import { MAX_SEARCH_RESULTS } from '../../../domain/calls/invest';
import { HOUR, MINUTE } from '../../../domain/days';
import { needGateway } from '../core/refuse';
import type { World } from '../core/world';
import { sharedAnswers, sharedList } from '../requests/providerAnswers';

const QUOTES = { name: 'quotes', freshMs: MINUTE };
const CHARTS = { name: 'charts', freshMs: HOUR };
const SEARCHES = { name: 'searches', freshMs: 6 * HOUR };

export async function quoteStocks(world: World, symbols: string[]) {
  const broker = needGateway(world, 'broker');
  const fetch = async (missing: string[]) => {
    const quotes = await broker.quotes(missing);
    return missing.map(
      wanted => quotes.find(({ symbol }) => symbol === wanted) ?? null,
    );
  };
  return compact(await sharedAnswers(world, QUOTES, uniq(symbols), fetch));
}

export async function searchStocks(world: World, typed: string) {
  const broker = needGateway(world, 'broker');
  const text = typed.replace(/^\$/, '').toUpperCase();
  const fetch = async () =>
    (await broker.search(text)).slice(0, MAX_SEARCH_RESULTS);
  return quoteStocks(world, await sharedList(world, SEARCHES, fetch, text));
}

export async function chartStock(
  world: World,
  { symbol, range }: CheckedInput<'chartStock'>,
) {
  const broker = needGateway(world, 'broker');
  const fetch = () => broker.history(symbol, range);
  return sharedList(world, CHARTS, fetch, `${symbol} ${range}`);
}
