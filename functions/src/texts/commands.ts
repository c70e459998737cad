import { capitalize } from 'es-toolkit';
import { formatMoney } from '../../../domain/money';
import type { Cause } from '../../../domain/refusal';
import { textOf } from '../../../domain/texts/format';
import { parseReply } from '../../../domain/texts/parseReply';
import { actOnChild, finishNaming } from './aboutChild';
import { approveListed } from './approveListed';
import { balances } from './balances';
import { setTexts } from './optIn';
import { changeThread } from './prompts';
import type { Sender } from './sender';
import { whatIsOpen } from './whatIsOpen';
import { answerQuestion } from './yesOrNo';

const HELP = textOf(
  'You can text:',
  'YES or NO - answer payday',
  'YES 14 - answer question 14',
  'OK ALL or OK 1 3 - approve listed chores',
  'BALANCE',
  'FREEZE name - freeze a card',
  "SICK name - excuse today's chores",
  'STOP or START - texts off or on',
);

async function turnTexts({ work, parent }: Sender, on: boolean) {
  await setTexts(work, parent, on);
  return on
    ? 'Texts are on. Nothing was approved. Reply HELP for commands or STOP to end texts.'
    : 'Texts are off. Paydays and requests wait for you in the app. Reply START to get texts again.';
}

/** Does what a parent's text asks, and gives the answer that says what happened. */
export async function actOn(sender: Sender): Promise<string> {
  const { work, parent, thread, text } = sender;
  const reply = parseReply(text);
  if (!parent.smsOptIn && !['start', 'stop', 'help'].includes(reply.kind)) {
    // Carriers take YES as a way to opt back in, so here it must approve nothing.
    return reply.kind === 'yes'
      ? turnTexts(sender, true)
      : 'Texts are off for you, so nothing changed. Reply START to turn them on.';
  }
  // "Which child?" outlasts a YES or NO, so that a second one cannot fall through to the payday.
  if (thread.awaitingName && reply.kind !== 'yes' && reply.kind !== 'no') {
    await changeThread(work, parent.id, { awaitingName: null });
  }
  switch (reply.kind) {
    case 'yes':
    case 'no':
      return answerQuestion(sender, reply.kind === 'yes', reply.number);
    case 'ok':
      return approveListed(sender, reply.numbers);
    case 'freeze':
    case 'sick':
      return actOnChild(sender, reply.kind, reply.name);
    case 'balance':
      return balances(work);
    case 'start':
    case 'stop':
      return turnTexts(sender, reply.kind === 'start');
    case 'help':
      return HELP;
    case 'unknown':
      return (
        (await finishNaming(sender)) ??
        textOf(
          "We didn't understand that, so nothing changed. Reply HELP for commands.",
          await whatIsOpen(sender),
        )
      );
  }
}

export const explainRefusal = ({ code, params = {} }: Cause) =>
  code === 'insufficientArea'
    ? `${capitalize(String(params.area))} has only ${formatMoney(
        Number(params.balanceCents),
      )} now, so nothing changed. The request is still waiting.`
    : "That can't be done right now, so nothing changed. Try it in the app to see why.";
