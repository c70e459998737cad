import { mapValues } from 'es-toolkit';
import { cents, sumCents, type ByArea } from '../../../domain/money';
import type { Work } from '../core/work';
import { creditFamily } from '../ledger/balances';
import { post, type Entry } from '../ledger/post';

/**
 * Moves money out of a child's areas and back to the family. What it repays of the family's debt
 * is a transaction of its own, because the child can read this one.
 */
export async function returnFromAreas(
  work: Work,
  parts: ByArea<number>,
  entry: Omit<Entry, 'amountCents' | 'legs'>,
) {
  const amountCents = sumCents(Object.values(parts));
  const { owed } = await creditFamily(work, amountCents);
  const returned = await post(work, {
    ...entry,
    amountCents,
    legs: { ...mapValues(parts, part => -part), family: amountCents },
  });
  if (owed > 0) {
    await post(work, {
      id: `${entry.id}_repaid`,
      type: 'transfer',
      childId: null,
      amountCents: cents(owed),
      actor: null,
      linkedId: entry.id,
      legs: { family: -owed, owed },
    });
  }
  return returned;
}
