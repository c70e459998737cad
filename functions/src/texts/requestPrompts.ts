import { openRequestPrompts } from '../../../domain/queries/texts';
import type { Request } from '../../../domain/records/requests';
import type { Work } from '../core/work';
import { closePrompts, howToAnswer, openPrompt } from './prompts';
import { reachableParents, textParent } from './send';

export const openRequestPrompt = (
  work: Work,
  parentId: string,
  { id: requestId, childId }: Request,
  summary: string,
) => openPrompt(work, parentId, { requestId, childId, summary });

/** `description` is a sentence without its full stop, which names the child and the amount. */
export async function askAboutRequest(
  work: Work,
  request: Request,
  description: string,
) {
  for (const parent of await reachableParents(work)) {
    const prompt = await openRequestPrompt(
      work,
      parent.id,
      request,
      description,
    );
    const text = `${prompt.summary}. Reply ${howToAnswer(prompt)}.`;
    textParent(work, parent, text);
  }
}

export const closeRequestPrompts = (work: Work, requestId: string) =>
  closePrompts(work, openRequestPrompts(requestId));
