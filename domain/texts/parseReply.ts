import { uniq } from 'es-toolkit';

export type Reply =
  | { kind: 'yes' | 'no'; number: number | null }
  | { kind: 'ok'; numbers: number[] | 'all' }
  | { kind: 'freeze' | 'sick'; name: string }
  | { kind: 'stop' | 'start' | 'help' | 'balance' | 'unknown' };

/** Room for the longest "OK 1 2 3 …". Nothing longer is a command. */
export const MAX_REPLY_LENGTH = 320;

/** From one parent. */
export const MAX_REPLIES_AN_HOUR = 30;

const KEYWORDS = [
  ['stop', /^(stop|stopall|unsubscribe|cancel|end|quit|revoke|opt[ -]?out)$/i],
  ['start', /^(start|unstop)$/i],
  ['help', /^(help|info)$/i],
  ['balance', /^balances?$/i],
] as const;

const DECISION = /^(yes|y|no|n)(?:,? ?#?(\d{1,6}))?$/i;
const APPROVAL = /^ok(?:ay)?,? ?(all|\d{1,3}(?:(?:,? and |, ?| )\d{1,3})*)$/i;
const ABOUT_CHILD = /^(freeze|sick)(?: (.+))?$/i;

/** A reply without outer spaces, end punctuation and the invisible marks that keyboards add. */
export const bareReply = (text: string) =>
  (text.trim().length > MAX_REPLY_LENGTH ? '' : text)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/[ .,;:!?。]+$/, '')
    .trim();

/** A reply is matched whole, so that a sentence which only contains a command decides nothing. */
export function parseReply(text: string): Reply {
  const words = bareReply(text);

  const [, decision, number] = DECISION.exec(words) ?? [];
  if (decision) {
    return {
      kind: /^y/i.test(decision) ? 'yes' : 'no',
      number: number ? Number(number) : null,
    };
  }
  const [, listed] = APPROVAL.exec(words) ?? [];
  if (listed) {
    const digits = listed.match(/\d+/g);
    return { kind: 'ok', numbers: digits ? uniq(digits.map(Number)) : 'all' };
  }
  const [, command, name = ''] = ABOUT_CHILD.exec(words) ?? [];
  if (command) {
    return { kind: /^f/i.test(command) ? 'freeze' : 'sick', name };
  }
  const keyword = KEYWORDS.find(([, pattern]) => pattern.test(words));
  return { kind: keyword?.[0] ?? 'unknown' };
}
