import { HOUR } from '../../../domain/days';
import { latestCardOf } from '../../../domain/queries/card';
import { familyChildren } from '../../../domain/queries/family';
import type { Child } from '../../../domain/records/family';
import { childrenNamed } from '../../../domain/texts/names';
import { setCardFrozen } from '../card/status';
import { markAway } from '../chores/away';
import { changeThread } from './prompts';
import type { Sender } from './sender';

/** How long a bare name is taken as the answer to "Which child?". */
const NAMING_TIME = HOUR;

async function freeze({ work }: Sender, { id, displayName }: Child) {
  const [card] = await work.list(latestCardOf(id));
  if (card?.status !== 'active' && card?.status !== 'frozen') {
    return `${displayName} has no active card, so nothing changed.`;
  }
  await setCardFrozen(work, card.id, true);
  return `${displayName}'s card ending ${card.last4} is frozen. You can unfreeze it in the app.`;
}

async function sick({ work, today }: Sender, { id, displayName }: Child) {
  await markAway(work, {
    childId: id,
    reason: 'sick',
    firstDay: today,
    lastDay: today,
    repeatUntil: null,
  });
  return `${displayName} is off sick today. No chores are due, and the streak is safe.`;
}

const COMMANDS = { freeze, sick };
type Command = keyof typeof COMMANDS;

/** A name that fits no child, or more than one, is asked back. */
export async function actOnChild(
  sender: Sender,
  command: Command,
  name: string,
) {
  const { work, parent } = sender;
  const children = await work.list(familyChildren());
  const matches = name ? childrenNamed(name, children) : children;
  if (matches[0] && matches.length === 1) {
    return COMMANDS[command](sender, matches[0]);
  }
  if (children.length === 0) {
    return 'The family has no children yet, so nothing changed.';
  }
  await changeThread(work, parent.id, {
    awaitingName: { command, sentAt: work.now },
  });
  const names = (matches.length > 0 ? matches : children).map(
    child => child.displayName,
  );
  const either = new Intl.ListFormat('en', { type: 'disjunction' });
  return `Which child: ${either.format(
    names,
  )}? Nothing has changed yet. Reply with the name.`;
}

/** Gives nothing unless the text names a child in answer to "Which child?". */
export async function finishNaming(sender: Sender) {
  const { work, thread, text } = sender;
  const asked = thread.awaitingName;
  if (!asked || work.now - asked.sentAt > NAMING_TIME) {
    return undefined;
  }
  const named = childrenNamed(text, await work.list(familyChildren()));
  return named.length > 0 ? actOnChild(sender, asked.command, text) : undefined;
}
