import type { CheckedInput } from '../../../domain/calls';
import { HOUR } from '../../../domain/days';
import type { Reader } from '../core/reader';
import { needGateway, refuse } from '../core/refuse';
import type { Draft } from '../requests/open';
import { sharedList } from '../requests/providerAnswers';

const CHARITIES = { name: 'charities', freshMs: 6 * HOUR };

export async function listCharities(reader: Reader) {
  const gateway = needGateway(reader.world, 'giving');
  return sharedList(reader, CHARITIES, () => gateway.charities());
}

export async function draftDonation(
  reader: Reader,
  {
    operationId,
    childId,
    charityId,
    amountCents,
  }: CheckedInput<'requestDonation'>,
): Promise<Draft> {
  const charities = await listCharities(reader);
  const { name } =
    charities.find(({ id }) => id === charityId) ?? refuse('notFound');
  return {
    id: operationId,
    childId,
    kind: 'donation',
    payload: { item: charityId, name },
    fromArea: 'share',
    amountCents,
  };
}
