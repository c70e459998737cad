import { collectionsWith } from '../../../domain/allCollections';
import type { Collection, Stored } from '../../../domain/collections';
import { BATCH, childRecordsAfter } from '../../../domain/queries/household';
import { CardPurchases } from '../../../domain/records/card';
import { Charts, FormerInstances } from '../../../domain/records/chores';
import { Families } from '../../../domain/records/family';
import { Transactions } from '../../../domain/records/ledger';
import { PaydayLines } from '../../../domain/records/payday';
import { SmsPrompts } from '../../../domain/records/texts';
import { transact, type Work } from '../core/work';
import type { Task, TaskScope } from '../outbox/task';

interface Erasure<T extends Stored = Stored> {
  collection: Collection<T>;
  /** For a record that has to stay: what to blank. Without it, the record is deleted. */
  blank?(record: T, work: Work): Partial<T>;
}

const keep = <T extends Stored>(
  collection: Collection<T>,
  blank: (record: T, work: Work) => Partial<NoInfer<T>>,
): Erasure => ({ collection, blank });

const KEPT = [
  // The family's books must still add up.
  keep(Transactions, ({ actor }) => ({
    memo: '',
    actor: actor?.role === 'parent' ? actor : null,
  })),
  // The issuer may repeat an event.
  keep(CardPurchases, ({ transactionIds }, work) => {
    // The part that the family paid names the shop too, under no child.
    transactionIds.forEach(id => work.merge(Transactions, { id, memo: '' }));
    return { childId: null, merchant: '' };
  }),
  // Without its question, a late YES would fall through to another one.
  keep(SmsPrompts, () => ({ childId: null, summary: 'A request' })),
];

/** A collection that is added later is erased too, with no change here. */
const DELETED = collectionsWith('childId')
  .filter(collection => !KEPT.some(kept => kept.collection === collection))
  .map((collection): Erasure => ({ collection }));

/** Their records hold lists, of up to 1 MiB each, and a transaction may delete only 10 MiB. */
const BULKY: Collection[] = [Charts, FormerInstances, PaydayLines];
const BULKY_BATCH = 9;

async function erase(
  scope: TaskScope,
  erasure: Erasure,
  childId: string,
  after?: string,
) {
  const { collection, blank } = erasure;
  const limit = BULKY.includes(collection) ? BULKY_BATCH : BATCH;
  const batch = await transact(scope.world, scope.familyId, async work => {
    const records = await work.list({
      ...childRecordsAfter(collection, childId, after),
      limit,
    });
    for (const record of records) {
      if (blank) {
        work.put(collection, { ...record, ...blank(record, work) });
      } else {
        work.remove(collection, record.id);
      }
    }
    return records;
  });
  if (batch.length === limit) {
    await erase(scope, erasure, childId, batch.at(-1)?.id);
  }
}

export const eraseChild: Task<{ childId: string }> = {
  kind: 'eraseChild',
  async run(scope, { childId }) {
    // Cards go first: while one exists, a declined purchase is still logged under its child.
    await Promise.all(DELETED.map(erasure => erase(scope, erasure, childId)));
    for (const erasure of KEPT) {
      await erase(scope, erasure, childId);
    }
  },
};

export const eraseFamily: Task<null> = {
  kind: 'eraseFamily',
  run: ({ world: { db }, familyId }) =>
    db.recursiveDelete(db.collection(Families.name).doc(familyId)),
};
