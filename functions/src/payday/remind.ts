import { formatMoney } from '../../../domain/money';
import {
  expectedTotal,
  shortfallBefore,
} from '../../../domain/payday/forecast';
import { openPaydays } from '../../../domain/queries/payday';
import type { Family } from '../../../domain/records/family';
import { REMINDER_ID, Reminders } from '../../../domain/records/payday';
import { choreList } from '../../../domain/texts/choreList';
import type { Work } from '../core/work';
import { familyFunds } from '../ledger/balances';
import { notifyParents } from '../notices/notify';
import { changeThread } from '../texts/prompts';
import { listSmsRecipients, textParent } from '../texts/send';
import { readEarnings } from './earnings';

/** Wednesday evening: the chores that still need a parent, and a warning if funds will fall short. */
export async function remind(work: Work, family: Family) {
  const [earnings, parents, open, funds] = await Promise.all([
    readEarnings(work, family),
    listSmsRecipients(work),
    work.list(openPaydays()),
    familyFunds(work),
  ]);
  const textAll = (body: string) =>
    parents.forEach(parent => textParent(work, parent, body));
  work.put(Reminders, { id: REMINDER_ID, weekEnding: family.nextBuild });

  if (earnings.waiting.length > 0) {
    const { items, body } = choreList(earnings.children, earnings.waiting);
    const listed = { choreList: { sentAt: work.now, items } };
    await Promise.all(parents.map(({ id }) => changeThread(work, id, listed)));
    textAll(body);
  }

  const nextCents = expectedTotal(family.nextBuild, earnings);
  const shortCents = shortfallBefore(nextCents, open, funds);
  if (nextCents > 0 && shortCents > 0) {
    notifyParents(work, { kind: 'fundsShort', amountCents: shortCents });
    textAll(
      `Friday's payday will be about ${formatMoney(
        nextCents,
      )}, and the family balance is ${formatMoney(
        shortCents,
      )} short. Add funds in the app so it can be paid on time.`,
    );
  }
}
