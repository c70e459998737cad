import { sortBy } from 'es-toolkit';
import { formatMoney } from '../../../domain/money';
import type { Earnings } from '../../../domain/payday/lines';
import { pendingRequests } from '../../../domain/queries/requests';
import { openPromptsTo } from '../../../domain/queries/texts';
import type { Child, Parent } from '../../../domain/records/family';
import type { Payday } from '../../../domain/records/payday';
import type { Request } from '../../../domain/records/requests';
import { counted, shortDay, textOf } from '../../../domain/texts/format';
import type { Reader } from '../core/reader';
import type { Work } from '../core/work';
import { describeRequest } from '../requests/kinds';
import { openPrompt, promptLine } from '../texts/prompts';
import { openRequestPrompt } from '../texts/requestPrompts';
import { listSmsRecipients, textParent } from '../texts/send';
import { paydayName } from './standing';

interface Audience {
  parents: Parent[];
  requests: Request[];
}

export async function readAudience(reader: Reader): Promise<Audience> {
  const [parents, requests] = await Promise.all([
    listSmsRecipients(reader),
    reader.list(pendingRequests()),
  ]);
  return { parents, requests };
}

const nameOf = (children: Child[], childId: string) =>
  children.find(({ id }) => id === childId)?.displayName ?? '';

/** A request that this parent was already asked about keeps its number. */
async function numberRequests(
  work: Work,
  parentId: string,
  requests: Request[],
  children: Child[],
) {
  const open =
    requests.length > 0 ? await work.list(openPromptsTo(parentId)) : [];
  const prompts = [];
  for (const request of requests) {
    const description = describeRequest(
      request,
      nameOf(children, request.childId),
    );
    prompts.push(
      open.find(({ requestId }) => requestId === request.id) ??
        (await openRequestPrompt(work, parentId, request, description)),
    );
  }
  return sortBy(prompts, ['number']);
}

/** Thursday's text. The payday is numbered last, so that a bare YES means it and nothing else. */
export async function askAboutPayday(
  work: Work,
  payday: Payday,
  { children, waiting }: Earnings,
  { parents, requests }: Audience,
) {
  const shares = payday.shares.map(
    ({ childId, totalCents }) =>
      `${nameOf(children, childId)} ${formatMoney(totalCents)}`,
  );
  const ask = async (parent: Parent) => {
    const others = await numberRequests(work, parent.id, requests, children);
    const prompt = await openPrompt(work, parent.id, {
      paydayId: payday.id,
      paydayRevision: payday.revision,
      summary: paydayName(payday),
    });
    const text = textOf(
      `${payday.revision > 1 ? 'Updated payday' : 'Payday'} for Fri ${shortDay(
        payday.weekEnding,
      )} is ${formatMoney(payday.totalCents)}: ${shares.join(', ')}.`,
      `Reply YES to approve or NO to hold (#${prompt.number}).`,
      waiting.length > 0 &&
        `Not included: ${counted(waiting.length, 'undecided chore')}.`,
      others.length > 0 && 'Also waiting:',
      ...others.map(promptLine),
    );
    textParent(work, parent, text);
  };
  await Promise.all(parents.map(ask));
}
