import type { CheckedInput } from '../../../domain/calls';
import { GiftCards } from '../../../domain/records/giftCards';
import type { Reader } from '../core/reader';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { readCode } from './codes';

type Named = CheckedInput<'revealGiftCode'>;

async function needGiftCard(reader: Reader, { childId, giftCardId }: Named) {
  const giftCard = await reader.get(GiftCards, giftCardId);
  return giftCard?.childId === childId ? giftCard : refuse('notFound');
}

export async function revealGiftCode(reader: Reader, named: Named) {
  const { id } = await needGiftCard(reader, named);
  return { code: await readCode(reader, id) };
}

export async function markGiftCard(
  work: Work,
  { used, ...named }: CheckedInput<'markGiftCard'>,
) {
  work.put(GiftCards, { ...(await needGiftCard(work, named)), used });
}
