import type { CheckedInput } from '../../../domain/calls';
import { sellsAmount } from '../../../domain/catalogs';
import { HOUR } from '../../../domain/days';
import type { Reader } from '../core/reader';
import { needGateway, refuse } from '../core/refuse';
import type { Draft } from '../requests/open';
import { sharedList } from '../requests/providerAnswers';

const BRANDS = { name: 'brands', freshMs: 6 * HOUR };

export async function listBrands(reader: Reader) {
  const gateway = needGateway(reader.world, 'giftCards');
  return sharedList(reader, BRANDS, () => gateway.brands());
}

export async function draftGiftCard(
  reader: Reader,
  {
    operationId,
    childId,
    brandId,
    amountCents,
  }: CheckedInput<'requestGiftCard'>,
): Promise<Draft> {
  const brands = await listBrands(reader);
  const brand = brands.find(({ id }) => id === brandId) ?? refuse('notFound');
  if (!sellsAmount(brand, amountCents)) {
    refuse('amountNotSold', { name: brand.name, amountCents }, 'amountCents');
  }
  return {
    id: operationId,
    childId,
    kind: 'giftcard',
    payload: { item: brand.id, name: brand.name },
    fromArea: 'spend',
    amountCents,
  };
}
