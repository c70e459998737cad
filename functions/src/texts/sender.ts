import { localDay, type Day } from '../../../domain/days';
import {
  Families,
  type Actor,
  type Family,
  type Parent,
} from '../../../domain/records/family';
import type { TextThread } from '../../../domain/records/texts';
import type { Work } from '../core/work';
import type { IncomingText } from '../gateways/sms';
import { holderOf } from '../signIn/phones';
import { threadOf } from './prompts';

/** The parent behind a text, inside the transaction that acts on it. */
export interface Sender {
  work: Work;
  family: Family;
  today: Day;
  parent: Parent;
  actor: Actor;
  /** As it stood before this text. */
  thread: TextThread;
  text: string;
}

/** Whoever holds a phone that was reported lost is a stranger. */
export async function admitSender(
  work: Work,
  parentId: string,
  { from, body }: IncomingText,
): Promise<Sender | undefined> {
  const [parent, family, thread] = await Promise.all([
    holderOf(work, parentId, from),
    work.get(Families, work.familyId),
    threadOf(work, parentId),
  ]);
  if (!family || parent?.phoneLostAt !== null) {
    return undefined;
  }
  return {
    work,
    family,
    today: localDay(family.utcOffsets, work.now),
    parent,
    actor: { id: parent.id, name: parent.displayName, role: 'parent' },
    thread,
    text: body.trim(),
  };
}
