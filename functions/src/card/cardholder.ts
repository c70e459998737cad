import type { Notice } from '../../../domain/notices';
import { openCards } from '../../../domain/queries/card';
import { Children, type Parent } from '../../../domain/records/family';
import type { Work } from '../core/work';
import { notifyChild, notifyParents } from '../notices/notify';
import { listSmsRecipients, textParent } from '../texts/send';
import { changeStatus } from './status';

/** Closes every open card whose `holderId` is `cardholder.id`, and notifies the child and the parents. */
export async function closeCardsByHolder(work: Work, cardholder: Parent) {
  const familyCards = await work.list(openCards());
  const holderCards = familyCards.filter(
    card => card.holderId === cardholder.id,
  );
  if (holderCards.length === 0) {
    return;
  }
  const smsRecipients = await listSmsRecipients(work);
  for (const card of holderCards) {
    changeStatus(work, card, 'closed');

    const child = await work.need(Children, card.childId);
    const notice: Notice = {
      kind: 'cardholderLeft',
      childId: child.id,
      name: child.displayName,
    };
    notifyChild(work, child.id, notice);
    notifyParents(work, notice);
    const smsBody = `${child.displayName}'s Spend Card was in ${cardholder.displayName}'s name, so it closed when they left the family. The money stays in Spend. You can order a new card in the app.`;
    for (const parent of smsRecipients) {
      textParent(work, parent, smsBody);
    }
  }
}
