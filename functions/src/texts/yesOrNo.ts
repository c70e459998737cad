import { lastPromptsTo, openPromptsTo } from '../../../domain/queries/texts';
import { promptId, SmsPrompts } from '../../../domain/records/texts';
import { answersLast } from '../../../domain/texts/bareAnswer';
import { textOf } from '../../../domain/texts/format';
import { answerPayday, answerRequest } from './answers';
import type { Sender } from './sender';
import { whatIsOpen } from './whatIsOpen';

/** Enough of the latest questions to hold one that was answered a moment ago. */
const LATEST = 5;

async function promptNumbered(
  { work, parent, thread }: Sender,
  number: number,
) {
  return number > thread.closedThrough
    ? work.get(SmsPrompts, promptId(parent.id, number))
    : undefined;
}

/** The question that a YES or NO without a number means, if there can be no doubt. */
async function promptImplied(sender: Sender) {
  const { work, parent, thread } = sender;
  const [last, open, latest] = await Promise.all([
    promptNumbered(sender, thread.lastNumber),
    work.list(openPromptsTo(parent.id)),
    work.list(lastPromptsTo(parent.id, LATEST)),
  ]);
  const others = [...open, ...latest].filter(({ id }) => id !== last?.id);
  return last && answersLast({ thread, last, others, now: work.now })
    ? last
    : undefined;
}

export async function answerQuestion(
  sender: Sender,
  yes: boolean,
  number: number | null,
) {
  const { work, text } = sender;
  const prompt = await (number === null
    ? promptImplied(sender)
    : promptNumbered(sender, number));
  if (!prompt) {
    return textOf(
      number === null
        ? "We can't tell which question that answers, so nothing changed."
        : `Number ${number} is not an open question, so nothing changed.`,
      await whatIsOpen(sender),
    );
  }
  const answer = prompt.paydayId ? answerPayday : answerRequest;
  const { decided, outcome } = await answer(sender, prompt, yes);
  if (!decided) {
    return `Nothing changed. ${outcome}`;
  }
  work.put(SmsPrompts, {
    ...prompt,
    repliedAt: work.now,
    replyText: text,
    result: yes ? 'approved' : 'declined',
  });
  return outcome;
}
