import { deburr } from 'es-toolkit';
import { plainPunctuation } from './format';
import { bareReply } from './parseReply';

/** "Ben" can stand for Benjamin, but "B" stands for nobody. */
const MIN_SHORT_FORM = 3;

const lower = (name: string) => plainPunctuation(bareReply(name)).toLowerCase();

/** From the most exact way of typing a name to the least. */
const LIKENESSES: ((name: string, typed: string) => boolean)[] = [
  (name, typed) => name === typed,
  (name, typed) => deburr(name) === deburr(typed),
  (name, typed) =>
    typed.length >= MIN_SHORT_FORM && deburr(name).startsWith(deburr(typed)),
  (name, typed) => deburr(name).split(' ')[0] === deburr(typed),
];

/** The children whom a typed name could mean. It is clear only if there is exactly one. */
export const childrenNamed = <T extends { displayName: string }>(
  typed: string,
  children: T[],
): T[] =>
  LIKENESSES.map(isLike =>
    children.filter(child => isLike(lower(child.displayName), lower(typed))),
  ).find(matches => matches.length > 0) ?? [];
