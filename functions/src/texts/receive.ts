import { HOUR } from '../../../domain/days';
import { minutesUntil } from '../../../domain/lockout';
import { Refusal } from '../../../domain/refusal';
import { counted } from '../../../domain/texts/format';
import {
  MAX_REPLIES_AN_HOUR,
  parseReply,
} from '../../../domain/texts/parseReply';
import type { Webhook } from '../core/feature';
import { keyedHash } from '../core/hash';
import { once } from '../core/once';
import { countUse } from '../core/rateLimit';
import { transact } from '../core/work';
import type { World } from '../core/world';
import type { IncomingText } from '../gateways/sms';
import { parentOfPhone } from '../signIn/phones';
import { actOn, explainRefusal } from './commands';
import { setTexts } from './optIn';
import { textParent } from './send';
import { admitSender, type Sender } from './sender';

const REPLIES = { name: 'replies', max: MAX_REPLIES_AN_HOUR, windowMs: HOUR };
/** Said once, or an auto-responder would keep the exchange going for ever. */
const WARNINGS = { name: 'replyWarnings', max: 1, windowMs: HOUR };

async function turnAway({ work, parent, text }: Sender, retryAt: number) {
  const { kind } = parseReply(text);
  // The carrier has acted on these already, and our record must agree with it.
  if (kind === 'stop' || kind === 'start') {
    await setTexts(work, parent, kind === 'start');
  } else if (!(await countUse(work, WARNINGS, parent.id))) {
    const wait = counted(minutesUntil(retryAt, work.now), 'minute');
    textParent(
      work,
      parent,
      `That is more than ${REPLIES.max} texts in an hour, so nothing changed. Use the app, or text again in ${wait}.`,
    );
  }
}

async function receive(world: World, incoming: IncomingText) {
  const owner = await parentOfPhone(world, incoming.from);
  if (!owner) {
    return;
  }
  const { familyId, parentId } = owner;
  const id = `text_${keyedHash(world, incoming.id)}`;
  const delivery = { id, callerId: parentId, name: 'text', input: null };

  const answerWith = (respond: (sender: Sender) => Promise<string> | string) =>
    transact(world, familyId, async work => {
      const [sender, exceeded] = await Promise.all([
        admitSender(work, parentId, incoming),
        countUse(work, REPLIES, parentId),
      ]);
      if (sender && exceeded) {
        await turnAway(sender, exceeded.retryAt);
      } else if (sender) {
        await once(work, delivery, async () =>
          textParent(work, sender.parent, await respond(sender)),
        );
      }
    });

  try {
    await answerWith(actOn);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    await answerWith(() => explainRefusal(error.reason));
  }
}

export const smsReply: Webhook = {
  async handle(world, request) {
    const incoming = world.gateways.sms?.readReply(request);
    if (!incoming) {
      return { status: 403 };
    }
    await receive(world, incoming);
    return { status: 200 };
  },
};
