import { sortBy } from 'es-toolkit';
import { newId } from '../../domain/ids';
import type {
  IncomingText,
  SmsGateway,
} from '../../functions/src/gateways/sms';
import { providerBehaviour } from './behaviour';
import type { Outside } from './outside';
import { webhookSigning } from './signing';

export interface Text {
  id: string;
  phone: string;
  from: 'app' | 'person' | 'carrier';
  body: string;
  at: number;
}

// A carrier acts on these by itself, whatever the app makes of them.
const BLOCKS = /^(STOP|STOPALL|UNSUBSCRIBE|CANCEL|END|QUIT|REVOKE|OPT ?OUT)$/i;
const UNBLOCKS = /^(START|UNSTOP|YES)$/i;
const BLOCKED_NOTICE = 'You are unsubscribed. Reply START to resubscribe.';

const MAX_SHOWN = 200;

export function createSmsStandIn(outside: Outside) {
  const { db, now, deliver } = outside;
  const provider = providerBehaviour(outside, 'sms');
  const signing = webhookSigning<IncomingText>('dev-sms-key');
  const texts = db.collection('standIns/sms/texts');
  const blockOf = (phone: string) => db.doc(`standIns/sms/blocked/${phone}`);

  const keep = (id: string, text: Omit<Text, 'id' | 'at'>) =>
    texts.doc(id).set({ ...text, id, at: now() });

  const gateway: SmsGateway = {
    send: ({ key, to, body }) =>
      provider.answer(async accept => {
        if (!accept) {
          return 'undeliverable';
        }
        if ((await blockOf(to).get()).exists) {
          return 'optedOut';
        }
        await keep(key, { phone: to, from: 'app', body });
        return 'sent';
      }),
    readReply: signing.read,
  };

  /** Both sides of one number's conversation, or of everyone's, oldest first. */
  async function conversation(phone?: string) {
    const query = phone ? texts.where('phone', '==', phone) : texts;
    const { docs } = await query.get();
    return sortBy(docs, [doc => doc.createTime.valueOf()]).map(
      doc => doc.data() as Text,
    );
  }

  /** Everyone's, newest first. */
  const latest = async () => (await conversation()).slice(-MAX_SHOWN).reverse();

  /** What the app has sent to a number, oldest first. */
  const inbox = async (phone: string) =>
    (await conversation(phone)).filter(text => text.from === 'app');

  /** A reply's webhook call, for delivering it twice, late or tampered with. */
  const signedReply = async (phone: string, body: string, id = newId()) =>
    signing.sign({ id, from: phone, body });

  /** Texts the app from a number. The same `id` again is a repeated delivery. */
  async function reply(phone: string, body: string, id = newId()) {
    await keep(id, { phone, from: 'person', body });
    if (BLOCKS.test(body.trim())) {
      await blockOf(phone).set({});
      await keep(`${id}_stop`, {
        phone,
        from: 'carrier',
        body: BLOCKED_NOTICE,
      });
    } else if (UNBLOCKS.test(body.trim())) {
      await blockOf(phone).delete();
    }
    return deliver('smsReply', await signedReply(phone, body, id));
  }

  return {
    gateway,
    controls: {
      ...provider.controls,
      conversation,
      latest,
      inbox,
      reply,
      signedReply,
    },
  };
}
