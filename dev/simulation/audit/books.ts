import type { Firestore } from 'firebase-admin/firestore';
import type * as Records from '../../../domain/records';

/** All that one family has stored, read around the product's own code. */
export async function openBooks(db: Firestore, familyId: string) {
  const all = async <T>(name: string) =>
    (await db.collection(`families/${familyId}/${name}`).get()).docs.map(
      doc => doc.data() as T,
    );
  return {
    familyId,
    transactions: await all<Records.Transaction>('transactions'),
    areas: await all<Records.Area>('areas'),
    funds: await all<Records.FamilyFunds>('funds'),
    instances: await all<Records.ChoreInstance>('choreInstances'),
    charts: await all<Records.Chart>('charts'),
    paydays: await all<Records.Payday>('paydays'),
    lines: await all<Records.PaydayLine>('paydayLines'),
    bonuses: await all<Records.Bonus>('bonuses'),
    requests: await all<Records.Request>('requests'),
    giftCards: await all<Records.GiftCard>('giftCards'),
    holdings: await all<Records.Holding>('holdings'),
    cards: await all<Records.SpendCard>('cards'),
    topUps: await all<Records.TopUp>('topUps'),
  };
}

export type Books = Awaited<ReturnType<typeof openBooks>>;

/** What an account has gained over these transactions. */
export const gainOf = (transactions: Records.Transaction[], account: string) =>
  transactions
    .flatMap(({ legs }) => legs)
    .reduce((sum, leg) => sum + (leg.account === account ? leg.cents : 0), 0);

/** A finding, unless the two figures agree. */
export const differ = (what: string, ours: unknown, expected: unknown) =>
  ours === expected ? [] : [`${what}: ${ours}, but should be ${expected}`];
