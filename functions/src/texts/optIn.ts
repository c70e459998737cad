import { Parents, type Parent } from '../../../domain/records/family';
import type { Work } from '../core/work';
import { closeParentPrompts } from './prompts';

/** Turning texts off closes the parent's questions, and declines none of them. */
export async function setTexts(work: Work, parent: Parent, smsOptIn: boolean) {
  work.put(Parents, { ...parent, smsOptIn });
  if (!smsOptIn) {
    await closeParentPrompts(work, parent.id);
  }
}
