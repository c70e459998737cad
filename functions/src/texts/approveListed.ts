import { worthOf } from '../../../domain/texts/choreList';
import { counted, shortDay, textOf } from '../../../domain/texts/format';
import { decideInstances } from '../chores/decisions';
import type { Sender } from './sender';

/** "OK 1 3" approves those lines of Wednesday's list, as they stood when it was sent. */
export async function approveListed(
  { work, family, actor, thread }: Sender,
  numbers: number[] | 'all',
) {
  if (!thread.choreList) {
    return 'You have no list of chores to approve, so nothing changed. It comes on Wednesday evening.';
  }
  const { items } = thread.choreList;
  const chosen =
    numbers === 'all' ? items.map((_, index) => index + 1) : numbers;
  const stray = chosen.find(number => !items[number - 1]);
  if (stray !== undefined) {
    return `The list has no number ${stray}, so nothing changed. It ends at ${items.length}.`;
  }
  const { decided, skipped } = await decideInstances(work, actor, {
    instances: chosen.flatMap(number => items[number - 1]?.instances ?? []),
    verdict: 'approved',
  });
  return textOf(
    decided.length > 0
      ? `Approved ${counted(decided.length, 'chore')} (${worthOf(
          decided,
        )}) for the ${shortDay(family.nextBuild)} payday.`
      : 'Nothing changed.',
    skipped.length > 0 &&
      `${counted(
        skipped.length,
        'chore',
      )} had been decided or changed since the list.`,
  );
}
