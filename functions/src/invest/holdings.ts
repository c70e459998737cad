import { ZERO } from '../../../domain/money';
import {
  holdingId,
  Holdings,
  type Holding,
} from '../../../domain/records/invest';
import { shares } from '../../../domain/shares';
import type { Reader } from '../core/reader';
import type { Work } from '../core/work';

export type Place = Pick<Holding, 'childId' | 'area' | 'symbol'>;

/** The holding as it is stored, or an empty one. */
export async function holdingAt(
  reader: Reader,
  { childId, area, symbol }: Place,
): Promise<Holding> {
  const id = holdingId(childId, area, symbol);
  return (
    (await reader.get(Holdings, id)) ?? {
      id,
      childId,
      area,
      symbol,
      name: symbol,
      shares: shares(0),
      costCents: ZERO,
      dividendCents: ZERO,
    }
  );
}

export function saveHolding(work: Work, holding: Holding) {
  if (holding.shares === 0) {
    work.remove(Holdings, holding.id);
  } else {
    work.put(Holdings, holding);
  }
}
