import { compact, uniq } from 'es-toolkit';
import type { CheckedInput } from '../../../domain/calls';
import { MAX_SEARCH_RESULTS } from '../../../domain/calls/invest';
import { HOUR, MINUTE } from '../../../domain/days';
import type { Reader } from '../core/reader';
import { needGateway } from '../core/refuse';
import { sharedAnswers, sharedList } from '../requests/providerAnswers';

const QUOTES = { name: 'quotes', freshMs: MINUTE };
const CHARTS = { name: 'charts', freshMs: HOUR };
const SEARCHES = { name: 'searches', freshMs: 6 * HOUR };

export async function quoteStocks(reader: Reader, symbols: string[]) {
  const broker = needGateway(reader.world, 'broker');
  const fetch = async (missing: string[]) => {
    const quotes = await broker.quotes(missing);
    return missing.map(
      wanted => quotes.find(({ symbol }) => symbol === wanted) ?? null,
    );
  };
  return compact(await sharedAnswers(reader, QUOTES, uniq(symbols), fetch));
}

export async function searchStocks(reader: Reader, typed: string) {
  const broker = needGateway(reader.world, 'broker');
  const text = typed.replace(/^\$/, '').toUpperCase();
  const fetch = async () =>
    (await broker.search(text)).slice(0, MAX_SEARCH_RESULTS);
  return quoteStocks(reader, await sharedList(reader, SEARCHES, fetch, text));
}

export async function chartStock(
  reader: Reader,
  { symbol, range }: CheckedInput<'chartStock'>,
) {
  const broker = needGateway(reader.world, 'broker');
  const fetch = () => broker.history(symbol, range);
  return sharedList(reader, CHARTS, fetch, `${symbol} ${range}`);
}
