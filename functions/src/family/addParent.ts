import { newId } from '../../../domain/ids';
import { Parents, type Parent } from '../../../domain/records/family';
import type { Work } from '../core/work';
import { claimPhone } from '../signIn/phones';

export async function addParent(
  work: Work,
  details: Pick<Parent, 'displayName' | 'phone' | 'role' | 'smsOptIn'>,
) {
  const id = newId();
  await claimPhone(work, { id, phone: details.phone });
  return work.add(Parents, {
    ...details,
    id,
    familyId: work.familyId,
    authSubject: id,
    phoneLostAt: null,
    frozenWithPhone: [],
    recovery: 'toOffer',
  });
}
