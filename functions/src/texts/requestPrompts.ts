import { openRequestPrompts } from '../../../domain/queries/texts';
import type { Parent } from '../../../domain/records/family';
import type { Request } from '../../../domain/records/requests';
import type { Work } from '../core/work';
import { closePrompts, howToAnswer, openPrompt } from './prompts';
import { textParent } from './send';

export const openRequestPrompt = (
  work: Work,
  parentId: string,
  { id: requestId, childId }: Request,
  summary: string,
) => openPrompt(work, parentId, { requestId, childId, summary });

/** `description` is one sentence with the child's name and the amount, and no trailing period. */
export async function sendRequestPrompt(
  work: Work,
  parent: Parent,
  request: Request,
  description: string,
) {
  const prompt = await openRequestPrompt(work, parent.id, request, description);
  textParent(work, parent, `${prompt.summary}. Reply ${howToAnswer(prompt)}.`);
}

export const closeRequestPrompts = (work: Work, requestId: string) =>
  closePrompts(work, openRequestPrompts(requestId));
