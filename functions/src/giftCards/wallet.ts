import type { CheckedInput } from '../../../domain/calls';
import {
  MAX_UNUSED_GIFT_CARDS,
  unusedGiftCardsOf,
} from '../../../domain/queries/giftCards';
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

export async function needWalletRoom(reader: Reader, childId: string) {
  const unused = await reader.list(unusedGiftCardsOf(childId));
  if (unused.length >= MAX_UNUSED_GIFT_CARDS) {
    refuse('tooManyGiftCards', { max: MAX_UNUSED_GIFT_CARDS });
  }
}

export async function revealGiftCode(reader: Reader, named: Named) {
  const { id } = await needGiftCard(reader, named);
  return { code: await readCode(reader, id) };
}

export async function markGiftCard(
  work: Work,
  { used, ...named }: CheckedInput<'markGiftCard'>,
) {
  const giftCard = await needGiftCard(work, named);
  if (giftCard.used && !used) {
    await needWalletRoom(work, giftCard.childId);
  }
  work.put(GiftCards, { ...giftCard, used });
}
