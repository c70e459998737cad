import { select } from '../query';
import { SmsPrompts } from '../records/texts';

/** Above one for each request that a family can have waiting, and one for each payday. */
const MAX_PROMPTS = 300;

const openWith = (field: 'parentId' | 'paydayId' | 'requestId', id: string) =>
  select(SmsPrompts, {
    where: [
      [field, '==', id],
      ['result', '==', null],
    ],
    limit: MAX_PROMPTS,
  });

export const openPromptsTo = (parentId: string) =>
  openWith('parentId', parentId);

export const openPaydayPrompts = (paydayId: string) =>
  openWith('paydayId', paydayId);

export const openRequestPrompts = (requestId: string) =>
  openWith('requestId', requestId);

/** Newest first. */
export const lastPromptsTo = (parentId: string, limit: number) =>
  select(SmsPrompts, {
    where: [['parentId', '==', parentId]],
    orderBy: [['number', 'desc']],
    limit,
  });
