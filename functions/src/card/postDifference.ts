import { standingOf } from '../../../domain/card/standing';
import { cents } from '../../../domain/money';
import type { CardPurchase } from '../../../domain/records/card';
import type { Work } from '../core/work';
import { areaBalance, chargeFamily, creditFamily } from '../ledger/balances';
import { post, type Entry } from '../ledger/post';

/**
 * Spend pays first and the family is repaid first. Each is the other's mirror, so the balances
 * come out the same whichever event arrives first.
 */
async function familyPartOf(
  work: Work,
  { childId, familyCents }: CardPurchase,
  difference: number,
) {
  if (!childId) {
    return difference;
  }
  return difference < 0
    ? Math.max(difference, -familyCents)
    : Math.max(0, difference - (await areaBalance(work, childId, 'spend')));
}

const movement = (charge: number) =>
  ({
    type: charge > 0 ? 'card_spend' : 'refund',
    amountCents: cents(Math.abs(charge)),
  } as const);

/** Takes `difference` more for a purchase, or gives it back if negative. A decline is logged. */
export async function postDifference(
  work: Work,
  purchase: CardPurchase,
  difference: number,
): Promise<CardPurchase> {
  const { childId, status } = purchase;
  const transactionIds = [...purchase.transactionIds];
  let { holdId } = purchase;

  async function postNext(entry: Omit<Entry, 'id' | 'actor'>) {
    const { id } = await post(work, {
      id: `${purchase.id}_${transactionIds.length}`,
      linkedId: transactionIds[0] ?? null,
      memo: purchase.merchant,
      externalRef: purchase.externalRef,
      actor: null,
      ...entry,
    });
    transactionIds.push(id);
    return id;
  }

  const familyPart = await familyPartOf(work, purchase, difference);
  const spendPart = difference - familyPart;
  if (spendPart !== 0) {
    const holding = status === 'held' && spendPart > 0;
    const id = await postNext({
      ...movement(spendPart),
      childId,
      status: holding ? 'pending' : 'posted',
      legs: { spend: -spendPart, cards: spendPart },
    });
    holdId = holding ? id : holdId;
  }
  if (familyPart !== 0) {
    const familyLegs = await (familyPart > 0
      ? chargeFamily(work, familyPart)
      : creditFamily(work, -familyPart));
    await postNext({
      ...movement(familyPart),
      // The child may not read it: its legs can give the family balance away.
      childId: null,
      legs: { ...familyLegs, cards: familyPart },
    });
  }
  if (childId && status === 'declined' && transactionIds.length === 0) {
    const { askedCents, reason } = standingOf(purchase.events);
    await postNext({
      type: 'card_spend',
      amountCents: askedCents,
      childId,
      status: 'failed',
      reason,
      legs: {},
    });
  }
  const familyCents = cents(purchase.familyCents + familyPart);
  return { ...purchase, transactionIds, holdId, familyCents };
}
