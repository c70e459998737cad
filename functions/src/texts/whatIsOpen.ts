import { sortBy } from 'es-toolkit';
import { waitingInstances } from '../../../domain/queries/chores';
import { openPromptsTo } from '../../../domain/queries/texts';
import { counted, textOf } from '../../../domain/texts/format';
import { promptLine } from './prompts';
import type { Sender } from './sender';

const MAX_REPEATED = 10;

async function countListedChores({ work, thread }: Sender) {
  const listed = thread.choreList?.items.flatMap(item => item.instances) ?? [];
  const waiting = listed.length > 0 ? await work.list(waitingInstances()) : [];
  return waiting.filter(({ id, revision }) =>
    listed.some(seen => seen.instanceId === id && seen.revision === revision),
  ).length;
}

/** What the parent can still answer by text, each with the reply that does it. */
export async function whatIsOpen(sender: Sender) {
  const [prompts, chores] = await Promise.all([
    sender.work.list(openPromptsTo(sender.parent.id)),
    countListedChores(sender),
  ]);
  const unlisted = prompts.length - MAX_REPEATED;
  const lines = textOf(
    ...sortBy(prompts, ['number']).slice(-MAX_REPEATED).map(promptLine),
    unlisted > 0 && `- ${unlisted} more in the app`,
    chores > 0 && `- ${counted(chores, 'listed chore')}: OK ALL`,
  );
  return lines ? textOf('Still open:', lines) : 'No question is open.';
}
