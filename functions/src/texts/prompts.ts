import { randomInt } from 'es-toolkit';
import { DAY } from '../../../domain/days';
import { openPromptsTo } from '../../../domain/queries/texts';
import type { Query } from '../../../domain/query';
import {
  promptId,
  SmsPrompts,
  TextThreads,
  type SmsPrompt,
  type TextThread,
} from '../../../domain/records/texts';
import type { Reader } from '../core/reader';
import type { Work } from '../core/work';

/** Two digits from the start, so that "YES 11" does not read as an item of a list. */
const BEFORE_FIRST_NUMBER = 10;

const PROMPT_LIFE = 90 * DAY;

export const threadOf = async (
  reader: Reader,
  parentId: string,
): Promise<TextThread> =>
  (await reader.get(TextThreads, parentId)) ?? {
    id: parentId,
    lastNumber: BEFORE_FIRST_NUMBER,
    closedThrough: BEFORE_FIRST_NUMBER,
    choreList: null,
    awaitingName: null,
  };

export const changeThread = async (
  work: Work,
  parentId: string,
  changes: Partial<TextThread>,
) => work.put(TextThreads, { ...(await threadOf(work, parentId)), ...changes });

type Subject = Pick<SmsPrompt, 'summary'> &
  (
    | Pick<SmsPrompt, 'paydayId' | 'paydayRevision'>
    | Pick<SmsPrompt, 'requestId' | 'childId'>
  );

/** Gives a question the parent's next number. The caller words and sends the text. */
export async function openPrompt(work: Work, parentId: string, about: Subject) {
  const number = (await threadOf(work, parentId)).lastNumber + 1;
  await changeThread(work, parentId, { lastNumber: number });
  return work.add(SmsPrompts, {
    id: promptId(parentId, number),
    parentId,
    number,
    paydayId: null,
    paydayRevision: null,
    requestId: null,
    childId: null,
    ...about,
    sentAt: work.now,
    repliedAt: null,
    replyText: null,
    result: null,
    // It is indexed across families, and an index on a rising time could not take Thursday's rush.
    purgeAt: work.now + PROMPT_LIFE - randomInt(DAY),
  });
}

/** A query's filter does not see what this transaction has closed. */
const stillOpen = async (reader: Reader, query: Query<SmsPrompt>) =>
  (await reader.list(query)).filter(({ result }) => result === null);

export async function closePrompts(work: Work, query: Query<SmsPrompt>) {
  for (const prompt of await stillOpen(work, query)) {
    work.put(SmsPrompts, { ...prompt, result: 'expired' });
  }
}

/** After this, no text sent to the parent so far can be answered. */
export async function closeParentPrompts(work: Work, parentId: string) {
  const [{ lastNumber }] = await Promise.all([
    threadOf(work, parentId),
    closePrompts(work, openPromptsTo(parentId)),
  ]);
  await changeThread(work, parentId, {
    closedThrough: lastNumber,
    choreList: null,
    awaitingName: null,
  });
}

export const howToAnswer = ({ number }: SmsPrompt) =>
  `YES ${number} or NO ${number}`;

export const promptLine = (prompt: SmsPrompt) =>
  `- ${prompt.summary}: ${howToAnswer(prompt)}`;
