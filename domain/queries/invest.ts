import { select } from '../query';
import { Holdings } from '../records/invest';
import { MAX_OPEN_REQUESTS } from './requests';

export const MAX_HOLDINGS = 50;

/** Orders that were open when the limit was reached still fill. */
export const MAX_HOLDINGS_READ = MAX_HOLDINGS + MAX_OPEN_REQUESTS;

export const holdingsOf = (childId: string) =>
  select(Holdings, {
    where: [['childId', '==', childId]],
    limit: MAX_HOLDINGS_READ,
  });
