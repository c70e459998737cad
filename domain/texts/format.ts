import type { Day } from '../days';

/** Carriers take 1,600 characters, our name at the start included. */
export const MAX_TEXT_LENGTH = 1580;

/** "Jan 15" */
export const shortDay = (day: Day) =>
  new Date(day).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });

export const counted = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Keyboards curl quotes unasked, and one such mark cuts a segment from 160 characters to 70. */
export const plainPunctuation = (text: string) =>
  text
    .replace(/[‘’‚`´]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\p{Pd}−·•]/gu, '-')
    .replace(/…/g, '...')
    .replace(/\p{Zs}/gu, ' ');

/** Joins the lines that are there. */
export const textOf = (...lines: (string | false | undefined)[]) =>
  lines.filter(Boolean).join('\n');

/** Breaks a body that is too long for one text between its lines. */
export function splitText(body: string): string[] {
  const parts: string[] = [];
  for (const line of body.split('\n')) {
    const joined = `${parts.at(-1)}\n${line}`;
    if (parts.length > 0 && joined.length <= MAX_TEXT_LENGTH) {
      parts[parts.length - 1] = joined;
    } else {
      parts.push(line);
    }
  }
  return parts;
}
