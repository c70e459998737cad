import type { CheckedInput } from '../../../domain/calls';
import { HOUR } from '../../../domain/days';
import { needGateway, refuse } from '../core/refuse';
import type { World } from '../core/world';
import type { Draft } from '../requests/open';
import { sharedList } from '../requests/providerAnswers';

const CHARITIES = { name: 'charities', freshMs: 6 * HOUR };

export async function listCharities(world: World) {
  const gateway = needGateway(world, 'giving');
  return sharedList(world, CHARITIES, () => gateway.charities());
}

export async function draftDonation(
  world: World,
  {
    operationId,
    childId,
    charityId,
    amountCents,
  }: CheckedInput<'requestDonation'>,
): Promise<Draft> {
  const charities = await listCharities(world);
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
