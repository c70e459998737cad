import { mapValues } from 'es-toolkit';
import { sumCents, type ByArea } from '../../../domain/money';
import type { Work } from '../core/work';
import { creditFamily } from '../ledger/balances';
import { post, type Entry } from '../ledger/post';

/** Moves money out of a child's areas and back to the family. */
export async function returnFromAreas(
  work: Work,
  parts: ByArea<number>,
  entry: Omit<Entry, 'amountCents' | 'legs'>,
) {
  const amountCents = sumCents(Object.values(parts));
  return post(work, {
    ...entry,
    amountCents,
    legs: {
      ...mapValues(parts, part => -part),
      ...(await creditFamily(work, amountCents)),
    },
  });
}
