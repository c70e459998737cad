import { HOUR, MINUTE } from '../days';
import type { SmsPrompt, TextThread } from '../records/texts';

/** A question this recent may be the one that a parent has in mind. */
const RECENT = 48 * HOUR;

/** A reply this soon after another may be the same one, sent twice. */
const ECHO = 10 * MINUTE;

export interface Conversation {
  thread: Pick<TextThread, 'choreList' | 'awaitingName'>;
  last: SmsPrompt;
  /** The parent's other questions: the open ones, and the latest. */
  others: SmsPrompt[];
  now: number;
}

/** Whether a YES or NO without a number can only mean the last numbered question. */
export function answersLast({ thread, last, others, now }: Conversation) {
  const unnumbered = [thread.choreList, thread.awaitingName].flatMap(
    question => question?.sentAt ?? [],
  );
  if (unnumbered.some(sentAt => sentAt >= last.sentAt)) {
    return false;
  }
  const isRival = ({ result, sentAt, repliedAt }: SmsPrompt) =>
    result === null || now - sentAt < RECENT || now - (repliedAt ?? 0) < ECHO;
  return (
    last.paydayId !== null ||
    !(others.some(isRival) || unnumbered.some(sentAt => now - sentAt < RECENT))
  );
}
