import { familyParents } from '../../../domain/queries/family';
import { Parents, type Parent } from '../../../domain/records/family';
import { plainPunctuation, splitText } from '../../../domain/texts/format';
import { Reader } from '../core/reader';
import { transact, type Work } from '../core/work';
import type { World } from '../core/world';
import { enqueue, type Task } from '../outbox/task';
import { setTexts } from './optIn';

/** About a day of tries, after which a text would only confuse. */
const MAX_FAILURES = 28;

export const sendToNumber: Task<{ phone: string; body: string }> = {
  kind: 'textNumber',
  maxFailures: MAX_FAILURES,
  async run({ world, entryId }, { phone, body }) {
    await world.gateways.sms?.send({ key: entryId, to: phone, body });
  },
};

/** The number is looked up at each try, since it may have changed or been lost since the last. */
export const sendToParent: Task<{ parentId: string; body: string }> = {
  kind: 'textParent',
  maxFailures: MAX_FAILURES,
  async run({ world, familyId, entryId }, { parentId, body }) {
    const parent = await new Reader(world, familyId).get(Parents, parentId);
    if (parent?.phoneLostAt !== null) {
      return;
    }
    const text = { key: entryId, to: parent.phone, body };
    const outcome = await world.gateways.sms?.send(text);
    if (outcome === 'undeliverable') {
      world.report('textUndeliverable', { familyId, parentId });
    }
    if (outcome === 'optedOut') {
      await transact(world, familyId, async work => {
        const latest = await work.get(Parents, parentId);
        if (latest?.phone === text.to) {
          await setTexts(work, latest, false);
        }
      });
    }
  },
};

/** Texts a number whatever its owner's `smsOptIn` says: for what guards an account. */
export function textNumber(work: Work, phone: string, body: string) {
  if (work.world.gateways.sms) {
    enqueue(work, sendToNumber, { phone, body });
  }
}

/** Signs the text with our name, as carriers require. */
export function textParent(work: Work, parent: Parent, text: string) {
  for (const part of splitText(plainPunctuation(text))) {
    const body = `TidyPenny: ${part}`;
    enqueue(work, sendToParent, { parentId: parent.id, body });
  }
}

export function canReceiveSms(world: World, parent: Parent): boolean {
  const hasSmsGateway = world.gateways.sms !== undefined;
  return hasSmsGateway && parent.smsOptIn && parent.phoneLostAt === null;
}

export async function listSmsRecipients(reader: Reader) {
  const parents = await reader.list(familyParents());
  return parents.filter(parent => canReceiveSms(reader.world, parent));
}

export async function textParents(work: Work, body: string) {
  for (const parent of await listSmsRecipients(work)) {
    textParent(work, parent, body);
  }
}
