import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { instantField } from '../fields';

export const promptId = (parentId: string, number: number) =>
  `${parentId}_${number}`;

/** One yes-or-no question to one parent, about a payday or a request. */
export const SmsPrompts = familyCollection('smsPrompts', 'parents', {
  parentId: z.string(),
  /** As in "YES 14". A parent never gets the same number twice. */
  number: z.int(),
  paydayId: z.string().nullable(),
  paydayRevision: z.int().nullable(),
  requestId: z.string().nullable(),
  childId: z.string().nullable(),
  /** What it asks about, as a text words it. */
  summary: z.string(),
  sentAt: instantField,
  repliedAt: instantField.nullable(),
  replyText: z.string().nullable(),
  /** Null while it is open. `expired` means that it closed without this parent's answer. */
  result: z.enum(['approved', 'declined', 'expired']).nullable(),
  purgeAt: instantField,
});
export type SmsPrompt = RecordOf<typeof SmsPrompts>;

/** Where one parent's conversation stands. It has that parent's id. */
export const TextThreads = familyCollection('textThreads', 'server', {
  lastNumber: z.int(),
  /** Questions up to this number can no longer be answered: texts were stopped, or the phone changed. */
  closedThrough: z.int(),
  /** The last list of waiting chores. Each numbered item stands for some instances. */
  choreList: z
    .object({
      sentAt: instantField,
      items: z.array(
        z.object({
          instances: z.array(
            z.object({ instanceId: z.string(), revision: z.int() }),
          ),
        }),
      ),
    })
    .nullable(),
  /** A command that was answered with "Which child?". */
  awaitingName: z
    .object({ command: z.enum(['freeze', 'sick']), sentAt: instantField })
    .nullable(),
});
export type TextThread = RecordOf<typeof TextThreads>;
