import type { investCalls } from '../../../domain/calls/invest';
import type { Feature } from '../core/feature';
import { ask } from '../requests/open';
import { draftPurchase, draftSale } from './drafts';
import { brokerEvents } from './events';
import { chartStock, quoteStocks, searchStocks } from './market';

export const invest: Feature<typeof investCalls> = {
  calls: {
    searchStocks: { run: ({ reader }, { text }) => searchStocks(reader, text) },
    quoteStocks: {
      run: ({ reader }, { symbols }) => quoteStocks(reader, symbols),
    },
    chartStock: { run: ({ reader }, input) => chartStock(reader, input) },
    requestStock: {
      run: (scope, input) => ask(scope, draftPurchase(scope, input)),
    },
    sellStock: { run: (scope, input) => ask(scope, draftSale(scope, input)) },
  },
  webhooks: { brokerEvents },
};
