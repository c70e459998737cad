import type { Earnings } from '../../../domain/payday/lines';
import { waitingInstances } from '../../../domain/queries/chores';
import { familyChildren } from '../../../domain/queries/family';
import {
  bonusesOfPayday,
  choresOfPayday,
  saveAreas as everySave,
} from '../../../domain/queries/payday';
import type { Family } from '../../../domain/records/family';
import { Bonuses } from '../../../domain/records/money';
import { saveInstance } from '../chores/saveInstance';
import type { Reader } from '../core/reader';
import type { Work } from '../core/work';

export type Payable = Pick<Earnings, 'approved' | 'bonuses'>;

export async function readEarnings(
  reader: Reader,
  family: Family,
): Promise<Earnings> {
  const [children, approved, waiting, bonuses, saveAreas] = await Promise.all([
    reader.list(familyChildren()),
    reader.list(choresOfPayday(null)),
    reader.list(waitingInstances()),
    reader.list(bonusesOfPayday(null)),
    reader.list(everySave()),
  ]);
  return { family, children, approved, waiting, bonuses, saveAreas };
}

/** Gives chores and bonuses to a payday or, with null, frees them for another. */
export function markEarnings(
  work: Work,
  { approved, bonuses }: Payable,
  paydayId: string | null,
) {
  approved.forEach(instance => saveInstance(work, { ...instance, paydayId }));
  bonuses.forEach(bonus => work.put(Bonuses, { ...bonus, paydayId }));
}
